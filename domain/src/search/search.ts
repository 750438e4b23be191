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

/** Normalizes an item's text once rather than on every keystroke. Items must not be mutated. */
export function memoizeSearchText<Item extends object>(
  getText: (item: Item) => string,
): (item: Item) => string {
  const textsByItem = new WeakMap<Item, string>();
  return item => {
    let text = textsByItem.get(item);
    if (text === undefined) {
      text = normalizeSearchText(getText(item));
      textsByItem.set(item, text);
    }
    return text;
  };
}
