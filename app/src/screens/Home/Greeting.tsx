import { radii, spacing } from '@punnet/brand/tokens';
import { formatNumber } from '@punnet/domain/format';
import type { Store } from '@punnet/domain/stores';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCard } from '../../features/card/CardProvider';
import { OpeningStatusText, useOpeningStatus } from '../../features/stores/OpeningStatusText';
import { useCurrentStore } from '../../features/stores/useCurrentStore';
import { createStyles } from '../../libs/theme';
import { useMember } from '../../services/useMember';

function StoreLine({ store }: { store: Store }): ReactNode {
  const styles = useStyles();
  const status = useOpeningStatus(store);
  return (
    <Row wrap style={styles.storeLine}>
      <Row gap="xs" style={styles.storeName}>
        <Icon name="location-outline" size={14} color="muted" />
        <Text variant="small" color="muted" style={styles.storeText}>
          {store.name}
        </Text>
      </Row>
      <OpeningStatusText status={status} />
    </Row>
  );
}

export function Greeting(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const { card } = useCard();
  const store = useCurrentStore().data;

  return (
    <Column gap="sm" style={styles.greeting}>
      <Column style={styles.text}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {member ? t('home.greeting', { firstName: member.firstName }) : t('home.guestGreeting')}
        </Text>
        {store && <StoreLine store={store} />}
      </Column>
      {card && (
        <Touchable
          label={t('home.pointsLabel', { count: card.points })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Card' })}
          style={styles.points}
        >
          <Text variant="label" color="brandText">
            {t('home.points', { points: formatNumber(card.points) })}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  greeting: { flexDirection: isLargeText ? 'column' : 'row', marginBottom: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  storeLine: { columnGap: spacing.sm },
  storeName: { maxWidth: '100%' },
  storeText: { flexShrink: 1 },
  points: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
}));
