import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema } from '../api';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lng: number;
}

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 09:30.');

/** A range whose `close` is not after its `open` ends on the next day. */
export const timeRangeSchema = z.object({ open: timeSchema, close: timeSchema });
export type TimeRange = z.infer<typeof timeRangeSchema>;

/** `day` runs from 1 (Monday) to 7 (Sunday). A day may have several ranges. */
export const openingRangeSchema = timeRangeSchema.extend({ day: z.int().min(1).max(7) });
export type OpeningRange = z.infer<typeof openingRangeSchema>;

/** Replaces the weekly hours on one date. With no ranges, the store is closed. */
export const hoursExceptionSchema = z.object({
  date: dateSchema,
  label: createTextSchema(60),
  ranges: z.array(timeRangeSchema).max(4),
});
export type HoursException = z.infer<typeof hoursExceptionSchema>;

export const storeSchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  addressLines: z.array(z.string()),
  postcode: z.string(),
  city: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timeZone: z.string(),
  hours: z.array(openingRangeSchema),
  exceptions: z.array(hoursExceptionSchema),
  notices: z.array(z.string()),
});
export type Store = z.infer<typeof storeSchema>;

export const listedStoreSchema = storeSchema.extend({ distanceKm: z.number().optional() });
export type ListedStore = z.infer<typeof listedStoreSchema>;

/** A town or a postcode area. `postcode` tells apart places that share a name. */
export const placeSchema = z.object({
  name: z.string(),
  postcode: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Place = z.infer<typeof placeSchema>;

// Coercion would read an empty parameter as 0.
function parseCoordinateParameter(parameter: string | number | undefined): number | undefined {
  return parameter === undefined || parameter === '' ? undefined : Number(parameter);
}

/** Query parameters that say where the caller is. */
export const locationQuerySchema = z
  .object({
    postcode: createTextSchema(12).optional(),
    lat: z.preprocess(parseCoordinateParameter, latitudeSchema.optional()).optional(),
    lng: z.preprocess(parseCoordinateParameter, longitudeSchema.optional()).optional(),
  })
  .refine(
    query => (query.lat === undefined) === (query.lng === undefined),
    'Send lat and lng together.',
  );
export type LocationQuery = z.infer<typeof locationQuerySchema>;
