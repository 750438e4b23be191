import { Alert, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { formatCount, type ImportReport } from '@punnet/domain/office';
import type { ReactNode } from 'react';

export function ImportErrorTable({ report }: { report: ImportReport }): ReactNode {
  const { errors, errorCount } = report;
  return (
    <>
      <Alert severity="error">
        Nothing was imported. Correct {formatCount(errorCount, 'problem')} in the file, then choose
        it again.
      </Alert>
      <Table size="small">
        {errors.length < errorCount && <caption>These are the first {errors.length}.</caption>}
        <TableHead>
          <TableRow>
            <TableCell>Row</TableCell>
            <TableCell>Column</TableCell>
            <TableCell>Problem</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {errors.map(({ row, column, message }, index) => (
            <TableRow key={index}>
              <TableCell>{row}</TableCell>
              <TableCell sx={{ fontWeight: 600 }}>{column}</TableCell>
              <TableCell sx={{ width: '100%' }}>{message}</TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </>
  );
}
