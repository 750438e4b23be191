import type { QuizAttempt } from '@punnet/domain/quiz';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFinishAttempt } from './attemptMutations';

/** Asks before an unfinished attempt is left, by any button or gesture. */
export function LeaveGuard({ attempt }: { attempt: QuizAttempt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: finishAttempt } = useFinishAttempt(attempt.quizId);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(attempt.finishedAt === null, ({ data }) => setBlockedAction(data.action));

  function closeSheet(): void {
    setBlockedAction(undefined);
  }

  function leaveQuiz(action: NavigationAction): void {
    // Not awaited: if the request is lost, the server's idle timeout finishes the attempt.
    finishAttempt();
    closeSheet();
    navigation.dispatch(action);
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <BottomSheet title={t('quiz.leave.title')} onClose={closeSheet}>
      <Text color="muted">{t('quiz.leave.message')}</Text>
      {attempt.openQuestion && (
        <Notice icon="timer-outline" message={t('quiz.leave.timerRunning')} />
      )}
      <Button label={t('quiz.leave.stay')} onPress={closeSheet} />
      <Button
        variant="destructive"
        label={t('quiz.leave.confirm')}
        onPress={() => leaveQuiz(blockedAction)}
      />
    </BottomSheet>
  );
}
