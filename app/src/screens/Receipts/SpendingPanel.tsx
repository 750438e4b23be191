import { spacing } from '@punnet/brand/tokens';
import { formatDate } from '@punnet/domain/format';
import { type MonthSpending, receiptRoutes } from '@punnet/domain/receipts';
import findLast from 'lodash/findLast';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { SkeletonBlock } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApiQuery } from '../../services/apiQueries';
import { useChain } from '../../services/useChain';
import { DepartmentSpending } from './DepartmentSpending';
import { MonthBars } from './MonthBars';

function SpendingChart({ months }: { months: MonthSpending[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const selected =
    months.find(({ month }) => month === chosenMonth) ??
    findLast(months, ({ departments }) => departments.length > 0);

  if (!selected) {
    return null;
  }
  return (
    <Panel style={styles.panel}>
      <Row spread wrap gap="sm">
        <Column accessible>
          <Text variant="small" color="muted">
            {t('receipts.spending.spentIn', { month: formatDate(selected.month, 'month') })}
          </Text>
          <Text variant="title">{formatMoney(selected.spentCents)}</Text>
        </Column>
        <Column accessible>
          <Text variant="small" color="muted">
            {t('receipts.spending.saved')}
          </Text>
          <Text variant="title" color="good">
            {formatMoney(selected.savedCents)}
          </Text>
        </Column>
      </Row>
      <MonthBars months={months} selectedMonth={selected.month} onSelect={setChosenMonth} />
      <DepartmentSpending spending={selected} />
    </Panel>
  );
}

export function SpendingPanel(): ReactNode {
  const query = useApiQuery(receiptRoutes.listSpending, {});
  return (
    <QueryView isInline query={query} skeleton={<SkeletonBlock height={228} />}>
      {({ items }) => <SpendingChart months={items} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.sm, paddingBottom: 0 },
});
