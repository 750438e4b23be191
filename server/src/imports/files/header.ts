import type { Cell } from '@punnet/domain/imports';
import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';

import { FileError } from './fileError';

export const HEADER_SEARCH_ROW_COUNT = 50;

export interface TableLayout {
  columnNames: string[];
  requiredColumnNames: string[];
}

export interface Header {
  rowNumber: number;
  headings: string[];
  /** The column that each heading names, or undefined for an unknown heading. */
  columnNames: (string | undefined)[];
  matchCount: number;
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** The first row that names the most columns. Rows above it are a title. */
export function findHeader(rows: Cell[][], layout: TableLayout): Header | undefined {
  const namesByHeading = new Map(layout.columnNames.map(name => [normalizeHeading(name), name]));
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, index) => {
    const headings = cells.map(cell => cell.text);
    const columnNames = headings.map(heading => namesByHeading.get(normalizeHeading(heading)));
    return { rowNumber: index + 1, headings, columnNames, matchCount: compact(columnNames).length };
  });
  return maxBy(
    candidates.filter(candidate => candidate.matchCount > 0),
    'matchCount',
  );
}

export function listMissingColumns(header: Header, layout: TableLayout): string[] {
  return layout.requiredColumnNames.filter(name => !header.columnNames.includes(name));
}

export function assertValidHeader(header: Header, layout: TableLayout): void {
  const missingNames = listMissingColumns(header, layout);
  if (missingNames.length > 0) {
    throw new FileError(`Add the missing columns: ${missingNames.join(', ')}.`, header.rowNumber);
  }
  const names = compact(header.columnNames);
  const duplicateName = names.find((name, index) => names.indexOf(name) < index);
  if (duplicateName) {
    throw new FileError(`Two columns are named ${duplicateName}. Remove one.`, header.rowNumber);
  }
}
