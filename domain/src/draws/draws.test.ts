import { hash } from 'node:crypto';

import fc from 'fast-check';
import { chunk, countBy, sortBy, sumBy, times } from 'lodash';
import { describe, expect, it } from 'vitest';

import { findExceededLimit, getDrawStatus, listSuggestions, rankTickets, RESERVE_COUNT } from '.';

const hashText = text => hash('sha256', text);

describe('rankTickets', () => {
  it('equals a full sort by score, for any batch size and ticket order', () => {
    const ticketCodes = times(300, index => `T-${index}`);
    const shuffledCodes = fc.shuffledSubarray(ticketCodes, { minLength: ticketCodes.length });

    fc.assert(
      fc.property(
        fc.string(),
        shuffledCodes,
        fc.integer({ min: 1, max: 400 }),
        (seed, codes, batchSize) => {
          const ranking = chunk(codes, batchSize).reduce(
            (current, batch) => rankTickets(current, batch, { seed, winnerCount: 3, hashText }),
            [],
          );

          const sortedCodes = sortBy(ticketCodes, code => hashText(`${seed}:${code}`));
          expect(ranking.map(ticket => ticket.ticketCode)).toEqual(
            sortedCodes.slice(0, 3 + RESERVE_COUNT),
          );
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });

  it('gives each of 20 tickets the same chance over 10,000 seeds', () => {
    const ticketCodes = times(20, index => `T-${index}`);
    const expectedWinCount = 500;
    // The 99.9th percentile of chi-squared with 19 degrees of freedom.
    const criticalValue = 43.82;

    const winCounts = countBy(
      times(10_000, index => {
        const options = { seed: `seed-${index}`, winnerCount: 1, hashText };
        return rankTickets([], ticketCodes, options)[0].ticketCode;
      }),
    );

    const chiSquared = sumBy(
      ticketCodes,
      code => (winCounts[code] - expectedWinCount) ** 2 / expectedWinCount,
    );
    expect(chiSquared).toBeLessThan(criticalValue);
  });
});

it.each([
  [999, 'upcoming'],
  [1000, 'open'],
  [1999, 'open'],
  [2000, 'closed'],
])('at %i, a draw from 1000 to 2000 is %s', (now, expectedStatus) => {
  expect(getDrawStatus({ opensAt: 1000, closesAt: 2000, drawnAt: null }, now)).toBe(expectedStatus);
});

it.each([
  [[500, 500], undefined],
  [[500, 501], 'value'],
  [[1, 1, 1], 'slots'],
])('with 2 slots and 1000 cents, the limit that %j exceeds is %s', (values, expectedLimit) => {
  const basket = values.map(portionValueCents => ({ portionValueCents }));

  expect(findExceededLimit(basket, { slotCount: 2, valueLimitCents: 1000 })).toBe(expectedLimit);
});

it('suggests favourites, purchases and then the season, each product on sale once', () => {
  const suggestions = listSuggestions({
    catalogue: [
      { id: 'cherry', seasonMonths: [6] },
      { id: 'leek', seasonMonths: [1] },
      { id: 'mango', seasonMonths: [1] },
      { id: 'brie', seasonMonths: [] },
    ],
    favouriteIds: ['archived', 'brie'],
    purchases: [
      { productId: 'mango', purchaseCount: 6 },
      { productId: 'brie', purchaseCount: 2 },
    ],
    month: 1,
  });

  expect(suggestions.map(({ product, reason }) => [product.id, reason])).toEqual([
    ['brie', { kind: 'favourite' }],
    ['mango', { kind: 'purchased', purchaseCount: 6 }],
    ['leek', { kind: 'inSeason' }],
  ]);
});
