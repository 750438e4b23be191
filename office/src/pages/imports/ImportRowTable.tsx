import {
  Box,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';
import type { ImportRow } from '@punnet/domain/imports';
import capitalize from 'lodash/capitalize.js';
import type { ReactNode } from 'react';

import { useSession } from '../../api/session';
import { getFieldLabel } from '../../components/getFieldLabel';
import { Tag } from '../../components/Tag';
import { formatImportValue, listPreviewFields } from './previewValues';

function ValueCell({ row, field }: { row: ImportRow; field: string }): ReactNode {
  const { currency } = useSession().chain;
  const { values, previousValues = {} } = row;
  const isChanged = field in previousValues;
  return (
    <TableCell sx={isChanged ? { bgcolor: 'tokens.peach' } : undefined}>
      {isChanged && (
        <Box component="del" sx={{ display: 'block', color: 'text.secondary' }}>
          {formatImportValue(field, previousValues[field], currency)}
        </Box>
      )}
      {formatImportValue(field, values[field], currency)}
    </TableCell>
  );
}

interface ImportRowTableProps {
  rows: ImportRow[];
  totalRowCount: number;
}

export function ImportRowTable({ rows, totalRowCount }: ImportRowTableProps): ReactNode {
  const fields = listPreviewFields(rows, useSession().chain.currency);
  return (
    <TableContainer tabIndex={0}>
      <Table size="small" aria-label="What will change">
        {rows.length < totalRowCount && <caption>These are the first {rows.length}.</caption>}
        <TableHead>
          <TableRow>
            {['row', 'status', ...fields].map(field => (
              <TableCell key={field}>{getFieldLabel(field)}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map(row => (
            <TableRow key={row.row}>
              <TableCell>{row.row}</TableCell>
              <TableCell>
                <Tag
                  label={capitalize(row.status)}
                  tint={row.status === 'new' ? 'produce' : 'peach'}
                />
              </TableCell>
              {fields.map(field => (
                <ValueCell key={field} row={row} field={field} />
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
