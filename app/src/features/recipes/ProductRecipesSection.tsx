import { spacing } from '@punnet/brand/tokens';
import { selectRecipesWithProduct } from '@punnet/domain/recipes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '../../components/Picture';
import { SectionHeader } from '../../components/SectionHeader';
import { ShortcutRow } from '../../components/ShortcutTile';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../libs/theme';
import { formatProductRecipesTitle } from './recipeText';
import { useRecipes } from './useRecipes';

const PREVIEW_RECIPE_COUNT = 2;

/** Renders nothing for a product that no recipe uses. */
export function ProductRecipesSection({ productId }: { productId: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipes = selectRecipesWithProduct(useRecipes().data ?? [], productId);

  if (recipes.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('RelatedRecipes', { productId }),
  };
  return (
    <Column>
      <SectionHeader
        title={formatProductRecipesTitle(recipes, productId, t)}
        action={recipes.length > PREVIEW_RECIPE_COUNT ? seeAllAction : undefined}
      />
      <ShortcutRow>
        {recipes.slice(0, PREVIEW_RECIPE_COUNT).map(recipe => (
          <Touchable
            key={recipe.id}
            label={recipe.title}
            onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
            style={styles.link}
          >
            <Thumbnail image={recipe.image} tint={recipe.department} />
            <Text variant="label" numberOfLines={3} style={styles.title}>
              {recipe.title}
            </Text>
          </Touchable>
        ))}
      </ShortcutRow>
    </Column>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  link: {
    flex: isLargeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
}));
