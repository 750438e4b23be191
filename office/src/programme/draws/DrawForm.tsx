import { type DrawInput, drawInputSchema } from '@punnet/domain/draws';
import type { OfficeDraw, StaffSession } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { NumberInput, RadioButtonGroupInput, TextInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { Navigate } from 'react-router-dom';
import { z } from 'zod';

import { useSession } from '../../api/session';
import { FormPage } from '../../components/FormPage';
import { FormRow, FormSection } from '../../components/FormSection';
import { ChainDateTimeInput } from '../../inputs/ChainDateTimeInput';
import { createChoices } from '../../inputs/choices';
import { PictureInput } from '../../inputs/mediaInputs';
import { ContestSection } from './ContestSection';
import { getNextWeekPeriod } from './drawPeriod';
import { DRAW_KIND_LABELS } from './labels';

// The form keeps the values of the other kind's inputs while they are hidden.
const formSchema = z.preprocess(
  (draw: DrawInput) =>
    draw.kind === 'weekly' ? { ...draw, contest: null } : { ...draw, imageKey: null },
  drawInputSchema,
);

function getDefaultValues(session: StaffSession): Partial<DrawInput> {
  return {
    kind: 'weekly',
    imageKey: null,
    ...getNextWeekPeriod(session),
    winnerCount: 1,
    minimumAge: 18,
    promoter: session.chain.companyName,
  };
}

function DrawSections(): ReactNode {
  const draw = useRecordContext<OfficeDraw>();
  const kind = useWatch<DrawInput, 'kind'>({ name: 'kind' });

  if (draw && draw.status !== 'upcoming') {
    return <Navigate to={`/draws/${draw.id}/show`} replace />;
  }
  return (
    <>
      <FormSection title="What to win">
        <RadioButtonGroupInput
          source="kind"
          choices={createChoices(DRAW_KIND_LABELS)}
          helperText={false}
          sx={{ mb: 1.5 }}
        />
        <TextInput source="prize" />
        <TextInput source="description" multiline minRows={2} helperText="Optional." />
        {kind === 'weekly' && <PictureInput source="imageKey" label="Picture" />}
      </FormSection>
      {kind === 'basket' && <ContestSection />}
      <FormSection
        title="Dates"
        hint="Check everything first: once the draw opens, nothing here can change."
      >
        <FormRow>
          <ChainDateTimeInput source="opensAt" label="Opens" />
          <ChainDateTimeInput source="closesAt" label="Closes" />
        </FormRow>
      </FormSection>
      <FormSection title="Rules" hint="The app writes the draw’s rules from these.">
        <FormRow>
          <NumberInput source="winnerCount" label="Winners" />
          <NumberInput source="minimumAge" />
        </FormRow>
        <TextInput source="promoter" helperText="The company that is legally responsible." />
      </FormSection>
    </>
  );
}

export function DrawForm(): ReactNode {
  return (
    <FormPage noun="draw" schema={formSchema} defaultValues={getDefaultValues(useSession())}>
      <DrawSections />
    </FormPage>
  );
}
