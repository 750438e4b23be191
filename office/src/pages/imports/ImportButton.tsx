import FileUploadOutlined from '@mui/icons-material/FileUploadOutlined';
import { Button } from '@mui/material';
import type { ImportKind } from '@punnet/domain/imports';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';

export function ImportButton({ kind }: { kind: ImportKind }): ReactNode {
  return (
    <Button
      component={Link}
      to={`/imports?kind=${kind}`}
      variant="outlined"
      startIcon={<FileUploadOutlined />}
    >
      Import
    </Button>
  );
}
