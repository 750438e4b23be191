import { Alert, Box, Button, Stack } from '@mui/material';
import { STALE_VERSION } from '@punnet/domain/office';
import { useIsMutating } from '@tanstack/react-query';
import get from 'lodash/get.js';
import { type ReactNode, useState } from 'react';
import {
  CreateBase,
  DeleteWithConfirmButton,
  EditBase,
  Form,
  SaveButton,
  useEditContext,
  useGetRecordRepresentation,
  useGetResourceLabel,
  useRecordContext,
  useResourceContext,
} from 'react-admin';
import { useParams } from 'react-router-dom';
import type { z } from 'zod';

import { createResolver } from '../inputs/createResolver';
import { UPLOAD_MUTATION_KEY } from '../inputs/mediaInputs';
import { LoadState } from './LoadState';
import { Page } from './Page';

interface FormPageProps {
  /** Names the kind of record, such as `store`. */
  noun: string;
  /** The body schema of the resource's write routes. */
  schema: z.ZodType<object>;
  defaultValues?: object;
  /** Says what deleting does. Without it, the form has no Delete button. */
  deleteWarning?: string;
  /** Buttons beside the title of a saved record. */
  actions?: ReactNode;
  children: ReactNode;
}

interface RecordFormProps extends FormPageProps {
  /** Set once a save was refused because someone else had changed the record. */
  hasConflict?: boolean;
}

/** A cache entry of its own, so that no stale copy is shown and then reset while the editor types. */
const RECORD_QUERY_OPTIONS = { meta: { isForForm: true }, gcTime: 0 };

function ConflictAlert({ isUploading }: { isUploading: boolean }): ReactNode {
  return (
    <Alert
      severity="warning"
      action={
        <>
          <Button href={location.href} target="_blank">
            See their version
          </Button>
          <SaveButton
            type="button"
            variant="text"
            label="Replace it with mine"
            icon={<></>}
            disabled={isUploading}
          />
        </>
      }
      sx={{ width: '100%', mb: 1.5 }}
    >
      Not saved: someone else has made changes.
    </Alert>
  );
}

function RecordForm({
  noun,
  schema,
  defaultValues,
  deleteWarning,
  actions,
  hasConflict,
  children,
}: RecordFormProps): ReactNode {
  const resource = useResourceContext() ?? '';
  const record = useRecordContext();
  const getResourceLabel = useGetResourceLabel();
  const getRecordTitle = useGetRecordRepresentation(resource);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  // New defaults, such as the next week's dates, would reset what the editor has typed.
  const [initialValues] = useState(defaultValues);

  return (
    <Box sx={{ maxWidth: 960 }}>
      <Page
        title={record ? (getRecordTitle(record) as string) : `New ${noun}`}
        parent={{ label: getResourceLabel(resource), path: `/${resource}` }}
        actions={record && actions}
      >
        <Form
          resolver={createResolver(schema)}
          defaultValues={initialValues}
          warnWhenUnsavedChanges
          noValidate
        >
          {children}
          <Stack direction="row" sx={styles.toolbar}>
            {hasConflict && <ConflictAlert isUploading={isUploading} />}
            <SaveButton icon={<></>} disabled={isUploading || hasConflict} sx={{ minWidth: 140 }} />
            {record && deleteWarning && (
              <DeleteWithConfirmButton
                size="medium"
                confirmTitle={`Delete this ${noun}?`}
                confirmContent={deleteWarning}
                confirmColor="warning"
              />
            )}
          </Stack>
        </Form>
      </Page>
    </Box>
  );
}

function LoadedRecordForm(props: RecordFormProps): ReactNode {
  const { isPending } = useEditContext();
  return isPending ? <LoadState /> : <RecordForm {...props} />;
}

function EditForm(props: FormPageProps): ReactNode {
  const [hasConflict, setHasConflict] = useState(false);

  // The form itself shows every error's message.
  function detectConflict(error: Error): void {
    if (get(error, 'body.code') === STALE_VERSION) {
      setHasConflict(true);
    }
  }

  return (
    <EditBase
      mutationMode="pessimistic"
      queryOptions={RECORD_QUERY_OPTIONS}
      mutationOptions={{ meta: { shouldOverwrite: hasConflict }, onError: detectConflict }}
    >
      <LoadedRecordForm {...props} hasConflict={hasConflict} />
    </EditBase>
  );
}

/** The current resource's form, for both its `create` and its `edit` route. */
export function FormPage(props: FormPageProps): ReactNode {
  const { id } = useParams();
  if (!id) {
    return (
      <CreateBase redirect="list">
        <RecordForm {...props} />
      </CreateBase>
    );
  }
  return <EditForm key={id} {...props} />;
}

const styles = {
  toolbar: {
    position: 'sticky',
    bottom: 0,
    zIndex: 2,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    py: 1.5,
    borderTop: 1,
    borderColor: 'divider',
    bgcolor: 'background.default',
  },
} as const;
