import { radii, spacing } from '@punnet/brand/tokens';
import type { Suggestion } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles, useTheme } from '../../libs/theme';
import { useChain } from '../../services/useChain';
import type { Choice } from './SwipeCard';
import { useIsCompact } from './useIsCompact';

/** In a shorter window, a picture above the text would be too small to recognise. */
const MIN_STACKED_LAYOUT_HEIGHT = 640;

interface SuggestionCardProps extends Suggestion {
  isActive: boolean;
  onChoose: (choice: Choice) => void;
}

function SuggestionSummary({ product, reason }: Suggestion): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const { isLargeText } = useTheme();
  const isSideBySide = useWindowDimensions().height < MIN_STACKED_LAYOUT_HEIGHT && !isLargeText;
  const reasonText =
    reason.kind === 'purchased'
      ? t('draws.picker.reasons.purchased', { count: reason.purchaseCount })
      : t(`draws.picker.reasons.${reason.kind}`);
  const portionText = [product.origin, product.portionLabel].filter(Boolean).join(' · ');
  const picture = (
    <Picture image={product.image} size="large" tint={product.department} style={styles.picture} />
  );
  const price = (
    <Text variant="price" color="brandText">
      {formatMoney(product.portionValueCents)}
    </Text>
  );

  if (isSideBySide) {
    return (
      <Row gap="sm" style={styles.sideBySide}>
        <Column fill gap="xs">
          <Row>
            <Chip tone="page" label={reasonText} />
          </Row>
          <Text variant="heading">{product.name}</Text>
          <Text variant="small" color="muted">
            {portionText}
          </Text>
          {price}
        </Column>
        <View style={styles.sidePictureFrame}>{picture}</View>
      </Row>
    );
  }
  return (
    <>
      <Row style={styles.reason}>
        <Chip tone="page" label={reasonText} />
      </Row>
      <View style={styles.pictureFrame}>{picture}</View>
      <Column>
        <Row spread wrap>
          <Text variant="title">{product.name}</Text>
          {price}
        </Row>
        <Text variant={isLargeText ? 'small' : 'body'} color="muted">
          {portionText}
        </Text>
      </Column>
    </>
  );
}

export function SuggestionCard({
  isActive,
  onChoose,
  ...suggestion
}: SuggestionCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const buttonProps = { isCompact, isDisabled: !isActive, style: styles.button };

  return (
    <Panel tint={suggestion.product.department} style={styles.card}>
      <SuggestionSummary {...suggestion} />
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
  sideBySide: { flexGrow: 1 },
  sidePictureFrame: { width: 108, height: 128 },
  picture: { flex: 1 },
}));
