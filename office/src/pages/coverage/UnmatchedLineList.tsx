import { Button } from '@mui/material';
import receiptUrl from '@punnet/brand/drawings/receipt.svg';
import { formatNumber } from '@punnet/domain/format';
import { COVERAGE_RECEIPT_COUNT, type UnmatchedLine } from '@punnet/domain/office';
import { type ReactNode, useState } from 'react';
import { DataTable } from 'react-admin';

import { ListPage } from '../../components/ListPage';
import { LinkLineDialog } from './LinkLineDialog';

const Column = DataTable.Col<UnmatchedLine>;

export function UnmatchedLineList(): ReactNode {
  const [selectedLine, setSelectedLine] = useState<UnmatchedLine>();
  return (
    <>
      <ListPage
        title="Tips coverage"
        description={`These lines of the latest ${formatNumber(COVERAGE_RECEIPT_COUNT)} receipts match no product, so members see no tips for them. Linking one also fixes past receipts.`}
        sort={{ field: 'lineCount', order: 'DESC' }}
        searchLabel="Search lines"
        empty={{
          drawingUrl: receiptUrl,
          title: 'Nothing to link',
          message: 'When a till sells something that matches no product, it will show here.',
        }}
      >
        <DataTable rowClick={false} hover={false}>
          <Column source="label" label="Label on the receipt" sx={{ fontWeight: 600 }} />
          <Column source="code" label="Till code" />
          <Column
            source="lineCount"
            label="Times sold"
            align="right"
            render={line => formatNumber(line.lineCount)}
          />
          <Column
            align="right"
            render={line => (
              <Button size="small" onClick={() => setSelectedLine(line)}>
                Link to a product
              </Button>
            )}
          />
        </DataTable>
      </ListPage>
      {selectedLine && (
        <LinkLineDialog line={selectedLine} onClose={() => setSelectedLine(undefined)} />
      )}
    </>
  );
}
