import deburr from 'lodash/deburr.js';

/** Folds case, accents, ligatures and punctuation, so that `boeuf` equals `Bœuf`. */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\s'’.,-]+/g, ' ')
    .trim();
}

/** Returns a predicate that accepts a normalized text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return normalizedText => words.every(word => normalizedText.includes(word));
}
