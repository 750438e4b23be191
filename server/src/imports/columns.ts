import type { Cell } from '@punnet/domain/imports';

import type { TableLayout } from './files/header';

/** Maps a spreadsheet column to a field of `Input`. `Context` holds the importer's look-ups. */
export interface Column<Input, Context> {
  name: string;
  /** The dotted path of the field. */
  field: string;
  /** Whether every file must have this column. */
  isRequired?: boolean;
  /** Parses a non-empty cell, or throws CellError. The default takes the text as it is. */
  parse?: (cell: Cell, context: Context) => unknown;
  /** What an empty cell sets. Without it, an empty cell sets nothing. */
  emptyValue?: unknown;
  /** The cell's text in a template. */
  format: (input: Input, context: Context) => string;
}

export function getTableLayout(columns: Column<never, never>[]): TableLayout {
  return {
    columnNames: columns.map(({ name }) => name),
    requiredColumnNames: columns.filter(column => column.isRequired).map(({ name }) => name),
  };
}
