import LockOutlined from '@mui/icons-material/LockOutlined';
import { Alert } from '@mui/material';
import type { OfficeQuiz } from '@punnet/domain/office';
import {
  DEFAULT_PASS_SCORE,
  QUESTION_COUNT,
  type QuizInput,
  quizInputSchema,
} from '@punnet/domain/quiz';
import isNil from 'lodash/isNil.js';
import times from 'lodash/times.js';
import type { ReactNode } from 'react';
import { NumberInput, TextInput, useRecordContext } from 'react-admin';
import { z } from 'zod';

import { FormPage } from '../../components/FormPage';
import { FormRow, FormSection } from '../../components/FormSection';
import { MoneyInput } from '../../inputs/MoneyInput';
import { DrawPicker } from './DrawPicker';
import { QuestionSection } from './QuestionSection';

const DEFAULT_VALUES = {
  passScore: DEFAULT_PASS_SCORE,
  reward: { valueCents: null, validityDays: 14 },
};

const formSchema = z.preprocess(
  (quiz: QuizInput) => (isNil(quiz.reward?.valueCents) ? { ...quiz, reward: null } : quiz),
  quizInputSchema,
);

function QuizSections(): ReactNode {
  const readOnly = useRecordContext<OfficeQuiz>()?.hasAttempts ?? false;
  return (
    <>
      {readOnly && (
        <Alert severity="info" icon={<LockOutlined color="secondary" />} sx={{ mb: 2 }}>
          Members have played this quiz, so it can’t change.
        </Alert>
      )}
      <FormSection title="Quiz" hint="You can change it until the first member plays.">
        <TextInput source="title" readOnly={readOnly} />
        <DrawPicker readOnly={readOnly} />
        <FormRow>
          <NumberInput
            source="passScore"
            label="Pass mark"
            helperText={`Right answers out of ${QUESTION_COUNT}.`}
            readOnly={readOnly}
          />
          <MoneyInput
            source="reward.valueCents"
            label="Voucher for a pass"
            helperText="Optional."
            readOnly={readOnly}
          />
          <NumberInput source="reward.validityDays" label="Valid for (days)" readOnly={readOnly} />
        </FormRow>
      </FormSection>
      {times(QUESTION_COUNT, index => (
        <QuestionSection key={index} index={index} readOnly={readOnly} />
      ))}
    </>
  );
}

export function QuizForm(): ReactNode {
  return (
    <FormPage
      noun="quiz"
      schema={formSchema}
      defaultValues={DEFAULT_VALUES}
      deleteWarning="Its draw stays. A quiz that members have played can’t be deleted."
    >
      <QuizSections />
    </FormPage>
  );
}
