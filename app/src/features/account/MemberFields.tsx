import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import type { FieldProps } from '../../libs/useForm';

interface MemberFieldsProps {
  firstName: FieldProps<string>;
  postcode: FieldProps<string>;
}

export function MemberFields({ firstName, postcode }: MemberFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('account.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...firstName}
      />
      <TextField
        label={t('account.postcode')}
        hint={t('account.postcodeHint')}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        {...postcode}
      />
    </>
  );
}
