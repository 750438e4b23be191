import { radii, spacing } from '@punnet/brand/tokens';
import type { Suggestion } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../libs/theme';
import { useChain } from '../../services/useChain';
import type { Choice } from './SwipeCard';
import { useIsCompact } from './useIsCompact';

interface SuggestionCardProps extends Suggestion {
  isActive: boolean;
  onChoose: (choice: Choice) => void;
}

export function SuggestionCard({
  product,
  reason,
  isActive,
  onChoose,
}: SuggestionCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const isCompact = useIsCompact();
  const buttonProps = { isCompact, isDisabled: !isActive, style: styles.button };
  const reasonText =
    reason.kind === 'purchased'
      ? t('draws.picker.reasons.purchased', { count: reason.purchaseCount })
      : t(`draws.picker.reasons.${reason.kind}`);

  return (
    <Panel tint={product.department} style={styles.card}>
      <Row style={styles.reason}>
        <Chip tone="page" label={reasonText} />
      </Row>
      <View style={styles.pictureFrame}>
        <Picture
          image={product.image}
          size="large"
          tint={product.department}
          style={styles.picture}
        />
      </View>
      <Column>
        <Row spread wrap>
          <Text variant="title">{product.name}</Text>
          <Text variant="price" color="brandText">
            {formatMoney(product.portionValueCents)}
          </Text>
        </Row>
        <Text variant={isCompact ? 'small' : 'body'} color="muted">
          {[product.origin, product.portionLabel].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Row gap="sm">
        <Button
          {...buttonProps}
          variant="outline"
          icon="close"
          label={t('draws.picker.skip')}
          onPress={() => onChoose('skip')}
        />
        <Button
          {...buttonProps}
          icon="heart"
          label={t('draws.picker.add')}
          onPress={() => onChoose('add')}
        />
      </Row>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The border separates stacked cards of the same tint.
  card: { flexGrow: 1, borderRadius: radii.sheet, borderWidth: 1, borderColor: colors.page },
  // Overlaps the empty margin above a cut-out.
  reason: { zIndex: 1, marginBottom: -spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
  pictureFrame: { flexGrow: 1, minHeight: 72 },
  picture: { flex: 1 },
}));
