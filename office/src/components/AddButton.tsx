import Add from '@mui/icons-material/Add';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useResourceContext } from 'react-admin';
import { Link } from 'react-router-dom';

/** Opens the current resource's empty form. */
export function AddButton({ label }: { label: string }): ReactNode {
  const resource = useResourceContext();
  return (
    <Button component={Link} to={`/${resource}/create`} variant="contained" startIcon={<Add />}>
      {label}
    </Button>
  );
}
