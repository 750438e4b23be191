import { Button } from '@mui/material';
import { emptySchema } from '@punnet/domain/api';
import { officeQuizRoutes } from '@punnet/domain/office';
import { type ReactNode, useState } from 'react';

import { useRouteMutation } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';

export function StopVoucherButton({ quizId }: { quizId: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const removeReward = useRouteMutation(
    officeQuizRoutes.removeReward,
    () => 'A pass no longer earns a voucher.',
  );

  return (
    <>
      <Button variant="outlined" onClick={() => setIsConfirming(true)}>
        Stop the voucher
      </Button>
      {isConfirming && (
        <FormDialog
          title="Stop the voucher?"
          description="A pass will still enter the draw, and vouchers already given stay valid. You can’t switch it back on."
          schema={emptySchema}
          submitLabel="Stop it"
          isPending={removeReward.isPending}
          onSubmit={() => removeReward.mutate({ params: { id: quizId } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
