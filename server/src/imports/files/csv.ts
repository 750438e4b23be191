import { isUtf8 } from 'node:buffer';

import { formatNumber } from '@punnet/domain/format';
import { type Cell, MAX_IMPORT_ROW_COUNT } from '@punnet/domain/imports';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import maxBy from 'lodash/maxBy.js';

import { FileError } from './fileError';
import { findHeader, HEADER_SEARCH_ROW_COUNT, type TableLayout } from './header';
import { createCell, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
/** Bounds the parser's work. Spreadsheets also save empty rows, so it exceeds the row limit. */
const MAX_RECORD_COUNT = 50_000;

export function assertUtf8(bytes: Buffer): void {
  // UTF-16 without a byte-order mark can be valid UTF-8, but it contains NUL bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new FileError(
      'This file isn’t UTF-8 text. Save it again as UTF-8: in Excel, choose “CSV UTF-8” or XLSX.',
    );
  }
}

export function parseCsv(bytes: Buffer, options: Options): string[][] {
  try {
    return parse(bytes, {
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ...options,
    });
  } catch (error) {
    if (error instanceof CsvError) {
      throw new FileError('A quotation mark (") isn’t closed.', Number(error.records) + 1);
    }
    throw error;
  }
}

function parseCells(bytes: Buffer, options: Options): Cell[][] {
  return parseCsv(bytes, { ltrim: true, ...options }).map(texts => texts.map(createCell));
}

/** The delimiter is the one that splits the header into the most known columns. */
export function readCsvSheet(bytes: Buffer, layout: TableLayout): Sheet {
  assertUtf8(bytes);
  const delimiter = maxBy(DELIMITERS, candidate => {
    const firstRows = parseCells(bytes, {
      delimiter: candidate,
      quote: false,
      to: HEADER_SEARCH_ROW_COUNT,
    });
    return findHeader(firstRows, layout)?.matchCount ?? 0;
  });
  const rows = parseCells(bytes, { delimiter, to: MAX_RECORD_COUNT });
  if (rows.length === MAX_RECORD_COUNT) {
    throw new FileError(
      `This file has far more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows, empty rows included. Remove those, or split it.`,
    );
  }
  return { name: '', rows, delimiter };
}
