import { createProductMatcher, groupIntoLines, type ListLine } from '@punnet/domain/list';
import type { Offer } from '@punnet/domain/offers';
import { DEPARTMENTS } from '@punnet/domain/products';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';

import { useListState } from '../../features/list/ListProvider';
import { useOffersByProduct } from '../../features/offers/useOffersByProduct';
import { useCatalogue } from '../../features/products/useCatalogue';
import { useRecipes } from '../../features/recipes/useRecipes';

const SECTIONS = [...DEPARTMENTS, 'other', 'checked'] as const;
export type Section = (typeof SECTIONS)[number];

interface LineEntry {
  type: 'line';
  key: string;
  section: Section;
  line: ListLine;
  offer?: Offer;
  recipeTitle?: string;
}

export type ListEntry = LineEntry | { type: 'heading'; key: Section };

/** The lines by department, with the ticked ones last, flattened for a recycling list. */
export function useListEntries(): ListEntry[] {
  const items = useListState(state => state.items);
  const products = useCatalogue().data;
  const recipes = useRecipes().data;
  const offersByProduct = useOffersByProduct();
  const matchProduct = useMemo(() => createProductMatcher(products ?? []), [products]);
  const recipesById = useMemo(() => keyBy(recipes, 'id'), [recipes]);

  return useMemo(() => {
    function createLineEntry(line: ListLine): LineEntry {
      const { productId, department } = matchProduct(line);
      return {
        type: 'line',
        key: line.id,
        section: line.checked ? 'checked' : (department ?? 'other'),
        line,
        offer: productId ? offersByProduct.get(productId) : undefined,
        recipeTitle: line.recipeId ? recipesById[line.recipeId]?.title : undefined,
      };
    }

    const entriesBySection = groupBy(groupIntoLines(items).map(createLineEntry), 'section');
    return SECTIONS.flatMap((section): ListEntry[] => {
      const entries = entriesBySection[section];
      return entries ? [{ type: 'heading', key: section }, ...entries] : [];
    });
  }, [items, matchProduct, offersByProduct, recipesById]);
}
