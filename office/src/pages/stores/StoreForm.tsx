import { moment } from '@punnet/domain/calendar';
import { officeStoreRoutes } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { AutocompleteInput, BooleanInput, DateInput, NumberInput, TextInput } from 'react-admin';

import { useSession } from '../../api/session';
import { FormPage } from '../../components/FormPage';
import { FormRow, FormSection } from '../../components/FormSection';
import { LinesInput } from '../../inputs/LinesInput';
import { RowsInput } from '../../inputs/RowsInput';
import { SpecialHoursInput, WeeklyHoursInput } from './hoursInputs';

const TIME_ZONE_CHOICES = moment.tz.names().map(name => ({ id: name, name }));

export function StoreForm(): ReactNode {
  const { timeZone } = useSession().chain;
  return (
    <FormPage
      noun="store"
      schema={officeStoreRoutes.create.body}
      defaultValues={{ timeZone, addressLines: [], hours: [], exceptions: [], notices: [] }}
      deleteWarning="It leaves the app and its till keys stop working. A store that has made sales can’t be deleted."
    >
      <FormSection title="Store">
        <FormRow>
          <TextInput source="name" />
          <TextInput source="code" helperText="Names the store in spreadsheets, such as LYO1." />
        </FormRow>
        <LinesInput
          source="notices"
          label="Notices"
          helperText="Optional. One per line, shown on the store’s page."
        />
      </FormSection>
      <FormSection
        title="Location"
        hint="Right-click the store in an online map to read its latitude and longitude."
      >
        <LinesInput source="addressLines" label="Address" />
        <FormRow>
          <TextInput source="postcode" />
          <TextInput source="city" label="Town" />
        </FormRow>
        <FormRow>
          <NumberInput source="lat" label="Latitude" />
          <NumberInput source="lng" label="Longitude" />
          <AutocompleteInput
            source="timeZone"
            choices={TIME_ZONE_CHOICES}
            translateChoice={false}
          />
        </FormRow>
      </FormSection>
      <FormSection title="Opening hours" hint="Add a second opening for a day with a lunch break.">
        <WeeklyHoursInput source="hours" />
      </FormSection>
      <FormSection
        title="Special days"
        hint="Holidays and other dates that replace the usual hours."
      >
        <RowsInput source="exceptions" addLabel="Add a special day" newRow={{ ranges: [] }}>
          <FormRow>
            <DateInput source="date" label="Date" />
            <TextInput source="label" label="Occasion" />
          </FormRow>
          <SpecialHoursInput source="ranges" />
        </RowsInput>
      </FormSection>
      <FormSection title="Closed for good?">
        <BooleanInput
          source="isArchived"
          label="Archived"
          helperText="It leaves the app, and stops being anyone’s favourite. Members’ receipts keep it."
        />
      </FormSection>
    </FormPage>
  );
}
