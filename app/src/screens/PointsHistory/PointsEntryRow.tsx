import { spacing } from '@punnet/brand/tokens';
import { formatPointsChange, type PointsEntry } from '@punnet/domain/points';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { Icon, type IconName } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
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

  const content = (
    <>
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
    </>
  );

  if (!receiptId) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={`${subject}, ${detail}, ${formatPointsEarned(points, t)}`}
      onPress={() => navigation.navigate('Receipt', { receiptId })}
      style={styles.row}
    >
      {content}
    </Touchable>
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
