import { radii } from '@punnet/brand/tokens';
import { formatNumber } from '@punnet/domain/format';
import type { Member } from '@punnet/domain/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Figures } from '../../components/Figures';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { JoinButtons } from '../../features/account/MembersOnly';
import { useCard } from '../../features/card/CardProvider';
import { useFavouriteIds } from '../../features/products/useFavouriteIds';
import { useRewards } from '../../features/rewards/useRewards';
import { createStyles } from '../../libs/theme';

const AVATAR_SIZE = 80;

function formatCount(count: number | undefined): string {
  return count === undefined ? '–' : formatNumber(count);
}

interface IdentityProps {
  title: string;
  detail: string;
  maxDetailLines?: number;
}

function Identity({ title, detail, maxDetailLines }: IdentityProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <View style={styles.avatar}>
        <Icon name="person-outline" size={36} color="brandText" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" numberOfLines={maxDetailLines} ellipsizeMode="middle">
        {detail}
      </Text>
    </Column>
  );
}

export function GuestHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Identity title={t('profile.joinTitle')} detail={t('profile.joinMessage')} />
      <Column gap="sm">
        <JoinButtons />
      </Column>
    </>
  );
}

export function MemberHeader({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { card } = useCard();
  const rewards = useRewards('available').data?.items;
  const favouriteIds = useFavouriteIds().data;

  function openProducts(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Kitchen', params: { section: 'products' } },
      { pop: true },
    );
  }

  return (
    <Column gap="xs">
      <Identity title={member.firstName} detail={member.email} maxDetailLines={1} />
      <Button
        variant="link"
        isCompact
        label={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Figures
        figures={[
          {
            label: t('profile.points'),
            value: formatCount(card?.points),
            onPress: () => navigation.navigate('PointsHistory'),
          },
          {
            label: t('profile.rewards'),
            value: formatCount(rewards?.length),
            onPress: () => navigation.navigate('Rewards'),
          },
          {
            label: t('profile.favourites'),
            value: formatCount(favouriteIds?.length),
            onPress: openProducts,
          },
        ]}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
}));
