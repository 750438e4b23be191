import type { BasketLimits } from '@punnet/domain/draws';
import type { Product } from '@punnet/domain/products';
import union from 'lodash/union';
import without from 'lodash/without';
import { useEffect, useState } from 'react';

import type { Loadable } from '../../components/QueryView';
import { useToast } from '../../components/Toast';
import { type BasketDraft, createBasketDraftStore } from '../../features/draws/basketDraft';
import type { DrawWithEntry } from '../../features/draws/useDraws';
import { useCatalogue } from '../../features/products/useCatalogue';
import { useDeviceValue, useServices } from '../../services/runtime';

export interface BasketOptions extends DrawWithEntry {
  memberId: string;
  limits: BasketLimits;
}

export interface Basket extends BasketDraft {
  limits: BasketLimits;
  /** The picks that are still on sale, in picking order. */
  products: Product[];
  canUndo: boolean;
  addProduct: (productId: string) => void;
  /** Leaves a product out of both the basket and the deck. */
  skipProduct: (productId: string) => void;
  restoreSkipped: () => void;
  undoChange: () => void;
  discardDraft: () => void;
}

/** The basket being filled. It starts as the entry's basket, and each change is kept on the phone. */
export function useBasket({ memberId, draw, entry, limits }: BasketOptions): Loadable<Basket> {
  const { storage } = useServices();
  const toast = useToast();
  const { data: catalogue, error, refetch } = useCatalogue();
  const [store] = useState(() => createBasketDraftStore(storage, memberId, draw.id));
  const [isLoaded, setIsLoaded] = useState(false);
  const [history, setHistory] = useState<BasketDraft[]>([]);
  const enteredIds = entry?.basket.map(item => item.id) ?? [];
  const draft = useDeviceValue(store) ?? { pickedIds: enteredIds, skippedIds: [] };
  const { pickedIds, skippedIds } = draft;

  useEffect(() => void store.load().then(() => setIsLoaded(true)), [store]);

  function saveDraft(nextDraft: BasketDraft | null): void {
    store.set(nextDraft).catch(toast.showError);
  }

  function applyChange(change: Partial<BasketDraft>): void {
    setHistory([...history, draft]);
    saveDraft({ ...draft, ...change });
  }

  function undoChange(): void {
    saveDraft(history.at(-1) ?? draft);
    setHistory(history.slice(0, -1));
  }

  if (!isLoaded || !catalogue) {
    return { data: undefined, error, refetch };
  }
  const basket: Basket = {
    ...draft,
    limits,
    products: pickedIds.flatMap(id => catalogue.find(product => product.id === id) ?? []),
    canUndo: history.length > 0,
    addProduct: id => applyChange({ pickedIds: union(pickedIds, [id]) }),
    skipProduct: id =>
      applyChange({ pickedIds: without(pickedIds, id), skippedIds: union(skippedIds, [id]) }),
    restoreSkipped: () => applyChange({ skippedIds: [] }),
    undoChange,
    discardDraft: () => saveDraft(null),
  };
  return { data: basket, error, refetch };
}
