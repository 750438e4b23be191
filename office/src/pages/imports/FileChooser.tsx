import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import { Button, Stack, Typography } from '@mui/material';
import { radii } from '@punnet/brand/tokens';
import { buildPath } from '@punnet/domain/api';
import type { ImportKind } from '@punnet/domain/imports';
import { officeImportRoutes } from '@punnet/domain/office';
import type { ReactNode } from 'react';

import { FileButton } from '../../components/FileButton';

const INSTRUCTIONS: Record<ImportKind, string> = {
  offers:
    'An XLSX or CSV file with the columns code, title, price, regular_price, valid_from, valid_to and stores. Leave stores empty for an offer that runs everywhere.',
  products:
    'An XLSX or CSV file, matched by code. A new product needs a name, department, unit and price. Columns that you leave out keep their values.',
  stores:
    'An XLSX or CSV file, matched by code. A new store needs a name, address, postcode, city, lat and lng. Write hours like “Mo-Sa 09:00-19:00”.',
  postcodes:
    'Your country’s postal code file from geonames.org, unzipped, such as FR.txt. It lets shoppers find a store by postcode or town.',
};

interface FileChooserProps {
  kind: ImportKind;
  isPending: boolean;
  onFile: (file: File) => void;
}

export function FileChooser({ kind, isPending, onFile }: FileChooserProps): ReactNode {
  const isSpreadsheet = kind !== 'postcodes';
  return (
    <Stack sx={styles.panel}>
      <Typography sx={{ maxWidth: 680 }}>{INSTRUCTIONS[kind]}</Typography>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        <FileButton
          accept={isSpreadsheet ? '.xlsx,.csv,.tsv,.txt' : '.txt'}
          onFile={onFile}
          loading={isPending}
        >
          Choose a file
        </FileButton>
        {isSpreadsheet && (
          <Button
            href={buildPath(officeImportRoutes.getTemplate, { kind })}
            download
            startIcon={<FileDownloadOutlined />}
          >
            Download the template
          </Button>
        )}
      </Stack>
    </Stack>
  );
}

const styles = {
  panel: { gap: 2, p: 3, borderRadius: radii.banner, bgcolor: 'tokens.panel' },
} as const;
