import ContentCopyOutlined from '@mui/icons-material/ContentCopyOutlined';
import { Button } from '@mui/material';
import { emptySchema, type RouteResponse } from '@punnet/domain/api';
import { addDays } from '@punnet/domain/calendar';
import { formatCount, officeOfferRoutes } from '@punnet/domain/office';
import { type ReactNode, useState } from 'react';

import { useRouteMutation } from '../../api/hooks';
import { AddButton } from '../../components/AddButton';
import { formatDateRange } from '../../components/formatDateRange';
import { FormDialog } from '../../components/FormDialog';
import { ImportButton } from '../imports/ImportButton';
import { useSelectedWeek } from './useSelectedWeek';

function describeCopy({
  copiedCount,
  skippedCount,
}: RouteResponse<typeof officeOfferRoutes.copyPreviousWeek>): string {
  const copied = `Copied ${formatCount(copiedCount, 'offer')}`;
  return skippedCount > 0
    ? `${copied}. Skipped ${skippedCount} already on offer or archived.`
    : copied;
}

export function OfferActions(): ReactNode {
  const week = useSelectedWeek();
  const [isConfirming, setIsConfirming] = useState(false);
  const copy = useRouteMutation(officeOfferRoutes.copyPreviousWeek, describeCopy);
  const previousWeekDates = formatDateRange(addDays(week, -7), addDays(week, -1));

  return (
    <>
      <Button
        variant="outlined"
        startIcon={<ContentCopyOutlined />}
        onClick={() => setIsConfirming(true)}
      >
        Copy last week
      </Button>
      <ImportButton kind="offers" />
      <AddButton label="New offer" search={`week=${week}`} />
      {isConfirming && (
        <FormDialog
          title="Copy last week’s offers?"
          description={`Every store’s offers that started from ${previousWeekDates} will run again seven days later, at the same prices. Offers that are already there stay as they are.`}
          schema={emptySchema}
          submitLabel="Copy offers"
          isPending={copy.isPending}
          onSubmit={() =>
            copy.mutate({ body: { week } }, { onSuccess: () => setIsConfirming(false) })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
