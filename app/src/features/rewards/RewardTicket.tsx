import { type ColorName, spacing } from '@punnet/brand/tokens';
import { countDaysBetween } from '@punnet/domain/calendar';
import { formatDate } from '@punnet/domain/format';
import { getRewardStatus, type Reward, rewardRoutes } from '@punnet/domain/rewards';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '../../components/Drawing';
import { Thumbnail } from '../../components/Picture';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Ticket } from '../../components/Ticket';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../libs/theme';
import { useApiCache } from '../../services/apiQueries';
import { useChain } from '../../services/useChain';
import { useChainToday } from '../../services/useServerTime';
import { rewardDrawings } from './rewardDrawings';

const EXPIRY_WARNING_DAYS = 7;

function useValidityText(reward: Reward, today: string): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const { formatInstant } = useChain();
  const daysLeft = countDaysBetween(today, reward.expiresAt);

  if (reward.usedAt) {
    const date = formatInstant(reward.usedAt, 'dayMonthYear');
    return { text: t('rewards.usedOn', { date }), color: 'muted' };
  }
  if (daysLeft < 0) {
    const date = formatDate(reward.expiresAt, 'dayMonthYear');
    return { text: t('rewards.expiredOn', { date }), color: 'muted' };
  }
  if (daysLeft <= EXPIRY_WARNING_DAYS) {
    return { text: t('rewards.expiresIn', { count: daysLeft }), color: 'bad' };
  }
  const date = formatDate(reward.expiresAt, 'dayMonth');
  return { text: t('rewards.expiresOn', { date }), color: 'ink' };
}

export function RewardTicket({ reward }: { reward: Reward }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const apiCache = useApiCache();
  const today = useChainToday();
  const validity = useValidityText(reward, today);
  const isAvailable = getRewardStatus(reward, today) === 'available';

  function openReward(): void {
    // The detail then opens at once, also offline.
    apiCache.setData(rewardRoutes.getReward, { params: { id: reward.id } }, reward);
    navigation.navigate('Reward', { rewardId: reward.id });
  }

  const stub = (
    <View style={styles.stub}>
      {reward.image ? (
        <Thumbnail image={reward.image} width={80} />
      ) : (
        <Drawing source={rewardDrawings[reward.kind]} width={64} />
      )}
    </View>
  );

  return (
    <Touchable
      label={`${reward.title}, ${validity.text}`}
      onPress={openReward}
      style={styles.ticket}
    >
      <Ticket isHorizontal={!isLargeText} tint={isAvailable ? 'peach' : 'panel'} stub={stub}>
        <Column fill={!isLargeText} gap="xs" style={styles.body}>
          <Text variant="heading">{reward.title}</Text>
          {isAvailable && (
            <Text variant="small" color="muted">
              {reward.isAutomatic ? t('rewards.automatic') : t('rewards.onRequest')}
            </Text>
          )}
          <Text variant="smallStrong" color={validity.color}>
            {validity.text}
          </Text>
        </Column>
      </Ticket>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ticket: { marginBottom: spacing.md },
  stub: { minWidth: 104, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  body: { justifyContent: 'center', padding: spacing.gutter },
});
