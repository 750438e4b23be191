import { staffInputSchema } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { RadioButtonGroupInput, TextInput } from 'react-admin';
import { useParams } from 'react-router-dom';

import { FormPage } from '../../components/FormPage';
import { FormSection } from '../../components/FormSection';

const ROLE_CHOICES = [
  { id: 'editor', name: 'Editor: publishes everything that the app shows' },
  { id: 'admin', name: 'Admin: also manages members, staff and till keys' },
];

export function StaffForm(): ReactNode {
  const { id } = useParams();
  return (
    <FormPage
      noun="staff account"
      schema={staffInputSchema}
      defaultValues={{ role: 'editor' }}
      deleteWarning="They are signed out at once. Their changes stay in the log."
    >
      <FormSection title="Access" hint="No invitation is sent, so give them a link to this site.">
        <TextInput source="email" label="E-mail address" type="email" readOnly={Boolean(id)} />
        <RadioButtonGroupInput source="role" choices={ROLE_CHOICES} row={false} />
      </FormSection>
    </FormPage>
  );
}
