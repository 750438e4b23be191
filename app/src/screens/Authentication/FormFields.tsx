import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { FieldError } from '../../components/FieldError';
import { Column, Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { MemberFields } from '../../features/account/MemberFields';
import type { AuthenticationForm } from './useAuthenticationFlow';

interface FormProps {
  form: AuthenticationForm;
}

export function EmailField({ form, isOnlyField }: FormProps & { isOnlyField: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={isOnlyField ? 'send' : 'done'}
      onSubmitEditing={isOnlyField ? form.submit : undefined}
      {...form.getFieldProps('email')}
    />
  );
}

export function SignUpFields({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <MemberFields
        firstName={form.getFieldProps('firstName')}
        postcode={form.getFieldProps('postcode')}
      />
      <Column>
        <Checkbox
          label={t('account.marketingConsent')}
          {...form.getFieldProps('marketingConsent')}
        />
        <Checkbox label={t('account.acceptRules')} {...form.getFieldProps('acceptRules')} />
        <Row wrap spread>
          <Button
            variant="link"
            isCompact
            label={t('legal.rulesTitle')}
            onPress={() => navigation.navigate('Rules')}
            style={styles.link}
          />
          <Button
            variant="link"
            isCompact
            label={t('legal.privacyTitle')}
            onPress={() => navigation.navigate('PrivacyNotice')}
            style={styles.link}
          />
        </Row>
      </Column>
    </>
  );
}

export function SubmitButton({ form, label }: FormProps & { label: string }): ReactNode {
  return (
    <Column gap="sm">
      <FieldError message={form.submitError} />
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0 },
});
