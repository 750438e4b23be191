import { radii, spacing } from '@punnet/brand/tokens';
import type { ProductSummary } from '@punnet/domain/products';
import { type ClosedQuestion, getVerdict, type Verdict } from '@punnet/domain/quiz';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Thumbnail } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../libs/theme';
import { verdictStyles } from './verdicts';

function VerdictRow({ verdict, text }: { verdict: Verdict; text: string }): ReactNode {
  const styles = useStyles();
  const { icon, color } = verdictStyles[verdict];
  return (
    <Row gap="sm">
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {text}
      </Text>
    </Row>
  );
}

function ProductLink({ product }: { product: ProductSummary }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('quiz.result.productLink', { name: product.name })}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
      style={styles.productLink}
    >
      <Thumbnail image={product.image} tint={product.department} width={40} />
      <Text variant="label" color="brandText" style={styles.label}>
        {product.name}
      </Text>
      <Icon name="chevron-forward" color="brandText" />
    </Touchable>
  );
}

export function AnswerReview({ question }: { question: ClosedQuestion }): ReactNode {
  const { t } = useTranslation();
  const { index, text, choices, choiceIndex, correctIndex, explanation, product } = question;
  const verdict = getVerdict(question);
  const choice = choiceIndex === null ? undefined : choices[choiceIndex];

  return (
    <Panel>
      <Column accessible gap="sm">
        <Text variant="bodyStrong">{`${index + 1}. ${text}`}</Text>
        <VerdictRow verdict={verdict} text={t(`quiz.result.yourAnswer.${verdict}`, { choice })} />
        {verdict !== 'correct' && (
          <VerdictRow
            verdict="correct"
            text={t('quiz.result.answer', { choice: choices[correctIndex] })}
          />
        )}
        <Text color="muted">{explanation}</Text>
      </Column>
      {product && <ProductLink product={product} />}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { flex: 1 },
  productLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
}));
