import type { Cell } from '@punnet/domain/imports';
import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readExcelFile, { type CellValue } from 'read-excel-file/node';

import { FileError } from './fileError';
import { createCell, type Sheet } from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_UNPACKED_MEGABYTES = 100;
/** Excel shows 15 significant digits. Any beyond are floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

// read-excel-file does not report number formats, and it allocates every cell up to the last row
// and column that hold a value. These patterns find both cases in the XML.
const ZERO_PADDED_FORMAT_PATTERN = /formatCode="0{2,}"/;
const DISTANT_CELL_PATTERN = /c r="([A-Z]{3}\d+|[A-Z]+\d{6,})"[^<>/]*>/;

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** fflate allocates only the size that an entry declares, so the limit holds for a false one. */
function unpackXmlEntries(bytes: Buffer): Unzipped {
  let unpackedSize = 0;
  return unzipSync(bytes, {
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
}

function assertNoDistantCell(xml: string): void {
  const distantAddress = DISTANT_CELL_PATTERN.exec(xml)?.[1];
  if (distantAddress) {
    throw new FileError(
      `A sheet reaches cell ${distantAddress}, which is too far. Copy the table into a new workbook.`,
    );
  }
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
  const xmlDocuments = Object.values(entries).map(entry => strFromU8(entry));
  xmlDocuments.forEach(assertNoDistantCell);
  const hasZeroPaddedFormat = xmlDocuments.some(xml => ZERO_PADDED_FORMAT_PATTERN.test(xml));

  function convertCell(value: CellValue | null): Cell {
    const mayHideLeadingZeros = hasZeroPaddedFormat && typeof value === 'number';
    return { ...createCell(formatCellValue(value)), mayHideLeadingZeros };
  }

  // Repacked, so that the reader receives only the entries that were measured.
  const sheets = await readExcelFile(Buffer.from(zipSync(entries, { level: 0 })));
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
