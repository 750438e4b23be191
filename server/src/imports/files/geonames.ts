import { createRequiredTextSchema } from '@punnet/domain/forms';
import type { ImportError } from '@punnet/domain/imports';
import { normalizePostcode, storeInputSchema } from '@punnet/domain/stores';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';

import type { ParsedRow } from '../parseRows';
import { assertUtf8, parseCsv } from './csv';
import { FileError } from './fileError';

const COLUMN_INDEXES = { country: 0, code: 1, placeName: 2, lat: 9, lng: 10 };

const degreesSchema = z
  .string()
  .trim()
  .regex(/^-?\d+([.,]\d+)?(e-\d+)?$/i, 'Enter degrees such as 45.77.')
  .transform(text => Number(text.replace(',', '.')));

const placeSchema = z.object({
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Enter a two-letter country code such as FR.'),
  code: createRequiredTextSchema(20, 'Enter the postcode.').transform(normalizePostcode),
  placeName: createRequiredTextSchema(180, 'Enter the name of the place.').normalize(),
  lat: degreesSchema.pipe(storeInputSchema.shape.lat),
  lng: degreesSchema.pipe(storeInputSchema.shape.lng),
});
type Place = z.infer<typeof placeSchema>;

/** Reads a GeoNames postcode file: 12 tab-separated columns, with no header and no quoting. */
export function readGeonamesFile(bytes: Buffer): {
  rows: ParsedRow<Place>[];
  errors: ImportError[];
} {
  assertUtf8(bytes);
  const rows: ParsedRow<Place>[] = [];
  const errors: ImportError[] = [];

  function collectRecord(texts: string[], rowNumber: number): void {
    if (texts.length <= COLUMN_INDEXES.lng) {
      throw new FileError(
        'This isn’t a row of a GeoNames postcode file, which has 12 columns separated by tabs.',
        rowNumber,
      );
    }
    const result = placeSchema.safeParse(mapValues(COLUMN_INDEXES, index => texts[index]));
    if (result.success) {
      rows.push({ rowNumber, input: result.data });
      return;
    }
    for (const { path, message } of result.error.issues) {
      errors.push({ row: rowNumber, column: path.join('.'), message });
    }
  }

  parseCsv(bytes, {
    delimiter: '\t',
    quote: false,
    skip_records_with_empty_values: true,
    // Returning null keeps the unused columns of a million rows out of memory.
    on_record(texts, { lines }) {
      collectRecord(texts, lines);
      return null;
    },
  });
  if (rows.length === 0 && errors.length === 0) {
    throw new FileError('This file is empty.');
  }
  return { rows, errors };
}
