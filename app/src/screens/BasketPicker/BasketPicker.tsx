import { findExceededLimit } from '@punnet/domain/draws';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FilterTabs } from '../../components/FilterTabs';
import { QueryView } from '../../components/QueryView';
import { DetailSkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { useEnterDraw, useSaveBasket } from '../../features/draws/entryMutations';
import { EntryNote } from '../../features/draws/EntryNote';
import { ProductBrowser } from '../../features/products/ProductBrowser';
import { useIsOnline } from '../../libs/network';
import { BasketTile } from './BasketTile';
import { BasketTray } from './BasketTray';
import { SuggestionDeck } from './SuggestionDeck';
import { type Basket, type BasketOptions, useBasket } from './useBasket';
import { useIsCompact } from './useIsCompact';

export function BasketPicker({
  onSaved,
  ...options
}: BasketOptions & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { draw, entry, limits } = options;
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const basketQuery = useBasket(options);
  const enterDraw = useEnterDraw(draw.id);
  const saveBasket = useSaveBasket(draw.id);
  const submission = entry ? saveBasket : enterDraw;
  const submitAction = entry ? 'save' : 'enter';
  const submitLabel = isCompact
    ? t(`draws.picker.${submitAction}Short`)
    : t(`draws.picker.${submitAction}`);
  const [tab, setTab] = useState<'forYou' | 'browseAll'>('forYou');
  const tabOptions = [
    { value: 'forYou', label: t('draws.picker.forYou') },
    { value: 'browseAll', label: t('draws.picker.browseAll') },
  ] as const;

  function canSubmit({ products }: Basket): boolean {
    return isOnline && products.length > 0 && !findExceededLimit(products, limits);
  }

  function submitBasket(basket: Basket): void {
    function handleSuccess(): void {
      basket.discardDraft();
      onSaved();
    }
    const productIds = basket.products.map(product => product.id);
    submission.mutate({ productIds }, { onSuccess: handleSuccess });
  }

  return (
    <QueryView query={basketQuery} skeleton={<DetailSkeleton />}>
      {basket => (
        <>
          <FilterTabs options={tabOptions} value={tab} onChange={setTab} />
          <Column fill>
            {tab === 'forYou' ? (
              <SuggestionDeck basket={basket} onBrowse={() => setTab('browseAll')} />
            ) : (
              <ProductBrowser
                renderTile={product => <BasketTile product={product} basket={basket} />}
              />
            )}
          </Column>
          <BasketTray
            basket={basket}
            note={(!entry || !isOnline) && <EntryNote draw={draw} />}
            submitButton={
              <Button
                variant="brand"
                label={submitLabel}
                isCompact={isCompact}
                isDisabled={!canSubmit(basket)}
                isBusy={submission.isPending}
                onPress={() => submitBasket(basket)}
              />
            }
          />
        </>
      )}
    </QueryView>
  );
}
