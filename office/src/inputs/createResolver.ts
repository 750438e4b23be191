import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import isNil from 'lodash/isNil.js';
import set from 'lodash/set.js';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** react-admin holds an empty text input as null, where the schemas expect an empty string. */
function fillEmptyText(schema: z.ZodType, values: FieldValues): FieldValues {
  const filledValues = cloneDeep(values);
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    if (
      issue.code === 'invalid_type' &&
      issue.expected === 'string' &&
      isNil(get(values, issue.path))
    ) {
      set(filledValues, issue.path, '');
    }
  }
  return filledValues;
}

/** The message of an issue for which the schema has none. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (isNil(issue.input) || issue.input === '') {
    return 'Fill this in.';
  }
  if (issue.code === 'invalid_type' && ['int', 'number'].includes(issue.expected)) {
    return issue.expected === 'int' ? 'Enter a whole number.' : 'Enter a number.';
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return issue.inclusive
      ? `Enter ${issue.minimum} or more.`
      : `Enter more than ${issue.minimum}.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'number') {
    return `Enter ${issue.maximum} or less.`;
  }
  return undefined;
}

/** Validates a form with the API's own schema, and submits the parsed values. */
export function createResolver(schema: z.ZodType<object>): Resolver {
  return values => {
    const result = schema.safeParse(fillEmptyText(schema, values), { error: describeIssue });
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors = {};
    // In reverse, so that a field's first issue is the one that stays.
    for (const { path, code, message } of result.error.issues.toReversed()) {
      set(errors, path, { type: code, message });
    }
    return { values: {}, errors };
  };
}
