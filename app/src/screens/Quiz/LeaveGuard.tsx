import type { QuizAttempt } from '@punnet/domain/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationGuard } from '../../components/NavigationGuard';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFinishAttempt } from './attemptMutations';

/** Asks before an unfinished attempt is left, by any button or gesture. */
export function LeaveGuard({ attempt }: { attempt: QuizAttempt }): ReactNode {
  const { t } = useTranslation();
  const { mutate: finishAttempt } = useFinishAttempt(attempt.quizId);

  return (
    <NavigationGuard
      isActive={attempt.finishedAt === null}
      title={t('quiz.leave.title')}
      leaveLabel={t('quiz.leave.confirm')}
      stayLabel={t('quiz.leave.stay')}
      // Not awaited: if the app closes first, the server's idle timeout finishes the attempt.
      onLeave={() => finishAttempt()}
    >
      <Text color="muted">{t('quiz.leave.message')}</Text>
      {attempt.openQuestion && (
        <Notice icon="timer-outline" message={t('quiz.leave.timerRunning')} />
      )}
    </NavigationGuard>
  );
}
