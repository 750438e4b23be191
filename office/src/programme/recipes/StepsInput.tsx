import type { OfficeRecipe } from '@punnet/domain/office';
import round from 'lodash/round.js';
import type { ReactNode } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { FormRow } from '../../components/FormSection';
import { ChipsInput } from '../../inputs/ChipsInput';
import { VideoInput } from '../../inputs/mediaInputs';
import { RowsInput } from '../../inputs/RowsInput';

const SECONDS_PER_MINUTE = 60;

export const EMPTY_STEP = {
  text: '',
  ingredientKeys: [],
  timerSec: null,
  timerLabel: null,
  videoId: null,
};

function formatTimer(seconds: number | null): number | string {
  return seconds ? round(seconds / SECONDS_PER_MINUTE, 2) : '';
}

function parseTimer(minutes: number | string | null): number | null {
  return minutes ? Math.round(Number(minutes) * SECONDS_PER_MINUTE) : null;
}

function StepIngredientsInput(): ReactNode {
  const ingredients = useWatch<OfficeRecipe, 'ingredients'>({ name: 'ingredients' });
  const choices = ingredients
    .filter(({ name }) => name)
    .map(({ key, name }) => ({ id: key, name }));
  return (
    <ChipsInput
      source="ingredientKeys"
      label="Used in this step"
      choices={choices}
      helperText={
        choices.length === 0 ? 'Add the ingredients above, then pick them here.' : undefined
      }
    />
  );
}

export function StepsInput(): ReactNode {
  return (
    <RowsInput source="steps" addLabel="Add a step" newRow={EMPTY_STEP} isOrdered>
      <TextInput source="text" label="Instruction" multiline minRows={2} helperText={false} />
      <StepIngredientsInput />
      <FormRow>
        <NumberInput
          source="timerSec"
          label="Timer (minutes)"
          format={formatTimer}
          parse={parseTimer}
          helperText="Optional. 1.5 is 90 seconds."
        />
        <TextInput source="timerLabel" label="Timer name" helperText="Such as “Rice”." />
      </FormRow>
      <VideoInput source="videoId" label="Video" />
    </RowsInput>
  );
}
