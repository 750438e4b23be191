import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ReactNode } from 'react';

export interface PlainColumn<Row> {
  label: string;
  render: (row: Row) => ReactNode;
  align?: 'right';
}

interface PlainTableProps<Row> {
  label: string;
  rows: Row[];
  columns: PlainColumn<Row>[];
}

/** A table of rows that are not a resource's records, so they neither sort nor open. */
export function PlainTable<Row>({ label, rows, columns }: PlainTableProps<Row>): ReactNode {
  return (
    <TableContainer>
      <Table size="small" aria-label={label}>
        <TableHead>
          <TableRow>
            {columns.map(column => (
              <TableCell key={column.label} align={column.align}>
                {column.label}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row, index) => (
            <TableRow key={index}>
              {columns.map(column => (
                <TableCell key={column.label} align={column.align}>
                  {column.render(row)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
