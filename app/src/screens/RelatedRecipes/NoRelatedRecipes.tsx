import CookingPotDrawing from '@punnet/brand/drawings/cooking-pot.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function NoRelatedRecipes(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openKitchen(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Kitchen', params: { section: 'recipes' } },
      { pop: true },
    );
  }

  return (
    <EmptyState
      drawing={CookingPotDrawing}
      title={t('recipes.noRelatedTitle')}
      message={t('recipes.noRelatedMessage')}
    >
      <Button variant="outline" label={t('recipes.browseAll')} onPress={openKitchen} />
    </EmptyState>
  );
}
