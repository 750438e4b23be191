import type { Route } from '@punnet/domain/api';
import type { Database } from '@punnet/server/platform/database/connection';
import { TEST_START_TIME } from '@punnet/server/test/testClock';
import fc from 'fast-check';
import { sql } from 'kysely';
import mapValues from 'lodash/mapValues.js';
import snakeCase from 'lodash/snakeCase.js';
import uniqueId from 'lodash/uniqueId.js';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

export const SEED = 20_270_106;

export interface Samples {
  idsByTable: Map<string, string[]>;
  /** Values that a schema does not reveal, such as a real card number. */
  valuesByField: Record<string, unknown>;
}

/** One schema over all the request parts that `route` declares. */
export function getInputSchema({ params, query, headers, body }: Route): z.ZodObject {
  const parts = Object.entries({ params, query, headers, body }).filter(([, schema]) => schema);
  return z.object(Object.fromEntries(parts));
}

/** The first alternative of a union, or `schema` itself. */
export function unwrapUnion(schema: JsonSchema): JsonSchema {
  const alternative = (schema.anyOf ?? schema.oneOf)?.[0];
  return alternative ? unwrapUnion(alternative) : schema;
}

export async function selectIdsByTable(db: Database): Promise<Samples['idsByTable']> {
  const idsByTable: Samples['idsByTable'] = new Map();
  for (const { schema, name, columns } of await db.introspection.getTables()) {
    const hasUuidKey = columns.some(column => column.name === 'id' && column.dataType === 'uuid');
    if (schema === 'public' && hasUuidKey) {
      const { rows } = await sql<{
        id: string;
      }>`select id from ${sql.table(name)} limit 10`.execute(db);
      idsByTable.set(
        name,
        rows.map(row => row.id),
      );
    }
  }
  return idsByTable;
}

/** Finds the table in the field's name: `favouriteStoreId` and `storeIds` both give a store. */
function findId(fieldName: string, { idsByTable }: Samples): string | undefined {
  const tableName = snakeCase(fieldName)
    .split('_')
    .find(word => idsByTable.has(word));
  return idsByTable.get(tableName ?? 'product')?.[0];
}

function generateString(
  { format, pattern }: JsonSchema,
  fieldName: string,
  samples: Samples,
): unknown {
  switch (format) {
    case 'uuid':
      return findId(fieldName, samples);
    case 'date':
      return TEST_START_TIME.slice(0, 10);
    case 'date-time':
      return TEST_START_TIME;
    default:
      return pattern
        ? fc.sample(fc.stringMatching(new RegExp(pattern)), { seed: SEED, numRuns: 1 })[0]
        : uniqueId('sample');
  }
}

/** A value that fits `unionSchema`, with every optional field and the ids of real rows. */
export function generateSample(unionSchema: JsonSchema, samples: Samples, fieldName = ''): unknown {
  const schema = unwrapUnion(unionSchema);
  const knownValue = schema.const ?? schema.enum?.[0] ?? samples.valuesByField[fieldName];
  if (knownValue !== undefined) {
    return knownValue;
  }
  switch (schema.type) {
    case 'object':
      return mapValues(schema.properties, (field, name) =>
        generateSample(field as JsonSchema, samples, name),
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () =>
        generateSample(schema.items as JsonSchema, samples, fieldName),
      );
    case 'string':
      return generateString(schema, fieldName, samples);
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    case 'boolean':
      return false;
    default:
      // Only a file has no JSON type.
      return Buffer.from('sample');
  }
}
