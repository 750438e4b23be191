import type { Cell } from '@punnet/domain/imports';

import type { TableLayout } from './files/header';

/** Maps a file's column to a field. `Context` holds the importer's look-ups. */
export interface ColumnParser<Context> {
  name: string;
  /** The dotted path of the field. */
  field: string;
  /** Whether every file must have this column. */
  isRequired?: boolean;
  /** Parses a non-empty cell, or throws CellError. The default is one line of text. */
  parse?: (cell: Cell, context: Context) => unknown;
  /** What an empty cell sets. Without it, an empty cell sets nothing. */
  emptyValue?: unknown;
}

export interface Column<Input, Context> extends ColumnParser<Context> {
  /** The cell's text in a template. */
  format: (input: Input, context: Context) => string;
}

export function getTableLayout(columns: ColumnParser<never>[]): TableLayout {
  return {
    columnNames: columns.map(({ name }) => name),
    requiredColumnNames: columns.filter(column => column.isRequired).map(({ name }) => name),
  };
}
