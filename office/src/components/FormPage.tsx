import { Box, Stack } from '@mui/material';
import type { ReactNode } from 'react';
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

function RecordForm({
  noun,
  schema,
  defaultValues,
  deleteWarning,
  actions,
  children,
}: FormPageProps): ReactNode {
  const resource = useResourceContext() ?? '';
  const record = useRecordContext();
  const getResourceLabel = useGetResourceLabel();
  const getRecordTitle = useGetRecordRepresentation(resource);

  return (
    <Box sx={{ maxWidth: 960 }}>
      <Page
        title={record ? (getRecordTitle(record) as string) : `New ${noun}`}
        parent={{ label: getResourceLabel(resource), path: `/${resource}` }}
        actions={record && actions}
      >
        <Form
          resolver={createResolver(schema)}
          defaultValues={defaultValues}
          warnWhenUnsavedChanges
          noValidate
        >
          {children}
          <Stack direction="row" sx={styles.toolbar}>
            <SaveButton icon={<></>} sx={{ minWidth: 140 }} />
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

function LoadedRecordForm(props: FormPageProps): ReactNode {
  const { isPending } = useEditContext();
  return isPending ? <LoadState /> : <RecordForm {...props} />;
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
  return (
    <EditBase mutationMode="pessimistic">
      <LoadedRecordForm {...props} />
    </EditBase>
  );
}

const styles = {
  toolbar: {
    position: 'sticky',
    bottom: 0,
    zIndex: 2,
    justifyContent: 'space-between',
    py: 1.5,
    borderTop: 1,
    borderColor: 'divider',
    bgcolor: 'background.default',
  },
} as const;
