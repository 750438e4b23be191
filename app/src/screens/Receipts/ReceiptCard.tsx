import { radii, spacing } from '@punnet/brand/tokens';
import { formatDate, formatInstant } from '@punnet/domain/format';
import type { ReceiptSummary } from '@punnet/domain/receipts';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SavingText } from '../../features/receipts/SavingText';
import { createStyles } from '../../libs/theme';
import { useChain } from '../../services/useChain';

function DateBadge({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="price">{new Date(date).getUTCDate()}</Text>
      <Text variant="tab" color="brandText">
        {formatDate(date, 'shortMonth')}
      </Text>
    </View>
  );
}

export const ReceiptCard = memo(function ReceiptCard({
  receipt,
}: {
  receipt: ReceiptSummary;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const navigation = useNavigation();

  const total = formatMoney(receipt.totalCents);
  const day = formatDate(receipt.purchasedOn, 'weekdayDayMonth');
  const time = formatInstant(receipt.purchasedAt, 'time', receipt.timeZone);
  const contents =
    receipt.totalCents < 0
      ? t('receipts.moneyBack')
      : t('receipts.itemCount', { count: receipt.itemCount });

  return (
    <Touchable
      label={[receipt.storeName, day, time, contents, total].join(', ')}
      onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}
      style={styles.card}
    >
      <DateBadge date={receipt.purchasedOn} />
      <Column fill>
        <AmountRow amount={<Text variant="bodyStrong">{total}</Text>}>
          <Text variant="bodyStrong">{receipt.storeName}</Text>
        </AmountRow>
        <AmountRow amount={<SavingText savedCents={receipt.savedCents} />}>
          <Text variant="small" color="muted">
            {time} · {contents}
          </Text>
        </AmountRow>
      </Column>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.panel,
  },
  badge: {
    minWidth: 48,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.peach,
  },
}));
