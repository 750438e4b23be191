import { type ColorName, radii } from '@punnet/brand/tokens';
import { getVerdict, QUESTION_COUNT, type QuizAttempt } from '@punnet/domain/quiz';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../libs/theme';
import { verdictStyles } from './verdicts';

function getSegmentColor({ closedQuestions, openQuestion }: QuizAttempt, index: number): ColorName {
  const closedQuestion = closedQuestions[index];
  if (closedQuestion) {
    return verdictStyles[getVerdict(closedQuestion)].color;
  }
  return index === openQuestion?.index ? 'brand' : 'hairline';
}

interface AttemptProgressProps {
  attempt: QuizAttempt;
  questionIndex: number;
  passScore: number;
}

export function AttemptProgress({
  attempt,
  questionIndex,
  passScore,
}: AttemptProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { score } = attempt;
  const hasPassed = score >= passScore;

  return (
    <Column accessible fill gap="sm">
      <Row spread wrap>
        <Text variant="capitals" color="brandText">
          {t('quiz.play.progress', { number: questionIndex + 1, questionCount: QUESTION_COUNT })}
        </Text>
        <Text variant="smallStrong" color={hasPassed ? 'good' : 'muted'}>
          {hasPassed
            ? t('quiz.play.passedScore', { score })
            : t('quiz.play.score', { score, passScore })}
        </Text>
      </Row>
      <Row gap="xs">
        {times(QUESTION_COUNT, index => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: colors[getSegmentColor(attempt, index)] }]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
