import { Link } from '@mui/material';
import type { ReactNode } from 'react';
import { useGetPathForRecord } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';

/** Opens a table row's record. The row itself is clickable, but not by keyboard. */
export function RecordLink({ children }: { children: ReactNode }): ReactNode {
  const path = useGetPathForRecord();
  return (
    <Link
      component={RouterLink}
      to={path || ''}
      onClick={event => event.stopPropagation()}
      color="inherit"
      underline="hover"
      sx={{ fontWeight: 600 }}
    >
      {children}
    </Link>
  );
}
