import { formatNumber } from '@punnet/domain/format';
import { type Cell, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@punnet/domain/imports';
import maxBy from 'lodash/maxBy.js';

import { readCsvSheet } from './csv';
import { FileError } from './fileError';
import {
  assertValidHeader,
  findHeader,
  type Header,
  listMissingColumns,
  type TableLayout,
} from './header';
import { createCell, hasText, type Sheet } from './sheet';
import { isZipArchive, readXlsxSheets } from './xlsx';

/** Matches two neighbouring cells such as `4` and `20 €`, in a row joined by tabs. */
const SPLIT_PRICE_PATTERN = /(^|\t)\p{Sc}? ?\d{1,3}\t\d{1,2} ?\p{Sc}?\t/u;

export interface TableRow {
  rowNumber: number;
  /** By column name. A column that the file lacks has no entry. */
  cells: Map<string, Cell>;
}

export interface Table {
  rows: TableRow[];
  ignoredColumns: string[];
}

type SheetWithHeader = Sheet & { header: Header };

function selectSheet(sheets: Sheet[], layout: TableLayout): SheetWithHeader {
  const candidates = sheets.flatMap(sheet => {
    const header = findHeader(sheet.rows, layout);
    return header ? [{ ...sheet, header }] : [];
  });
  const matches = candidates.filter(
    ({ header }) => listMissingColumns(header, layout).length === 0,
  );
  if (matches.length > 1) {
    const sheetNames = matches.map(({ name }) => name).join(', ');
    throw new FileError(`Several sheets could be imported: ${sheetNames}. Keep only one.`);
  }
  const sheet = matches[0] ?? maxBy(candidates, ({ header }) => header.matchCount);
  if (!sheet) {
    throw new FileError(
      `No header row was found. Name the columns: ${layout.columnNames.join(', ')}.`,
    );
  }
  return sheet;
}

/** An empty surplus cell is only a trailing separator, unless a price such as 4,20 was split. */
function hasSurplusCells(cells: Cell[], { header, delimiter }: SheetWithHeader): boolean {
  const surplusCells = cells.slice(header.headings.length);
  if (surplusCells.length === 0) {
    return false;
  }
  const rowText = cells.map(cell => cell.text).join('\t');
  return surplusCells.some(hasText) || (delimiter === ',' && SPLIT_PRICE_PATTERN.test(rowText));
}

function buildTableRow(rowNumber: number, cells: Cell[], sheet: SheetWithHeader): TableRow {
  if (hasSurplusCells(cells, sheet)) {
    throw new FileError(
      'This row has more cells than the header. Put quotation marks around a value that contains the separator, like "4,20".',
      rowNumber,
    );
  }
  const cellsByColumnName = new Map<string, Cell>();
  sheet.header.columnNames.forEach((name, index) => {
    if (name) {
      cellsByColumnName.set(name, cells[index] ?? createCell(''));
    }
  });
  return { rowNumber, cells: cellsByColumnName };
}

/** Reads the non-empty rows below the header of a CSV or XLSX file. Throws FileError. */
export async function readTable(bytes: Buffer, layout: TableLayout): Promise<Table> {
  if (bytes.length > MAX_IMPORT_MEGABYTES * 2 ** 20) {
    throw new FileError(`This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it.`);
  }
  const sheets = isZipArchive(bytes) ? await readXlsxSheets(bytes) : [readCsvSheet(bytes, layout)];
  const sheet = selectSheet(sheets, layout);
  const { rows, header } = sheet;
  assertValidHeader(header, layout);

  const dataRows = rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells, rowNumber }) => rowNumber > header.rowNumber && cells.some(hasText));
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new FileError(
      `This file has more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it.`,
    );
  }
  return {
    rows: dataRows.map(({ rowNumber, cells }) => buildTableRow(rowNumber, cells, sheet)),
    ignoredColumns: header.headings.filter(
      (heading, index) => heading !== '' && !header.columnNames[index],
    ),
  };
}
