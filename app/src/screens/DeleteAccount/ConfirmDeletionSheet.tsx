import { privacyRoutes } from '@punnet/domain/privacy';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useWipeList } from '../../features/list/useWipeList';
import { getErrorMessage, isRefusal, isRetryable } from '../../libs/apiError';
import { useRuntime } from '../../services/runtime';

export function ConfirmDeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { api, session } = useRuntime();
  const wipeList = useWipeList();
  const hasUnansweredAttempt = useRef(false);

  async function requestDeletion(): Promise<void> {
    try {
      await api.call(privacyRoutes.deleteAccount);
    } catch (error) {
      // Deleting ends the session, so a 401 on a retry means that the first request succeeded.
      const isAlreadyDeleted = hasUnansweredAttempt.current && isRefusal(error, 'unauthorized');
      if (!isAlreadyDeleted) {
        hasUnansweredAttempt.current ||= isRetryable(error);
        throw error;
      }
    }
  }

  const deletion = useMutation({
    async mutationFn() {
      await requestDeletion();
      await wipeList();
      await session.clear();
    },
    // After a lost response, any other request would end the session before the member can retry.
    retry: (retryCount, error) => retryCount === 0 && isRetryable(error),
    retryDelay: 0,
    onSuccess() {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      toast.show({ message: t('profile.deletion.done') });
    },
    onError(error) {
      // Without a session, this sheet has closed.
      if (isRefusal(error, 'unauthorized')) {
        toast.show({ message: t('profile.deletion.signInAgain') });
      }
    },
  });

  return (
    <BottomSheet
      title={t('profile.deletion.confirmTitle')}
      onClose={deletion.isPending ? noop : onClose}
    >
      <Text color="muted">{t('profile.deletion.confirmMessage')}</Text>
      <FieldError message={deletion.isError ? getErrorMessage(deletion.error, t) : undefined} />
      <Button
        variant="destructive"
        label={t('profile.deletion.confirm')}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button
        variant="outline"
        label={t('profile.deletion.keep')}
        isDisabled={deletion.isPending}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
