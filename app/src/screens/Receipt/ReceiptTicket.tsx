import { spacing } from '@punnet/brand/tokens';
import { formatInstant } from '@punnet/domain/format';
import type { Receipt } from '@punnet/domain/receipts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { Text } from '../../components/Text';
import { Ticket } from '../../components/Ticket';
import { formatPointsEarned } from '../../features/points/pointsText';
import { useChain } from '../../services/useChain';
import { useChainToday } from '../../services/useServerTime';

export function ReceiptTicket({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const currentYear = useChainToday().slice(0, 4);
  const timeStyle = receipt.purchasedOn.startsWith(currentYear)
    ? 'weekdayDayMonthTime'
    : 'dayMonthYearTime';

  function describeOutcome(): string {
    if (receipt.totalCents < 0) {
      return t('receipts.moneyBack');
    }
    return receipt.savedCents > 0
      ? t('receipts.youSaved', { amount: formatMoney(receipt.savedCents) })
      : t('receipts.thanks');
  }

  const stub = (
    <View accessible style={styles.stub}>
      <AmountRow amount={<Text variant="display">{formatMoney(receipt.totalCents)}</Text>}>
        <Text variant="heading">{receipt.storeName}</Text>
        <Text variant="small" color="muted">
          {formatInstant(receipt.purchasedAt, timeStyle, receipt.timeZone)}
        </Text>
      </AmountRow>
    </View>
  );

  return (
    <Ticket tint="peach" stub={stub}>
      <View accessible style={styles.body}>
        <AmountRow
          amount={<Text variant="label">{formatPointsEarned(receipt.pointsEarned, t)}</Text>}
        >
          <Text variant="label" color="good">
            {describeOutcome()}
          </Text>
        </AmountRow>
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  stub: { padding: spacing.gutter },
  body: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
