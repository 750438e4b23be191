import { spacing } from '@punnet/brand/tokens';
import { formatCardNumber } from '@punnet/domain/card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useTheme } from '../../libs/theme';

interface CardNumberPanelProps {
  cardNumber: string;
  isFetchingCode: boolean;
  onRetry: () => void;
}

/** Replaces the QR code while the phone holds no valid token. */
export function CardNumberPanel({
  cardNumber,
  isFetchingCode,
  onRetry,
}: CardNumberPanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Panel tint="page" style={styles.panel}>
      <Text variant="label" align="center">
        {t('card.expiredTitle')}
      </Text>
      <Text selectable variant="display" align="center">
        {formatCardNumber(cardNumber)}
      </Text>
      {isFetchingCode ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.muted}
        />
      ) : (
        <>
          <Text color="muted" align="center">
            {t('card.expiredMessage')}
          </Text>
          <Button variant="outline" isCompact label={t('common.retry')} onPress={onRetry} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'stretch', justifyContent: 'center', gap: spacing.gutter, minHeight: 300 },
});
