import { isItemForProduct, type ListItem } from '@punnet/domain/list';
import type { ProductSummary } from '@punnet/domain/products';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useListState } from './ListProvider';
import { useAddToList } from './useAddToList';
import { useDeleteItems } from './useDeleteItems';

interface AddToListProps {
  product: Pick<ProductSummary, 'id' | 'name'>;
}

function useUncheckedItems(product: AddToListProps['product']): ListItem[] {
  return useListState(
    useShallow(({ items }) =>
      items.filter(item => !item.checked && isItemForProduct(item, product)),
    ),
  );
}

/** The round action of a tile. A second press takes the product off the list. */
export function AddToListIconButton({ product }: AddToListProps): ReactNode {
  const { t } = useTranslation();
  const addToList = useAddToList();
  const deleteItems = useDeleteItems();
  const items = useUncheckedItems(product);
  const { id, name } = product;

  if (items.length > 0) {
    return (
      <IconButton
        label={t('list.removeProduct', { name })}
        icon="checkmark"
        color="page"
        fill="ink"
        onPress={() => deleteItems(items)}
      />
    );
  }
  return (
    <IconButton
      label={t('list.addProduct', { name })}
      icon="add"
      fill="page"
      onPress={() => addToList([{ text: name, productId: id }])}
    />
  );
}

/** The main button of a footer. Once the product is on the list, it opens the list. */
export function AddToListButton({ product }: AddToListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToList = useAddToList();
  const items = useUncheckedItems(product);

  if (items.length > 0) {
    return (
      <Button
        variant="success"
        icon="checkmark"
        label={t('list.onList')}
        onPress={() => navigation.navigate('Tabs', { screen: 'List' }, { pop: true })}
      />
    );
  }
  return (
    <Button
      icon="add"
      label={t('list.addToList')}
      onPress={() => addToList([{ text: product.name, productId: product.id }])}
    />
  );
}
