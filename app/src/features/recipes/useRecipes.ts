import { type Recipe, recipeRoutes } from '@punnet/domain/recipes';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { useRuntime } from '../../services/runtime';
import { useCollection } from '../../services/useCollection';

/** Every recipe in full, by title. It is kept on the phone, so any recipe opens offline. */
export function useRecipes(): Loadable<Recipe[]> {
  return useCollection(useRuntime().recipes);
}

export function useRecipe(recipeId: string): Loadable<Recipe> {
  const listedRecipe = useRecipes().data?.find(recipe => recipe.id === recipeId);
  // A link can name a recipe that is newer than the phone's copy, or that no longer exists.
  const { data, error, refetch } = useApiQuery(
    recipeRoutes.getRecipe,
    { params: { id: recipeId } },
    { enabled: !listedRecipe, isStored: false },
  );
  return { data: listedRecipe ?? data, error, refetch };
}
