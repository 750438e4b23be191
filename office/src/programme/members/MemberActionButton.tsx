import { Button } from '@mui/material';
import type { MemberActionRoute } from '@punnet/domain/office';
import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-admin';
import { v4 as createUuid } from 'uuid';

import { useRouteMutation } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';

const REPEAT_MESSAGE = 'Your first try went through, so nothing more was changed.';

interface MemberActionButtonProps {
  memberId: string;
  route: MemberActionRoute;
  label: string;
  description: string;
  successMessage: string;
  reasonHint?: string;
  defaultValues?: object;
  /** The inputs above the reason. */
  children?: ReactNode;
}

/** Each opening of the dialog has one idempotency key, so submitting it again acts only once. */
export function MemberActionButton({
  memberId,
  route,
  label,
  description,
  successMessage,
  reasonHint = 'Kept under Staff changes. The member can read it in their data download.',
  defaultValues,
  children,
}: MemberActionButtonProps): ReactNode {
  const [idempotencyKey, setIdempotencyKey] = useState<string | null>(null);
  const action = useRouteMutation(route, ({ isRepeat }) =>
    isRepeat ? REPEAT_MESSAGE : successMessage,
  );

  function closeDialog(): void {
    setIdempotencyKey(null);
  }

  return (
    <>
      <Button variant="outlined" onClick={() => setIdempotencyKey(createUuid())}>
        {label}
      </Button>
      {idempotencyKey && (
        <FormDialog
          title={label}
          description={description}
          schema={route.body}
          defaultValues={{ ...defaultValues, idempotencyKey }}
          submitLabel={label}
          isPending={action.isPending}
          onSubmit={body =>
            action.mutate({ params: { id: memberId }, body }, { onSuccess: closeDialog })
          }
          onClose={closeDialog}
        >
          {children}
          <TextInput source="reason" label="Reason" helperText={reasonHint} />
        </FormDialog>
      )}
    </>
  );
}
