import { formatCountdown, type Recipe } from '@punnet/domain/recipes';
import type { TFunction } from 'i18next';

export function formatMinutes(totalMinutes: number, t: TFunction): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('recipes.minutes', { minutes });
  }
  return minutes === 0
    ? t('recipes.hours', { hours })
    : t('recipes.hoursAndMinutes', { hours, minutes });
}

/** For example "7 min", which unlike "7:00" cannot be read as a time of day. */
export function formatTimerDuration(seconds: number, t: TFunction): string {
  return seconds % 60 === 0 ? formatMinutes(seconds / 60, t) : formatCountdown(seconds);
}

/** Names the product as recipes do: "Recipes with avocados" for the product "Hass avocado". */
export function formatProductRecipesTitle(
  recipes: readonly Recipe[],
  productId: string,
  t: TFunction,
): string {
  const name = recipes
    .flatMap(recipe => recipe.ingredients)
    .find(ingredient => ingredient.productId === productId)?.name;
  return name ? t('recipes.withIngredient', { name }) : t('recipes.title');
}
