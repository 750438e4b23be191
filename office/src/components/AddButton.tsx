import Add from '@mui/icons-material/Add';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useResourceContext } from 'react-admin';
import { Link } from 'react-router-dom';

interface AddButtonProps {
  label: string;
  /** A query string for the form to read. */
  search?: string;
}

/** Opens the current resource's empty form. */
export function AddButton({ label, search }: AddButtonProps): ReactNode {
  const pathname = `/${useResourceContext()}/create`;
  return (
    <Button component={Link} to={{ pathname, search }} variant="contained" startIcon={<Add />}>
      {label}
    </Button>
  );
}
