import { expect, it } from 'vitest';

import { createSearchMatcher, normalizeSearchText } from './search';

it.each([
  ['creme', 'Crème fraîche'],
  ['boeuf', 'Bœuf haché'],
  ['SAVOIE emm', 'Emmental de Savoie'],
  ['saint etienne', 'Saint-Étienne'],
])('matches the query "%s" to "%s"', (query, text) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(true);
});

it('requires every word of the query', () => {
  expect(createSearchMatcher('blue emmental')('emmental de savoie')).toBe(false);
});
