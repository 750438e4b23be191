import { spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ErrorState } from '../../components/ErrorState';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../libs/network';
import { useAnnouncement } from '../../libs/useAnnouncement';
import { formatPlace } from './storeText';
import type { PlaceSearch } from './usePlaceSearch';

function OtherPlaces({ search }: { search: PlaceSearch }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.places}>
      <Text variant="small" color="muted">
        {t('stores.otherPlaces')}
      </Text>
      {search.otherPlaces.map(place => {
        const label = formatPlace(place);
        return (
          <Touchable
            key={label}
            label={label}
            onPress={() => search.selectPlace(place)}
            style={styles.place}
          >
            <Chip label={label} />
          </Touchable>
        );
      })}
    </Row>
  );
}

interface PlaceSearchStatusProps {
  search: PlaceSearch;
  isUnknownPlace: boolean;
}

export function PlaceSearchStatus({ search, isUnknownPlace }: PlaceSearchStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, place, otherPlaces, isLoading, error } = search;
  const placeText = place && t('stores.nearPlace', { place: formatPlace(place) });
  const unknownPlaceText = t('stores.unknownPlace', { text });
  const isConfirmedUnknown = isUnknownPlace && !isLoading && !error;
  useAnnouncement(isConfirmedUnknown ? unknownPlaceText : placeText);

  if (place || isLoading) {
    return (
      <>
        <Text variant="capitals" color="muted">
          {placeText ?? t('stores.searching')}
        </Text>
        {otherPlaces.length > 0 && <OtherPlaces search={search} />}
      </>
    );
  }
  if (!isUnknownPlace) {
    return null;
  }
  if (error && !isOnline) {
    return <Notice icon="cloud-offline-outline" message={t('stores.searchOffline', { text })} />;
  }
  if (error) {
    return <ErrorState isInline error={error} onRetry={search.retry} />;
  }
  return <Notice icon="help-circle-outline" message={unknownPlaceText} />;
}

const styles = StyleSheet.create({
  places: { columnGap: spacing.sm },
  place: { justifyContent: 'center' },
});
