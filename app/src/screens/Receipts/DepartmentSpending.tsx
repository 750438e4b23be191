import { spacing } from '@punnet/brand/tokens';
import type { MonthSpending } from '@punnet/domain/receipts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../components/AmountRow';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SavingText } from '../../features/receipts/SavingText';
import { createStyles } from '../../libs/theme';
import { useChain } from '../../services/useChain';

function DepartmentBars({ departments }: Pick<MonthSpending, 'departments'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const maxCents = Math.max(1, ...departments.map(({ spentCents }) => spentCents));

  if (departments.length === 0) {
    return <Text color="muted">{t('receipts.spending.noReceipts')}</Text>;
  }
  return departments.map(({ department, spentCents, savedCents }) => {
    const name = department
      ? t(`common.departments.${department}`)
      : t('receipts.spending.otherDepartment');
    return (
      <Column key={name} gap="xs">
        <AmountRow amount={<Text variant="label">{formatMoney(spentCents)}</Text>}>
          <Text variant="label">{name}</Text>
        </AmountRow>
        <ProgressBar label={name} fraction={spentCents / maxCents} />
        <SavingText savedCents={savedCents} />
      </Column>
    );
  });
}

export function DepartmentSpending({ spending }: { spending: MonthSpending }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('receipts.spending.byDepartment');

  return (
    <Column>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color="brandText">
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="brandText" />
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.bars}>
          <DepartmentBars departments={spending.departments} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  bars: { paddingBottom: spacing.gutter },
}));
