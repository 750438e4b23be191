import { radii, spacing } from '@punnet/brand/tokens';
import { type ClosedQuestion, getVerdict, type OpenQuestion } from '@punnet/domain/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../libs/theme';
import { useAnnouncement } from '../../libs/useAnnouncement';
import { ScaleIn } from './ScaleIn';
import { useIsCompactLayout } from './useIsCompactLayout';
import { verdictStyles } from './verdicts';

export function QuestionCard({ question }: { question: OpenQuestion }): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  // The timer is running, so a screen reader user hears everything without exploring the screen.
  useAnnouncement(`${question.text} ${question.choices.join('. ')}`);

  return (
    <Panel tint="cheese" style={styles.card}>
      {!isCompact && (
        <ScaleIn>
          <View style={styles.disc}>
            <Icon name="help" size={72} color="brand" />
          </View>
        </ScaleIn>
      )}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {question.text}
      </Text>
    </Panel>
  );
}

export function FeedbackCard({ question }: { question: ClosedQuestion }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { product, choices, correctIndex, explanation } = question;
  const verdict = getVerdict(question);
  const { icon, color } = verdictStyles[verdict];
  const title = t(`quiz.verdicts.${verdict}`);
  const answerText = t('quiz.result.answer', { choice: choices[correctIndex] });
  useAnnouncement([title, answerText, explanation].join('. '));

  return (
    <Panel tint={product?.department ?? 'cheese'} style={styles.card}>
      {!isCompact && (
        <Text variant="bodyStrong" align="center">
          {question.text}
        </Text>
      )}
      {!isCompact && product && (
        <ScaleIn>
          <Picture image={product.image} size="medium" style={styles.disc} />
        </ScaleIn>
      )}
      <Row gap="xs">
        <Icon name={icon} size={26} color={color} />
        <Text role="heading" variant="title" color={color}>
          {title}
        </Text>
      </Row>
      <Text align="center">{explanation}</Text>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.banner },
  disc: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.halo,
  },
}));
