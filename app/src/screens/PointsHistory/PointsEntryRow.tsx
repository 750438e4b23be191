import { spacing } from '@punnet/brand/tokens';
import { formatPointsChange, type PointsEntry } from '@punnet/domain/points';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../components/AmountRow';
import { Icon, type IconName } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { OptionalTouchable } from '../../components/Touchable';
import { formatPointsEarned } from '../../features/points/pointsText';
import { createStyles } from '../../libs/theme';
import { useChain } from '../../services/useChain';

const causeIcons: Record<PointsEntry['kind'] | 'refund', IconName> = {
  receipt: 'receipt-outline',
  refund: 'arrow-undo-outline',
  voucher: 'ticket-outline',
  withdrawal: 'ticket-outline',
  adjustment: 'create-outline',
};

export function PointsEntryRow({ entry }: { entry: PointsEntry }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useChain();
  const navigation = useNavigation();
  const { kind, points, subject, receiptId } = entry;

  const cause = kind === 'receipt' && points < 0 ? 'refund' : kind;
  const amount = formatMoney(Math.abs(entry.goodsCents ?? 0));
  const date = formatInstant(entry.createdAt, 'dayMonthYear');
  const detail = `${t(`card.history.causes.${cause}`, { amount })} · ${date}`;

  return (
    <OptionalTouchable
      label={`${subject}, ${detail}, ${formatPointsEarned(points, t)}`}
      onPress={receiptId ? () => navigation.navigate('Receipt', { receiptId }) : undefined}
      style={styles.row}
    >
      <Icon name={causeIcons[cause]} size={22} color="brandText" />
      <Column fill>
        <AmountRow
          amount={
            <Text variant="price" color={points > 0 ? 'good' : 'ink'}>
              {formatPointsChange(points)}
            </Text>
          }
        >
          <Text variant="label">{subject}</Text>
          <Text variant="small" color="muted">
            {detail}
          </Text>
        </AmountRow>
      </Column>
    </OptionalTouchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
