import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import isPlainObject from 'lodash/isPlainObject.js';

import { type JsonSchema, SEED, unwrapUnion } from './sampleInputs';

const NESTING_DEPTH = 20_000;

/** JSON that `JSON.stringify` cannot write, by the string that stands for it in an input. */
const RAW_JSON_BY_PLACEHOLDER = {
  '<infinity>': '1e999',
  '<nested arrays>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<prototype key>': '{"__proto__":{"id":1}}',
};

const BAD_VALUES: unknown[] = [
  ...Object.keys(RAW_JSON_BY_PLACEHOLDER),
  ...[undefined, null, true, [], {}, [null], ['a', 'b']],
  ...[0, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', 'a\u0000b', '\ud800', 'a\r\nb', '🍓\u202e', `'"%_\\`, '<b>', '../..', 'constructor'],
  ...['0000-01-01', '2000-01-01', '2027-02-30', '2999-12-31', '9'.repeat(30), 'x'.repeat(5000)],
  ...['0000-01-01T00:00:00Z', '2000-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999999Z'],
  randomUUID(),
  ...fc.sample(fc.jsonValue(), { seed: SEED, numRuns: 4 }),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), { seed: SEED, numRuns: 2 }),
];

/** Replaces the value at `path` of a request's input. */
export interface Mutation {
  path: string[];
  value: unknown;
}

/** The extremes that `schema` still accepts, which only a handler or a column can reject. */
function listBoundaryValues(schema: JsonSchema, validValue: unknown): unknown[] {
  return [
    ...(schema.enum ?? []),
    schema.minimum,
    schema.maximum,
    schema.maxLength && 'é'.repeat(schema.maxLength),
    Array.isArray(validValue) ? validValue.concat(validValue) : undefined,
  ].filter(value => value !== undefined);
}

function listChildSchemas(schema: JsonSchema, validValue: unknown): [string, unknown][] {
  if (Array.isArray(validValue)) {
    return validValue.length > 0 ? [['0', schema.items ?? {}]] : [];
  }
  if (!isPlainObject(validValue)) {
    return [];
  }
  const fieldNames = Object.keys({ ...schema.properties, ...(validValue as object) });
  return fieldNames.map(name => [name, schema.properties?.[name] ?? {}]);
}

/** Every bad or extreme value, for each field below `validValue` at any depth. */
export function listMutations(
  schema: JsonSchema,
  validValue: unknown,
  parentPath: string[] = [],
): Mutation[] {
  return listChildSchemas(schema, validValue).flatMap(([key, unionSchema]) => {
    const path = [...parentPath, key];
    const childSchema = unwrapUnion(unionSchema as JsonSchema);
    const childValue = (validValue as Record<string, unknown>)[key];
    const values = [...BAD_VALUES, ...listBoundaryValues(childSchema, childValue)];
    return [
      ...values.map(value => ({ path, value })),
      ...listMutations(childSchema, childValue, path),
    ];
  });
}

export function serializeBody(body: unknown): string {
  let json = JSON.stringify(body) ?? '';
  for (const [placeholder, rawJson] of Object.entries(RAW_JSON_BY_PLACEHOLDER)) {
    json = json.replace(JSON.stringify(placeholder), rawJson);
  }
  return json;
}
