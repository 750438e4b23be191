import { spacing } from '@punnet/brand/tokens';
import { formatNumber } from '@punnet/domain/format';
import type { Store } from '@punnet/domain/stores';
import round from 'lodash/round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../libs/theme';
import { formatOpeningStatus, OpeningStatusText, useOpeningStatus } from './OpeningStatusText';

interface StoreRowProps {
  store: Store & { distanceKm?: number };
  isSelected: boolean;
  onPress: () => void;
}

function formatDistance(distanceKm: number): string {
  return formatNumber(round(distanceKm, distanceKm < 10 ? 1 : 0));
}

/** One option in a choice of stores. */
export function StoreRow({ store, isSelected, onPress }: StoreRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const status = useOpeningStatus(store);
  const address = [...store.addressLines, `${store.postcode} ${store.city}`].join(', ');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${store.name}, ${address}, ${formatOpeningStatus(status, t)}`}
      onPress={onPress}
      style={styles.row}
    >
      <Column fill>
        <Text variant="bodyStrong">{store.name}</Text>
        <Text variant="small" color="muted">
          {address}
        </Text>
        <Text variant="small" color="muted">
          <OpeningStatusText status={status} />
          {store.distanceKm !== undefined &&
            ` · ${t('stores.distance', { distance: formatDistance(store.distanceKm) })}`}
        </Text>
      </Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'good' : 'muted'}
      />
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
