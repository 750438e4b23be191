import { createRequiredTextSchema } from '@punnet/domain/forms';
import { parseDecimal } from '@punnet/domain/imports';
import { normalizePostcode, storeInputSchema } from '@punnet/domain/stores';
import { z } from 'zod';

import type { ColumnParser } from '../columns';
import { type ParseResult, parseRows } from '../parseRows';
import { assertUtf8, parseCsv } from './csv';
import { FileError } from './fileError';
import { createCell } from './sheet';

/** The twelfth column, accuracy, is often empty and may have been trimmed away. */
const MIN_COLUMN_COUNT = 11;

const columns: (ColumnParser<undefined> & { index: number })[] = [
  { index: 0, name: 'country', field: 'country' },
  { index: 1, name: 'postcode', field: 'code', parse: ({ text }) => normalizePostcode(text) },
  { index: 2, name: 'place', field: 'placeName' },
  { index: 9, name: 'lat', field: 'lat', parse: ({ text }) => parseDecimal(text) },
  { index: 10, name: 'lng', field: 'lng', parse: ({ text }) => parseDecimal(text) },
];

const placeSchema = z.object({
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Enter a two-letter country code such as FR.'),
  code: createRequiredTextSchema(20, 'Enter the postcode.'),
  placeName: createRequiredTextSchema(180, 'Enter the name of the place.'),
  lat: storeInputSchema.shape.lat,
  lng: storeInputSchema.shape.lng,
});
type Place = z.infer<typeof placeSchema>;

function parseRecord(texts: string[], rowNumber: number): ParseResult<Place> {
  if (texts.length < MIN_COLUMN_COUNT) {
    throw new FileError(
      'This isn’t a row of a GeoNames postcode file, which has 12 columns separated by tabs.',
      rowNumber,
    );
  }
  const cells = new Map(columns.map(({ name, index }) => [name, createCell(texts[index] ?? '')]));
  return parseRows([{ rowNumber, cells }], { columns, context: undefined, schema: placeSchema });
}

/** Reads a GeoNames postcode file: 12 tab-separated columns, with no header and no quoting. */
export function readGeonamesFile(bytes: Buffer): ParseResult<Place> {
  assertUtf8(bytes);
  const result: ParseResult<Place> = { rows: [], errors: [] };
  parseCsv(bytes, {
    delimiter: '\t',
    quote: false,
    skip_records_with_empty_values: true,
    // Returning null keeps the unused columns of a million rows out of memory.
    on_record(texts, { lines }) {
      const { rows, errors } = parseRecord(texts, lines);
      result.rows.push(...rows);
      result.errors.push(...errors);
      return null;
    },
  });
  if (result.rows.length === 0 && result.errors.length === 0) {
    throw new FileError('This file is empty.');
  }
  return result;
}
