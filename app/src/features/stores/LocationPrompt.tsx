import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useServices } from '../../services/runtime';
import { usePosition } from './usePosition';

/** Says that stores are sorted by distance, or offers the way to get there. */
export function LocationPrompt(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { location } = useServices();
  const { permission, position, isLocating, requestPosition } = usePosition();

  if (position) {
    return (
      <Text variant="capitals" color="muted">
        {t('stores.nearYou')}
      </Text>
    );
  }

  const isBlocked = permission === 'blocked';
  const enableLocation = isBlocked ? location.openSettings : requestPosition;
  return (
    <>
      {!isLocating && permission !== 'undetermined' && (
        <Notice icon="location-outline" message={t('stores.locationUnavailable')} />
      )}
      <Button
        variant={isBlocked ? 'link' : 'outline'}
        isCompact
        icon="navigate-outline"
        label={isBlocked ? t('stores.openSettings') : t('stores.useLocation')}
        isBusy={isLocating}
        onPress={() => void enableLocation().catch(toast.showError)}
      />
    </>
  );
}
