import { FormHelperText, Radio, RadioGroup, Stack } from '@mui/material';
import { CHOICE_COUNT } from '@punnet/domain/quiz';
import times from 'lodash/times.js';
import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { useFormContext, useFormState } from 'react-hook-form';

import { FormSection } from '../../components/FormSection';
import { ProductPicker } from '../../inputs/ProductPicker';
import { useField } from '../../inputs/useField';

function ChoicesInput({ source }: { source: string }): ReactNode {
  const correctIndex = useField<number>(`${source}.correctIndex`);
  const choicesState = useFormContext().getFieldState(`${source}.choices`, useFormState());
  const errorMessage = correctIndex.errorMessage ?? choicesState.error?.message;

  return (
    <>
      <RadioGroup
        aria-label="Right answer"
        value={correctIndex.value}
        onChange={(_event, value) => correctIndex.setValue(Number(value))}
        sx={styles.choices}
      >
        {times(CHOICE_COUNT, index => (
          <Stack key={index} direction="row" sx={{ alignItems: 'flex-start' }}>
            <Radio
              value={index}
              color="success"
              slotProps={{
                input: { 'aria-label': `Answer ${index + 1} is right`, ref: correctIndex.inputRef },
              }}
              sx={{ mt: 0.9 }}
            />
            <TextInput
              source={`${source}.choices.${index}`}
              label={`Choice ${index + 1}`}
              helperText={false}
            />
          </Stack>
        ))}
      </RadioGroup>
      <FormHelperText error={Boolean(errorMessage)} sx={{ mx: 1.75, mb: 1 }}>
        {errorMessage ?? 'Mark the right one.'}
      </FormHelperText>
    </>
  );
}

export function QuestionSection({ index }: { index: number }): ReactNode {
  const source = `questions.${index}`;
  return (
    <FormSection title={`Question ${index + 1}`}>
      <TextInput source={`${source}.text`} label="Question" helperText={false} />
      <ChoicesInput source={source} />
      <TextInput
        source={`${source}.explanation`}
        label="Explanation"
        helperText="Shown with the right answer."
        multiline
      />
      <ProductPicker
        source={`${source}.productId`}
        label="Product"
        helperText="What the question is about."
      />
    </FormSection>
  );
}

const styles = {
  choices: { display: 'grid', gridTemplateColumns: { sm: '1fr 1fr' }, columnGap: 1 },
} as const;
