import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type SearchFieldProps = Pick<InputBoxProps, 'label' | 'value' | 'onChange' | 'onSubmitEditing'>;

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      label={t('common.clearSearch')}
      icon="close-circle"
      color="muted"
      onPress={() => props.onChange('')}
    />
  );
  return (
    <InputBox
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon name="search" color="muted" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
