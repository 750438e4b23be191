import type { Cell } from '@punnet/domain/imports';
import { unzipSync, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues.js';
import readExcelFile, { type CellValue } from 'read-excel-file/node';

import { FileError } from './fileError';
import { createCell, type Sheet } from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_UNPACKED_MEGABYTES = 100;
/** Excel shows 15 significant digits. Any beyond are floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const MAX_CELL_COUNT = 2_000_000;

const ZERO_PADDED_FORMAT_PATTERN = /formatCode="0{2,}"/;
const NON_EMPTY_CELL_PATTERN = / r="([A-Z]+)(\d+)"[^<>/]{0,200}>/g;
const ERROR_CELL_TYPE_PATTERN = / t="e"(?=[^<>]{0,200}>)/g;

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** fflate allocates only the size that an entry declares, so the limit holds for a false one. */
function unpackXmlEntries(bytes: Buffer): Record<string, string> {
  let unpackedSize = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpackedSize += Math.max(size, originalSize);
      if (unpackedSize > MAX_UNPACKED_MEGABYTES * 2 ** 20) {
        throw new FileError(
          `This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Copy the table into a new one.`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
  return mapValues(entries, entry => Buffer.from(entry).toString());
}

/** `A` is 1 and `AA` is 27. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
}

/** read-excel-file allocates every cell up to the last row and column that hold a value. */
function assertSheetSize(xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', digits] of xml.matchAll(NON_EMPTY_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    if (rowCount * columnCount > MAX_CELL_COUNT) {
      throw new FileError(
        `A sheet reaches cell ${letters}${digits}, which is too far. Copy the table into a new workbook.`,
      );
    }
  }
}

/** read-excel-file returns an error such as #N/A as an empty cell, which can mean "all stores". */
function convertErrorCellsToText(xml: string): string {
  return xml.replace(ERROR_CELL_TYPE_PATTERN, ' t="str"');
}

function formatCellValue(value: CellValue | null): string {
  if (value instanceof Date) {
    // A date arrives as midnight UTC, whatever the server's time zone.
    return value.toISOString().slice(0, 10);
  }
  if (typeof value === 'number') {
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }
  return String(value ?? '');
}

async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const entries = unpackXmlEntries(bytes);
  const xmlDocuments = Object.values(entries);
  xmlDocuments.forEach(assertSheetSize);
  const hasZeroPaddedFormat = xmlDocuments.some(xml => ZERO_PADDED_FORMAT_PATTERN.test(xml));

  function convertCell(value: CellValue | null): Cell {
    const isStoredAsText = typeof value === 'string';
    const mayHideLeadingZeros = hasZeroPaddedFormat && typeof value === 'number';
    return { ...createCell(formatCellValue(value)), isStoredAsText, mayHideLeadingZeros };
  }

  const checkedEntries = mapValues(entries, xml => Buffer.from(convertErrorCellsToText(xml)));
  const sheets = await readExcelFile(Buffer.from(zipSync(checkedEntries, { level: 0 })));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(values => values.map(convertCell)),
  }));
}

export async function readXlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await parseWorkbook(bytes);
  } catch (error) {
    if (error instanceof FileError) {
      throw error;
    }
    throw new FileError('This file isn’t a readable workbook. Save it again as XLSX or CSV UTF-8.');
  }
}
