import { spacing } from '@punnet/brand/tokens';
import { formatDate } from '@punnet/domain/format';
import type { Offer } from '@punnet/domain/offers';
import type { Store } from '@punnet/domain/stores';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../libs/theme';

function getSharedEndDate(offers: Offer[]): string | undefined {
  const endDate = offers[0]?.validTo;
  return offers.every(offer => offer.validTo === endDate) ? endDate : undefined;
}

export function StoreBar({ store, offers }: { store: Store; offers: Offer[] }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const endDate = getSharedEndDate(offers);

  return (
    <Row spread gap="sm" style={styles.bar}>
      <Touchable
        label={t('stores.changeStore', { name: store.name })}
        onPress={() => navigation.navigate('StorePicker')}
        style={styles.storeButton}
      >
        <Icon name="location-outline" size={16} />
        <Text variant="label" numberOfLines={1} style={styles.storeName}>
          {store.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {endDate !== undefined && !isLargeText && (
        <Text variant="small" color="muted">
          {t('offers.until', { date: formatDate(endDate, 'dayMonth') })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter },
  storeButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  storeName: { flexShrink: 1 },
});
