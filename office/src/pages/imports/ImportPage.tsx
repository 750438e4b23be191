import { Tab, Tabs } from '@mui/material';
import { type ImportKind, importKindSchema } from '@punnet/domain/imports';
import capitalize from 'lodash/capitalize.js';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router-dom';

import { Page } from '../../components/Page';
import { ImportPanel } from './ImportPanel';

const KINDS: ImportKind[] = ['offers', 'products', 'stores', 'postcodes'];

export function ImportPage(): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedKind = importKindSchema.catch('offers').parse(searchParams.get('kind'));

  return (
    <Page
      title="Imports"
      description="You see what will change before anything does. A file with a mistake changes nothing, and neither does importing one twice."
    >
      <Tabs
        value={selectedKind}
        onChange={(_event, kind: ImportKind) => setSearchParams({ kind })}
        sx={{ mb: 3 }}
      >
        {KINDS.map(kind => (
          <Tab key={kind} value={kind} label={capitalize(kind)} />
        ))}
      </Tabs>
      <ImportPanel key={selectedKind} kind={selectedKind} />
    </Page>
  );
}
