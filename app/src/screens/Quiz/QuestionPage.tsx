import { sizes, spacing } from '@punnet/brand/tokens';
import {
  type ClosedQuestion,
  isQuestionOpen,
  type OpenQuestion,
  type Quiz,
  type QuizAttempt,
} from '@punnet/domain/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { ScrollBody } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getErrorMessage, isRetryable } from '../../libs/apiError';
import { useAnswerQuestion } from './attemptMutations';
import { AttemptProgress } from './AttemptProgress';
import { ClosedChoices, OpenChoices } from './Choices';
import { FeedbackCard, QuestionCard } from './QuestionCards';
import { QuestionTimer, TIMER_SIZE } from './QuestionTimer';

interface QuestionPageProps {
  quiz: Quiz;
  attempt: QuizAttempt;
  question: OpenQuestion | ClosedQuestion;
}

export function QuestionPage({ quiz, attempt, question }: QuestionPageProps): ReactNode {
  const { t } = useTranslation();
  const {
    mutate: sendAnswer,
    variables: answer,
    error,
  } = useAnswerQuestion(quiz.id, isQuestionOpen(question));
  const isRefused = error !== null && !isRetryable(error);
  const pendingAnswer = isRefused ? undefined : answer;

  function submitChoice(choiceIndex: number | null): void {
    if (!pendingAnswer) {
      sendAnswer({ questionIndex: question.index, choiceIndex });
    }
  }

  return (
    <>
      <Row gap="gutter" style={styles.header}>
        <AttemptProgress
          attempt={attempt}
          questionIndex={question.index}
          passScore={quiz.passScore}
        />
        <View style={styles.timerSlot}>
          {isQuestionOpen(question) && (
            <QuestionTimer deadline={question.deadline} onExpire={() => submitChoice(null)} />
          )}
        </View>
      </Row>
      {isQuestionOpen(question) ? (
        <ScrollBody key="open">
          <QuestionCard question={question} />
          {isRefused && <FieldError message={getErrorMessage(error, t)} />}
          <OpenChoices question={question} pendingAnswer={pendingAnswer} onSelect={submitChoice} />
          <Column style={styles.hint}>
            <Text variant="small" color="muted" align="center">
              {pendingAnswer ? t('quiz.play.sending') : t('quiz.play.hint')}
            </Text>
          </Column>
        </ScrollBody>
      ) : (
        <ScrollBody key="closed">
          <FeedbackCard question={question} />
          <ClosedChoices question={question} />
        </ScrollBody>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  timerSlot: { minWidth: TIMER_SIZE, minHeight: TIMER_SIZE },
  // About the height of the footer that replaces it, so that the choices stay in place.
  hint: { minHeight: sizes.button + spacing.sm, justifyContent: 'center' },
});
