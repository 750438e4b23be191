import memoize from 'lodash/memoize.js';

import { normalizeSearchText } from '../search';

/** Gives an English singular and its plural one stem: cherry and cherries both become `cherri`. */
function stemWord(word: string): string {
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/(o|i|ch|sh|x|ss)e$/, '$1')
    .replace(/y$/, 'i');
}

/** Without its accents, pâté would be the singular of pâtes, which is pasta. */
function disambiguateName(name: string): string {
  return name.replace(/pâté/gi, 'patee');
}

/** Equal for names that differ only in case, accents, punctuation or a plural ending. */
export const getNameKey = memoize((name: string): string =>
  normalizeSearchText(disambiguateName(name)).split(' ').map(stemWord).join(' '),
);

/** The key of the last word, which in English is the head noun: `egg` for "Free-range eggs". */
export function getLastWordKey(name: string): string {
  const nameKey = getNameKey(name);
  return nameKey.slice(nameKey.lastIndexOf(' ') + 1);
}
