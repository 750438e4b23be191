import type { Quiz, QuizAttempt } from '@punnet/domain/quiz';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { useKeepAwake } from '../../services/useKeepAwake';
import { LeaveGuard } from './LeaveGuard';
import { NextFooter } from './NextFooter';
import { QuestionPage } from './QuestionPage';

interface QuizPlayProps {
  quiz: Quiz;
  attempt: QuizAttempt;
  onShowResult: () => void;
}

/** Losing the foreground is not leaving: a call or Control Centre costs at most the open question. */
export function QuizPlay({ quiz, attempt, onShowResult }: QuizPlayProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const question = attempt.openQuestion ?? attempt.closedQuestions.at(-1);
  useKeepAwake();

  const closeButton = (
    <IconButton label={t('common.close')} icon="close" onPress={() => navigation.goBack()} />
  );
  return (
    <Screen
      toolbar={<Toolbar title={quiz.title} leading={closeButton} />}
      offlineMessage={t('quiz.play.offline')}
    >
      {question && (
        <QuestionPage key={question.index} quiz={quiz} attempt={attempt} question={question} />
      )}
      {!attempt.openQuestion && <NextFooter attempt={attempt} onShowResult={onShowResult} />}
      <LeaveGuard attempt={attempt} />
    </Screen>
  );
}
