import { spacing } from '@punnet/brand/tokens';
import type { Product } from '@punnet/domain/products';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabToolbar } from '../../components/Toolbar';
import { ProductBrowser } from '../../features/products/ProductBrowser';
import { ProductTile } from '../../features/products/ProductTile';
import type { TabParamList } from '../../libs/routes';
import { RecipeBrowser } from './RecipeBrowser';

const SECTIONS = ['recipes', 'products'] as const;

function renderProductTile(product: Product, isFavourite: boolean): ReactNode {
  return <ProductTile product={product} isFavourite={isFavourite} />;
}

export function KitchenScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Kitchen'>): ReactNode {
  const { t } = useTranslation();
  const section = route.params?.section === 'products' ? 'products' : 'recipes';

  return (
    <Screen toolbar={<TabToolbar title={t('common.tabs.Kitchen')} />}>
      <View style={styles.sections}>
        <SegmentedControl
          options={SECTIONS.map(value => ({ value, label: t(`${value}.title`) }))}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'recipes' ? (
        <RecipeBrowser />
      ) : (
        <ProductBrowser renderTile={renderProductTile} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
