import { countDaysBetween, getMonth, getWeekStart } from '@punnet/domain/calendar';
import { type Department, DEPARTMENTS, isInSeason } from '@punnet/domain/products';
import type { TillLine } from '@punnet/domain/till';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';

import { demoProducts } from './content/products';
import type { DemoProduct } from './content/types';
import { DEMO_STORE_CODE, getDemoId } from './demoIds';
import { buildWeekOffers } from './loadOffers';
import { buildProductLine } from './tillLines';

const PRODUCT_COUNTS: Record<Department, number> = {
  produce: 4,
  grocery: 3,
  cheese: 2,
  butcher: 1,
  fish: 1,
};

/** A household comes back to the same products, so its shops are drawn from these. */
const USUAL_PRODUCT_CODES: Record<Department, string[]> = {
  produce: ['4450', '4135', '4414', '4011', '4959', '4430', '4046', '4323', '4562', '4664', '4629'],
  grocery: ['5103', '5105', '5107', '5108', '5109', '5110'],
  cheese: ['6104', '6105', '6106'],
  butcher: ['7102', '7103', '7104', '7107'],
  fish: ['8101', '8103', '8104', '8105'],
};

const UNLINKED_LINES: TillLine[] = [
  { kind: 'item', code: '9204', label: 'JUS DE POMME 75CL', qty: 1, amountCents: 395 },
  { kind: 'deposit', label: 'CONSIGNE', qty: 1, amountCents: 25 },
];

function getDemoProduct(code: string): DemoProduct {
  const product = demoProducts.find(candidate => candidate.code === code);
  if (!product) {
    throw new Error(`No demo product has the code ${code}`);
  }
  return product;
}

/** Sorting by a hash shuffles the products the same way on every run. */
function selectProducts(department: Department, date: string): DemoProduct[] {
  const candidates = USUAL_PRODUCT_CODES[department]
    .map(getDemoProduct)
    .filter(product => product.seasonMonths.length === 0 || isInSeason(product, getMonth(date)));
  const shuffled = sortBy(candidates, product => getDemoId('sale', date + product.code));
  return shuffled.slice(0, PRODUCT_COUNTS[department]);
}

/** Prices a line from the demo offers that run in the store on `date`. */
function createLineBuilder(
  date: string,
  storeCode: string,
): (product: DemoProduct, qty: number) => TillLine {
  const storeId = getDemoId('store', storeCode);
  const offerPrices = new Map(
    buildWeekOffers(getWeekStart(date))
      .filter(({ storeIds }) => storeIds.length === 0 || storeIds.includes(storeId))
      .map(offer => [offer.productId, offer.priceCents]),
  );
  return (product, qty) =>
    buildProductLine(product, qty, offerPrices.get(getDemoId('product', product.code)));
}

/** A shop from every department. */
export function buildRegularSaleLines(date: string, storeCode = DEMO_STORE_CODE): TillLine[] {
  const buildLine = createLineBuilder(date, storeCode);
  const dayNumber = countDaysBetween('2024-01-01', date);
  const products = DEPARTMENTS.flatMap(department => selectProducts(department, date));

  const lines = products.map((product, index) => {
    const variation = (dayNumber + index) % 5;
    const portionQty = product.portion.valueCents / product.priceCents;
    const qty =
      product.unit === 'kg' ? round(portionQty * (0.874 + variation * 0.062), 3) : portionQty;
    return buildLine(product, qty);
  });
  return dayNumber % 3 === 0 ? [...lines, ...UNLINKED_LINES] : lines;
}

export const DEPOSIT_RETURN_LINES: TillLine[] = [
  { kind: 'deposit', label: 'RETOUR CONSIGNE', qty: 10, unitCents: 25, amountCents: -250 },
];

/** Holds most of what the demo's prawn and chard rice needs. */
export function buildLatestSaleLines(date: string, storeCode: string): TillLine[] {
  const buildLine = createLineBuilder(date, storeCode);
  return [
    buildLine(getDemoProduct('4450'), 1.24),
    buildLine(getDemoProduct('8101'), 0.4),
    buildLine(getDemoProduct('4046'), 2),
    buildLine(getDemoProduct('4586'), 1),
    buildLine(getDemoProduct('7101'), 0.382),
    buildLine(getDemoProduct('6104'), 0.224),
    buildLine(getDemoProduct('5102'), 1),
    buildLine(getDemoProduct('4665'), 0.615),
    buildLine(getDemoProduct('4608'), 1),
    ...UNLINKED_LINES,
  ];
}
