import { findExceededLimit } from '@punnet/domain/draws';
import type { Product } from '@punnet/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { PictureTile } from '../../components/PictureTile';
import { useToast } from '../../components/Toast';
import { useChain } from '../../services/useChain';
import type { Basket } from './useBasket';

export function BasketTile({ product, basket }: { product: Product; basket: Basket }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const toast = useToast();
  const { id, name } = product;
  const isPicked = basket.pickedIds.includes(id);

  function togglePick(): void {
    const exceededLimit = findExceededLimit([...basket.products, product], basket.limits);
    if (isPicked) {
      basket.skipProduct(id);
    } else if (exceededLimit) {
      const valueLimit = formatMoney(basket.limits.valueLimitCents);
      toast.show({ message: t(`draws.picker.limits.${exceededLimit}`, { valueLimit }) });
    } else {
      basket.addProduct(id);
    }
  }

  return (
    <PictureTile
      image={product.image}
      tint={product.department}
      title={name}
      subtitle={`${product.portionLabel} · ${formatMoney(product.portionValueCents)}`}
      badge={isPicked && <Chip tone="brand" label={t('draws.picker.inBasket')} />}
      action={
        <IconButton
          label={
            isPicked
              ? t('draws.picker.removeProduct', { name })
              : t('draws.picker.addProduct', { name })
          }
          icon={isPicked ? 'checkmark' : 'add'}
          color={isPicked ? 'page' : 'ink'}
          fill={isPicked ? 'ink' : 'page'}
          onPress={togglePick}
        />
      }
      onPress={togglePick}
    />
  );
}
