import { Alert, Button, Stack, Typography } from '@mui/material';
import { formatNumber } from '@punnet/domain/format';
import type { ImportKind } from '@punnet/domain/imports';
import {
  formatCount,
  getImportLimitBytes,
  type ImportReport,
  officeImportRoutes,
} from '@punnet/domain/office';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { callRoute, readFileBody } from '../../api/client';
import { FileChooser } from './FileChooser';
import { ImportErrorTable } from './ImportErrorTable';
import { ImportRowTable } from './ImportRowTable';

function describeCounts({ newCount, changedCount, unchangedCount }: ImportReport): string {
  return `${formatNumber(newCount)} new, ${formatNumber(changedCount)} changed, ${formatNumber(unchangedCount)} unchanged.`;
}

interface OutcomeProps {
  report: ImportReport;
  isImporting: boolean;
  isImported: boolean;
  onImport: () => void;
}

function Outcome({ report, isImporting, isImported, onImport }: OutcomeProps): ReactNode {
  const rowCount = report.newCount + report.changedCount;
  if (report.errorCount > 0) {
    return <ImportErrorTable report={report} />;
  }
  if (isImported) {
    return <Alert severity="success">Imported: {describeCounts(report)}</Alert>;
  }
  if (rowCount === 0) {
    return <Alert severity="info">This file changes nothing: {describeCounts(report)}</Alert>;
  }
  return (
    <>
      <Alert
        severity="info"
        action={
          <Button variant="contained" loading={isImporting} onClick={onImport}>
            Import {formatCount(rowCount, 'row')}
          </Button>
        }
      >
        Ready to import: {describeCounts(report)}
      </Alert>
      <ImportRowTable rows={report.rows} totalRowCount={rowCount} />
    </>
  );
}

export function ImportPanel({ kind }: { kind: ImportKind }): ReactNode {
  const params = { kind };
  const apply = useMutation({
    mutationFn: (body: Uint8Array) => callRoute(officeImportRoutes.apply, { params, body }),
  });
  const preview = useMutation({
    // The bytes are kept, so that what is imported is what was previewed.
    async mutationFn(file: File) {
      const body = await readFileBody(file, { bodyLimitBytes: getImportLimitBytes(kind) });
      return { body, report: await callRoute(officeImportRoutes.preview, { params, body }) };
    },
    onMutate: apply.reset,
  });
  const error = preview.error ?? apply.error;
  const ignoredColumns = preview.data?.report.ignoredColumns.join(', ');

  return (
    <Stack sx={{ gap: 2 }}>
      <FileChooser kind={kind} isPending={preview.isPending} onFile={preview.mutate} />
      {preview.variables && <Typography variant="h2">{preview.variables.name}</Typography>}
      {error && <Alert severity="error">{error.message}</Alert>}
      {ignoredColumns && (
        <Alert severity="warning">These columns are ignored: {ignoredColumns}.</Alert>
      )}
      {preview.data && (
        <Outcome
          report={apply.data ?? preview.data.report}
          isImporting={apply.isPending}
          isImported={apply.isSuccess}
          onImport={() => apply.mutate(preview.data.body)}
        />
      )}
    </Stack>
  );
}
