import { type Cell, CellError, type ImportError, parseLine } from '@punnet/domain/imports';
import get from 'lodash/get.js';
import set from 'lodash/set.js';
import uniqBy from 'lodash/uniqBy.js';
import type { z } from 'zod';

import type { ColumnParser } from './columns';
import type { TableRow } from './files/table';

/** Excel's own limit. */
const MAX_CELL_LENGTH = 32_767;
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;

interface RowParser<Input, Context> {
  columns: ColumnParser<Context>[];
  context: Context;
  schema: z.ZodType<Input>;
  /** Adds stored or default values for the fields that a row does not set. */
  completeFields?: (fields: Partial<Input>) => Partial<Input>;
}

export interface ParsedRow<Input> {
  rowNumber: number;
  input: Input;
}

export interface ParseResult<Input> {
  rows: ParsedRow<Input>[];
  errors: ImportError[];
}

function parseCell<Context>(cell: Cell, column: ColumnParser<Context>, context: Context): unknown {
  if (cell.text === '') {
    return column.emptyValue;
  }
  if (cell.text.length > MAX_CELL_LENGTH) {
    throw new CellError(cell.text, 'is too long.');
  }
  if (FORMULA_ERROR_PATTERN.test(cell.text)) {
    throw new CellError(cell.text, 'is a formula’s error. Correct the formula.');
  }
  return column.parse ? column.parse(cell, context) : parseLine(cell.text);
}

function parseCells<Input, Context>(
  row: TableRow,
  { columns, context }: RowParser<Input, Context>,
): { fields: Partial<Input>; errors: ImportError[] } {
  const fields: Partial<Input> = {};
  const errors: ImportError[] = [];
  for (const column of columns) {
    const cell = row.cells.get(column.name);
    try {
      const value = cell && parseCell(cell, column, context);
      if (value !== undefined) {
        set(fields, column.field, value);
      }
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      errors.push({ row: row.rowNumber, column: column.name, message: error.message });
    }
  }
  return { fields, errors };
}

function describeIssue(
  issue: z.core.$ZodIssue,
  fields: object,
  columns: ColumnParser<never>[],
): Pick<ImportError, 'column' | 'message'> {
  const field = issue.path.filter(key => typeof key === 'string').join('.');
  return {
    column: columns.find(column => column.field === field)?.name,
    message: get(fields, field) === undefined ? 'This row needs a value here.' : issue.message,
  };
}

/** Returns the valid rows, and the first error of each invalid cell. */
export function parseRows<Input, Context>(
  tableRows: TableRow[],
  parser: RowParser<Input, Context>,
): ParseResult<Input> {
  const rows: ParsedRow<Input>[] = [];
  const errors: ImportError[] = [];

  for (const tableRow of tableRows) {
    const { rowNumber } = tableRow;
    const parsedCells = parseCells(tableRow, parser);
    const fields = parser.completeFields?.(parsedCells.fields) ?? parsedCells.fields;
    const result = parser.schema.safeParse(fields);
    if (result.success && parsedCells.errors.length === 0) {
      rows.push({ rowNumber, input: result.data });
      continue;
    }
    const schemaErrors = (result.error?.issues ?? []).map(issue => ({
      row: rowNumber,
      ...describeIssue(issue, fields, parser.columns),
    }));
    errors.push(...uniqBy([...parsedCells.errors, ...schemaErrors], 'column'));
  }
  return { rows, errors };
}

export function findDuplicateCodes(rows: ParsedRow<{ code: string }>[]): ImportError[] {
  const rowNumbersByCode = new Map<string, number>();
  const errors: ImportError[] = [];
  for (const { rowNumber, input } of rows) {
    const earlierRowNumber = rowNumbersByCode.get(input.code);
    if (earlierRowNumber) {
      const message = `Row ${earlierRowNumber} also has the code ${input.code}. Keep one of them.`;
      errors.push({ row: rowNumber, column: 'code', message });
    } else {
      rowNumbersByCode.set(input.code, rowNumber);
    }
  }
  return errors;
}
