import { SECOND_MS } from '@punnet/domain/calendar';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../libs/apiError';
import { useAnnouncement } from '../../libs/useAnnouncement';
import { useServerTime } from '../../services/useServerTime';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendButton({ onResend }: { onResend: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const resend = useMutation({ mutationFn: onResend, onSuccess: () => setSentAt(now) });
  const seconds = (sentAt + RESEND_DELAY_MS - now) / SECOND_MS;
  useAnnouncement(resend.isSuccess ? t('account.codeResent') : undefined);

  return (
    <>
      {resend.isError && <FieldError message={getErrorMessage(resend.error, t)} />}
      {resend.isSuccess && (
        <Text role="alert" variant="smallStrong" color="good" align="center">
          {t('account.codeResent')}
        </Text>
      )}
      <Button
        variant="link"
        isCompact
        label={seconds > 0 ? t('account.resendCodeIn', { seconds }) : t('account.resendCode')}
        isDisabled={seconds > 0}
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
