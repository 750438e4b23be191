import groupBy from 'lodash/groupBy.js';

import { CellError } from './cellError';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

export interface Cell {
  text: string;
  /** True for a Text cell of a workbook, which keeps its leading zeros. CSV has no cell types. */
  isStoredAsText: boolean;
  /** True for a number in a workbook that has a format such as `000000`, which shows 123 padded. */
  mayHideLeadingZeros: boolean;
}

/** Returns the known code that a cell stands for, else the cell's text. */
export type CodeResolver = (cell: Cell) => string;

function removeLeadingZeros(code: string): string {
  return /^\d+$/.test(code) ? code.replace(/^0+/, '') : code;
}

/** Spreadsheets turn `000123` into 123, so a number also matches a code with leading zeros. */
export function createCodeResolver(knownCodes: readonly string[]): CodeResolver {
  const codesByUnpaddedCode = new Map(Object.entries(groupBy(knownCodes, removeLeadingZeros)));

  return ({ text, isStoredAsText, mayHideLeadingZeros }) => {
    if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
      throw new CellError(
        text,
        'was shortened by the spreadsheet. Format the column as Text and enter the code again.',
      );
    }
    if (isStoredAsText) {
      return text;
    }
    const candidates = codesByUnpaddedCode.get(text) ?? [];
    if (candidates.includes(text) && !mayHideLeadingZeros) {
      return text;
    }
    if (candidates.length > 1) {
      throw new CellError(
        text,
        `could be ${candidates.join(' or ')}. Format the column as Text and enter the whole code.`,
      );
    }
    if (candidates.length === 0 && mayHideLeadingZeros) {
      throw new CellError(
        text,
        'isn’t a known code, and is saved as a number, without any leading zeros that the sheet shows. Enter it as Text, or save the sheet as CSV UTF-8.',
      );
    }
    return candidates[0] ?? text;
  };
}
