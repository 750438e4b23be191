import { addDays, countDaysBetween, getMonth, getWeekStart } from '@punnet/domain/calendar';
import { type Department, DEPARTMENTS } from '@punnet/domain/products';
import { getChainDate } from '@punnet/server/chain/chainDate';
import { createOffers, type NewOffer } from '@punnet/server/offers/offerWrites';
import type { ServerContext } from '@punnet/server/platform/context';
import differenceBy from 'lodash/differenceBy.js';

import { demoProducts } from './content/products';
import type { DemoProduct } from './content/types';
import { getDemoId } from './demoIds';

const OFFER_COUNTS: Record<Department, number> = {
  produce: 8,
  grocery: 4,
  cheese: 4,
  butcher: 4,
  fish: 4,
};
const DISCOUNT_PERCENTAGES = [
  30, 15, 10, 20, 12, 15, 10, 18, 15, 22, 10, 12, 25, 15, 10, 20, 28, 15, 10, 12, 33, 15, 20, 10,
];

/** The stores of a week's first offers. All the others run in every store. */
const REGIONAL_STORE_CODES = [
  ['LYO1', 'LYO2'],
  ['PAR1', 'PAR2'],
];

function selectProducts(department: Department, weekStart: string): DemoProduct[] {
  const candidates = demoProducts
    .filter(product => product.department === department)
    .filter(
      ({ seasonMonths }) => seasonMonths.length === 0 || seasonMonths.includes(getMonth(weekStart)),
    );
  const offerCount = OFFER_COUNTS[department];
  const weekNumber = countDaysBetween('2024-01-01', weekStart) / 7;
  const startIndex = (weekNumber * offerCount) % candidates.length;
  return [...candidates.slice(startIndex), ...candidates.slice(0, startIndex)].slice(0, offerCount);
}

export function buildWeekOffers(weekStart: string): NewOffer[] {
  const products = DEPARTMENTS.flatMap(department => selectProducts(department, weekStart));
  return products.map((product, index) => {
    const discountPct = DISCOUNT_PERCENTAGES[index % DISCOUNT_PERCENTAGES.length] ?? 0;
    return {
      id: getDemoId('offer', `${weekStart}:${product.code}`),
      productId: getDemoId('product', product.code),
      title: product.name,
      priceCents: Math.floor((product.priceCents * (100 - discountPct)) / 100),
      regularPriceCents: product.priceCents,
      validFrom: weekStart,
      validTo: addDays(weekStart, 6),
      storeIds: (REGIONAL_STORE_CODES[index] ?? []).map(code => getDemoId('store', code)),
    };
  });
}

/** Fills last week, this week and next, around any offers that editors have made. */
export async function loadDemoOffers(context: ServerContext): Promise<void> {
  const currentWeekStart = getWeekStart(getChainDate(context));

  for (const weekStart of [-7, 0, 7].map(dayCount => addDays(currentWeekStart, dayCount))) {
    const offers = buildWeekOffers(weekStart);
    const existingOffers = await context.db
      .selectFrom('offer')
      .select(['id', 'productId', 'validFrom', 'validTo'])
      .execute();
    const overlappingOffers = existingOffers.filter(
      offer => offer.validFrom <= addDays(weekStart, 6) && offer.validTo >= weekStart,
    );
    const missingOffers = differenceBy(
      differenceBy(offers, existingOffers, 'id'),
      overlappingOffers,
      'productId',
    );
    if (missingOffers.length > 0) {
      await createOffers(context.db, missingOffers);
    }
  }
}
