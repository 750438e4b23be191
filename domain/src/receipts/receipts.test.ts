import { describe, expect, it } from 'vitest';

import { listEdibleProducts } from './freshness';
import { formatLineQuantity, getLineSavedCents } from './lines';
import { subtractRefunds } from './refunds';

describe('formatLineQuantity', () => {
  it.each([
    [0.922, 'kg', 2290, '0.922 kg × €22.90'],
    [1.24, 'kg', null, '1.240 kg'],
    [2, 'each', 149, '2 × €1.49'],
    [12_500, null, null, '× 12,500'],
    [1, null, null, ''],
  ])('formats %d %s at %s as "%s"', (qty, unit, unitCents, expectedText) => {
    expect(formatLineQuantity({ qty, unit, unitCents }, 'EUR')).toBe(expectedText);
  });
});

describe('getLineSavedCents', () => {
  it.each([69, -69])('takes back a saving of %i on a refund line', savedCents => {
    expect(getLineSavedCents({ kind: 'item', amountCents: -2042, savedCents })).toBe(-69);
  });
});

describe('listEdibleProducts', () => {
  it('drops what is past its time, and sorts the rest with non-perishables last', () => {
    const dates = [null, '2027-01-09', '2027-01-05', '2027-01-06'];
    const products = dates.map(bestBy => ({ bestBy, state: 'unused' }));

    const edibleDates = listEdibleProducts(products, '2027-01-06').map(({ bestBy }) => bestBy);

    expect(edibleDates).toEqual(['2027-01-06', '2027-01-09', null]);
  });

  it.each(['used', 'frozen'])('drops what is %s', state => {
    expect(listEdibleProducts([{ bestBy: '2027-01-09', state }], '2027-01-06')).toEqual([]);
  });
});

describe('subtractRefunds', () => {
  function createLine(receiptId, amountCents, productId = 'leeks') {
    return { receiptId, productId, qty: 1, amountCents };
  }

  it('removes a line that the same receipt voids', () => {
    expect(subtractRefunds([createLine('A', 100), createLine('A', -100)])).toEqual([]);
  });

  it('counts a refund against the latest purchases first', () => {
    const lines = [createLine('A', 100), createLine('B', 100), createLine('C', -130)];

    expect(subtractRefunds(lines)).toEqual([createLine('A', 70)]);
  });

  it('removes a purchase whose whole quantity is returned at a discounted price', () => {
    expect(subtractRefunds([createLine('A', 1000), createLine('B', -800)])).toEqual([]);
  });

  it('removes a discounted purchase that is returned in pieces', () => {
    const lines = [
      { ...createLine('A', 1000), qty: 2 },
      createLine('B', -400),
      createLine('C', -400),
    ];

    expect(subtractRefunds(lines)).toEqual([]);
  });

  it('keeps earlier weighed purchases once a refund of one piece is used up', () => {
    const purchases = ['A', 'B'].map(receiptId => ({ ...createLine(receiptId, 500), qty: 0.3 }));

    expect(subtractRefunds([...purchases, createLine('C', -500)])).toEqual([purchases[0]]);
  });

  it('keeps a purchase that its own receipt marks down', () => {
    const lines = [createLine('A', 1000), createLine('A', -200)];

    expect(subtractRefunds(lines)).toEqual([createLine('A', 800)]);
  });

  it('ignores a refund that is earlier or of another product', () => {
    const lines = [createLine('A', -100), createLine('B', 100), createLine('C', -100, 'chard')];

    expect(subtractRefunds(lines)).toEqual([createLine('B', 100)]);
  });
});
