import type { QuizAttempt } from '@punnet/domain/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Footer } from '../../components/Screen';
import { getErrorMessage } from '../../libs/apiError';
import { useIsOnline } from '../../libs/network';
import { useOpenQuestion } from './attemptMutations';

interface NextFooterProps {
  attempt: QuizAttempt;
  onShowResult: () => void;
}

/** Errors show inline, because a toast could outlive this footer and cover a timed choice. */
export function NextFooter({ attempt, onShowResult }: NextFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: openQuestion, isPending, error } = useOpenQuestion(attempt.quizId);

  if (attempt.finishedAt) {
    return (
      <Footer>
        <Button variant="brand" label={t('quiz.play.showResult')} onPress={onShowResult} />
      </Footer>
    );
  }
  return (
    <Footer>
      {error && <FieldError message={getErrorMessage(error, t)} />}
      <Button
        label={t('quiz.play.next')}
        isDisabled={!isOnline}
        isBusy={isPending}
        onPress={() => openQuestion({ questionIndex: attempt.closedQuestions.length })}
      />
    </Footer>
  );
}
