import ConfettiDrawing from '@punnet/brand/drawings/confetti.svg';
import TrophyDrawing from '@punnet/brand/drawings/trophy.svg';
import { spacing } from '@punnet/brand/tokens';
import { QUESTION_COUNT } from '@punnet/domain/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Drawing } from '../../components/Drawing';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ProgressRing } from './ProgressRing';
import { ScaleIn } from './ScaleIn';

const RING_SIZE = 176;
const DRAWING_WIDTH = 60;

export function ScoreHero({ score, hasPassed }: { score: number; hasPassed: boolean }): ReactNode {
  const { t } = useTranslation();
  const counts = { score, questionCount: QUESTION_COUNT };
  return (
    <ScaleIn>
      <Row gap="xs" style={styles.hero}>
        {hasPassed && <Drawing source={TrophyDrawing} width={DRAWING_WIDTH} />}
        <ProgressRing
          role="img"
          aria-label={t('quiz.result.scoreLabel', counts)}
          size={RING_SIZE}
          fraction={score / QUESTION_COUNT}
          color={hasPassed ? 'good' : 'brand'}
        >
          <Text variant="timer">{t('quiz.score', counts)}</Text>
        </ProgressRing>
        {hasPassed && <Drawing source={ConfettiDrawing} width={DRAWING_WIDTH} />}
      </Row>
    </ScaleIn>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-end', justifyContent: 'center', paddingVertical: spacing.gutter },
});
