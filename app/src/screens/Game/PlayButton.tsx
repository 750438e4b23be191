import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../libs/apiError';
import { useIsOnline } from '../../libs/network';
import type { PlayMutation } from './usePlay';

/** Goes inside a Footer. */
export function PlayButton({ label, play }: { label: string; play: PlayMutation }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {isOnline ? (
        <FieldError message={play.error ? getErrorMessage(play.error, t) : undefined} />
      ) : (
        <Text variant="small" color="muted" align="center">
          {t('game.offline')}
        </Text>
      )}
      <Button
        variant="brand"
        label={play.isError ? t('common.retry') : label}
        isDisabled={!isOnline}
        isBusy={play.isPending}
        onPress={() => play.mutate()}
      />
    </>
  );
}
