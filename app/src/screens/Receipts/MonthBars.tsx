import { spacing } from '@punnet/brand/tokens';
import { formatDate } from '@punnet/domain/format';
import type { MonthSpending } from '@punnet/domain/receipts';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { TabTouchable } from '../../components/Touchable';
import { createStyles } from '../../libs/theme';
import { useChain } from '../../services/useChain';

const MAX_BAR_HEIGHT = 80;

interface MonthBarsProps {
  months: MonthSpending[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

/** One bar a month, with its savings stacked on its spend. */
export function MonthBars({ months, selectedMonth, onSelect }: MonthBarsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const maxCents = Math.max(1, ...months.map(month => month.spentCents + month.savedCents));
  const getHeight = (cents: number): number => clamp(cents / maxCents, 0, 1) * MAX_BAR_HEIGHT;

  return (
    <View role="tablist" style={styles.chart}>
      {months.map(({ month, spentCents, savedCents }) => {
        const isSelected = month === selectedMonth;
        return (
          <TabTouchable
            key={month}
            isSelected={isSelected}
            label={t('receipts.spending.monthLabel', {
              month: formatDate(month, 'month'),
              spent: formatMoney(spentCents),
              saved: formatMoney(savedCents),
            })}
            onPress={() => onSelect(month)}
            style={styles.month}
          >
            <View style={[styles.bar, !isSelected && styles.unselected]}>
              <View style={[styles.saved, { height: getHeight(savedCents) }]} />
              <View style={[styles.spent, { height: getHeight(spentCents) }]} />
            </View>
            <Text variant="tab" color={isSelected ? 'ink' : 'muted'}>
              {formatDate(month, 'shortMonth')}
            </Text>
          </TabTouchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Six 44-point targets need part of the panel's padding on a small phone.
  chart: { flexDirection: 'row', marginTop: spacing.sm, marginHorizontal: -spacing.sm },
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: { width: '68%', borderRadius: spacing.xs, overflow: 'hidden' },
  unselected: { opacity: 0.4 },
  saved: { backgroundColor: colors.good },
  spent: { minHeight: 2, backgroundColor: colors.brand },
}));
