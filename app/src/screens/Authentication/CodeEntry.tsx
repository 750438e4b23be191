import { radii, spacing } from '@punnet/brand/tokens';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@punnet/domain/auth';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Headline } from '../../components/Headline';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ApiError, getErrorMessage } from '../../libs/apiError';
import { createStyles, useTheme } from '../../libs/theme';
import { ResendButton } from './ResendButton';

interface CodeEntryProps {
  email: string;
  /** False when the server refused to send another code. */
  isNewCode: boolean;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

function isCodeRefused(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'refused';
}

export function CodeEntry({
  email,
  isNewCode,
  onVerify,
  onResend,
  onChangeEmail,
}: CodeEntryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const input = useRef<OtpInputRef>(null);

  const verification = useMutation({
    mutationFn: onVerify,
    onError(error) {
      // After a network failure the code may be right, so it stays for Retry.
      if (isCodeRefused(error)) {
        input.current?.clear();
      }
    },
  });

  return (
    <>
      <Headline
        title={t('account.codeTitle')}
        message={
          isNewCode
            ? t('account.codeMessage', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })
            : t('account.codeLimitMessage', { email })
        }
      />
      <OtpInput
        ref={input}
        type="numeric"
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        focusColor={colors.ink}
        hideStick
        onFilled={code => verification.mutate(code)}
        textInputProps={{
          'aria-label': t('account.codeLabel'),
          caretHidden: true,
          style: styles.input,
        }}
        textProps={{ allowFontScaling: false }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          pinCodeTextStyle: styles.digit,
        }}
      />
      {verification.isPending && (
        <Text variant="small" color="muted">
          {t('account.checkingCode')}
        </Text>
      )}
      {verification.isError && <FieldError message={getErrorMessage(verification.error, t)} />}
      {verification.isError && !isCodeRefused(verification.error) && (
        <Button
          label={t('common.retry')}
          onPress={() => verification.mutate(verification.variables)}
        />
      )}
      <Column>
        <ResendButton onResend={onResend} />
        <Button variant="link" isCompact label={t('account.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </>
  );
}

const useStyles = createStyles(({ colors, text }) => ({
  // TalkBack skips a fully transparent view.
  input: { opacity: 0.02, color: 'transparent' },
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
  digit: { ...text.title, color: colors.ink },
}));
