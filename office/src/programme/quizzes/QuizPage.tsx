import Check from '@mui/icons-material/Check';
import LockOutlined from '@mui/icons-material/LockOutlined';
import { Alert, Chip, Link, Stack, Typography } from '@mui/material';
import { type OfficeQuiz, officeQuizRoutes } from '@punnet/domain/office';
import { QUESTION_COUNT, type QuestionInput } from '@punnet/domain/quiz';
import type { ReactNode } from 'react';
import { useGetRecordId } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';

import { useRouteQuery } from '../../api/hooks';
import { Facts } from '../../components/Facts';
import { FormSection } from '../../components/FormSection';
import { LoadState } from '../../components/LoadState';
import { Page } from '../../components/Page';
import { DateTime, Money } from '../../components/values';
import { QuizForm } from './QuizForm';
import { StopVoucherButton } from './StopVoucherButton';

function QuestionSummary({ text, choices, correctIndex, explanation }: QuestionInput): ReactNode {
  return (
    <Stack sx={{ gap: 1, py: 1 }}>
      <Typography variant="h3">{text}</Typography>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 0.75 }}>
        {choices.map((choice, index) =>
          index === correctIndex ? (
            <Chip
              key={choice}
              label={choice}
              icon={<Check fontSize="small" color="success" titleAccess="Right answer" />}
              sx={{ bgcolor: 'tokens.produce' }}
            />
          ) : (
            <Chip key={choice} label={choice} sx={{ bgcolor: 'tokens.panel', fontWeight: 400 }} />
          ),
        )}
      </Stack>
      <Typography variant="body2" color="textSecondary">
        {explanation}
      </Typography>
    </Stack>
  );
}

function PlayedQuiz({ quiz }: { quiz: OfficeQuiz }): ReactNode {
  return (
    <Page
      title={quiz.title}
      parent={{ label: 'Quizzes', path: '/quizzes' }}
      actions={quiz.reward && <StopVoucherButton quizId={quiz.id} />}
    >
      <Stack sx={{ gap: 2, mb: 3 }}>
        <Alert severity="info" icon={<LockOutlined color="secondary" />}>
          Members have played this quiz, so it can’t be edited.
        </Alert>
        <Facts
          facts={{
            'Weekly draw': (
              <Link component={RouterLink} to={`/draws/${quiz.drawId}/show`}>
                {quiz.prize}
              </Link>
            ),
            Closes: <DateTime instant={quiz.closesAt} />,
            'Pass mark': `${quiz.passScore} out of ${QUESTION_COUNT}`,
            'Voucher for a pass': quiz.reward && <Money cents={quiz.reward.valueCents} />,
          }}
        />
      </Stack>
      {quiz.questions.map((question, index) => (
        <FormSection key={index} title={`Question ${index + 1}`}>
          <QuestionSummary {...question} />
        </FormSection>
      ))}
    </Page>
  );
}

/** A saved quiz: its form until the first attempt, and read-only afterwards. */
export function QuizPage(): ReactNode {
  const params = { id: String(useGetRecordId()) };
  const { data: quiz, error } = useRouteQuery(officeQuizRoutes.get, { params });
  if (!quiz) {
    return <LoadState error={error} />;
  }
  return quiz.hasAttempts ? <PlayedQuiz quiz={quiz} /> : <QuizForm />;
}
