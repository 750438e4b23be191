import { Alert, Button, CircularProgress } from '@mui/material';
import type { ReactNode } from 'react';
import { useRefresh } from 'react-admin';

/** Stands in for data that has not arrived: a spinner, or `error` with Retry. */
export function LoadState({ error }: { error?: Error | null }): ReactNode {
  const refresh = useRefresh();
  if (!error) {
    return <CircularProgress aria-label="Loading" sx={{ display: 'block', mx: 'auto', my: 8 }} />;
  }
  return (
    <Alert
      severity="error"
      action={
        <Button color="inherit" onClick={refresh}>
          Retry
        </Button>
      }
    >
      {error.message}
    </Alert>
  );
}
