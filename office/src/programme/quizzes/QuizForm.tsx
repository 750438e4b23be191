import {
  CHOICE_COUNT,
  DEFAULT_PASS_SCORE,
  QUESTION_COUNT,
  type QuizInput,
  quizInputSchema,
} from '@punnet/domain/quiz';
import isNil from 'lodash/isNil.js';
import times from 'lodash/times.js';
import type { ReactNode } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { z } from 'zod';

import { FormPage } from '../../components/FormPage';
import { FormRow, FormSection } from '../../components/FormSection';
import { MoneyInput } from '../../inputs/MoneyInput';
import { DrawPicker } from './DrawPicker';
import { QuestionSection } from './QuestionSection';

const DEFAULT_VALUES = {
  passScore: DEFAULT_PASS_SCORE,
  reward: { valueCents: null, validityDays: 14 },
  questions: times(QUESTION_COUNT, () => ({ choices: times(CHOICE_COUNT, () => '') })),
};

const formSchema = z.preprocess(
  (quiz: QuizInput) => (isNil(quiz.reward?.valueCents) ? { ...quiz, reward: null } : quiz),
  quizInputSchema,
);

export function QuizForm(): ReactNode {
  return (
    <FormPage
      noun="quiz"
      schema={formSchema}
      defaultValues={DEFAULT_VALUES}
      deleteWarning="It leaves the app, and its draw stays."
    >
      <FormSection title="Quiz" hint="You can change it until the first member plays.">
        <TextInput source="title" />
        <DrawPicker />
        <FormRow>
          <NumberInput
            source="passScore"
            label="Pass mark"
            helperText={`Right answers out of ${QUESTION_COUNT}.`}
          />
          <MoneyInput
            source="reward.valueCents"
            label="Voucher for a pass"
            helperText="Optional."
          />
          <NumberInput source="reward.validityDays" label="Valid for (days)" />
        </FormRow>
      </FormSection>
      {times(QUESTION_COUNT, index => (
        <QuestionSection key={index} index={index} />
      ))}
    </FormPage>
  );
}
