import type { Product } from '@punnet/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabToolbar } from '../../components/Toolbar';
import { ProductBrowser } from '../../features/products/ProductBrowser';
import { ProductTile } from '../../features/products/ProductTile';

function renderProductTile(product: Product): ReactNode {
  return <ProductTile product={product} />;
}

export function KitchenScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen toolbar={<TabToolbar title={t('common.tabs.Kitchen')} />}>
      <ProductBrowser renderTile={renderProductTile} />
    </Screen>
  );
}
