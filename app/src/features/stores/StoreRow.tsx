import { spacing } from '@punnet/brand/tokens';
import type { ListedStore } from '@punnet/domain/stores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { RadioMark } from '../../components/RadioMark';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../libs/theme';
import { useMember } from '../../services/useMember';
import { formatOpeningStatus, OpeningStatusText, useOpeningStatus } from './OpeningStatusText';
import { formatDistance, listAddressLines } from './storeText';

interface StoreRowProps {
  store: ListedStore;
  /** When set, the row is a radio button in a choice of stores. */
  isSelected?: boolean;
  onPress: () => void;
}

export function StoreRow({ store, isSelected, onPress }: StoreRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const status = useOpeningStatus(store);
  const isFavourite = useMember()?.favouriteStoreId === store.id;
  const isRadio = isSelected !== undefined;
  const address = listAddressLines(store).join(', ');
  const distance = store.distanceKm === undefined ? undefined : formatDistance(store.distanceKm, t);
  const labelParts = [
    store.name,
    address,
    formatOpeningStatus(status, t),
    distance,
    isFavourite && t('stores.myStore'),
  ];

  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Column fill>
        {isFavourite && (
          <Text variant="capitals" color="brandText">
            {t('stores.myStore')}
          </Text>
        )}
        <Text variant="bodyStrong">{store.name}</Text>
        <Text variant="small" color="muted">
          {address}
        </Text>
        <Text variant="small" color="muted">
          <OpeningStatusText status={status} />
          {distance !== undefined && ` · ${distance}`}
        </Text>
      </Column>
      {isRadio ? (
        <RadioMark isSelected={isSelected} />
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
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
