import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Link } from '@mui/material';
import { formatInstant } from '@punnet/domain/format';
import { officeMemberRoutes } from '@punnet/domain/office';
import { formatLineQuantity, type ReceiptSummary } from '@punnet/domain/receipts';
import { type ReactNode, useState } from 'react';

import { useRouteQuery } from '../../api/hooks';
import { useSession } from '../../api/session';
import { Facts } from '../../components/Facts';
import { LoadState } from '../../components/LoadState';
import { PlainTable } from '../../components/PlainTable';
import { Money } from '../../components/values';

interface ReceiptProps {
  memberId: string;
  receipt: ReceiptSummary;
}

function ReceiptDetail({ memberId, receipt }: ReceiptProps): ReactNode {
  const { currency } = useSession().chain;
  const { data, error } = useRouteQuery(officeMemberRoutes.getReceipt, {
    params: { id: memberId, receiptId: receipt.id },
  });
  if (!data) {
    return <LoadState error={error} />;
  }
  return (
    <>
      <Facts
        facts={{
          Store: data.storeName,
          Total: <Money cents={data.totalCents} />,
          'Till reference': data.reference,
        }}
      />
      <PlainTable
        label="Lines"
        rows={data.lines}
        columns={[
          { label: 'Item', render: line => line.label || line.product?.name },
          { label: 'Quantity', render: line => formatLineQuantity(line, currency) },
          {
            label: 'Saved',
            align: 'right',
            render: ({ savedCents }) => savedCents !== 0 && <Money cents={savedCents} />,
          },
          { label: 'Paid', align: 'right', render: line => <Money cents={line.amountCents} /> },
        ]}
      />
    </>
  );
}

/** Shows a receipt's date in its store's time zone, and opens its lines. */
export function ReceiptButton({ memberId, receipt }: ReceiptProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const date = formatInstant(receipt.purchasedAt, 'dayMonthYearTime', receipt.timeZone);
  return (
    <>
      <Link component="button" variant="body2" onClick={() => setIsOpen(true)}>
        {date}
      </Link>
      <Dialog open={isOpen} onClose={() => setIsOpen(false)} fullWidth maxWidth="sm">
        <DialogTitle>Receipt of {date}</DialogTitle>
        <DialogContent>
          <ReceiptDetail memberId={memberId} receipt={receipt} />
        </DialogContent>
        <DialogActions>
          <Button onClick={() => setIsOpen(false)}>Close</Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
