import memoize from 'lodash/memoize.js';

import { normalizeSearchText } from '../search';

/** Gives an English singular and its plural one stem: cherry and cherries both become `cherri`. */
function stemWord(word: string): string {
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/(o|i|ch|sh|x|ss)e$/, '$1')
    .replace(/y$/, 'i');
}

/** Equal for names that differ only in case, accents, punctuation or a plural ending. */
export const getNameKey = memoize((name: string): string =>
  normalizeSearchText(name).split(' ').map(stemWord).join(' '),
);
