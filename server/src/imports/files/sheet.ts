import type { Cell } from '@punnet/domain/imports';

export interface Sheet {
  name: string;
  /** Empty rows included, so that a row's number is its index plus one. */
  rows: Cell[][];
  /** Only a CSV file has one. */
  delimiter?: string;
}

const NON_BREAKING_SPACE_PATTERN = /[\u00A0\u202F]/g;
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\uFEFF]/g;

/** Removes the differences that an editor cannot see. */
export function createCell(rawText: string): Cell {
  const text = rawText
    .normalize()
    .replace(NON_BREAKING_SPACE_PATTERN, ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .trim();
  return { text, isStoredAsText: false, mayHideLeadingZeros: false };
}

export function hasText(cell: Cell): boolean {
  return cell.text !== '';
}
