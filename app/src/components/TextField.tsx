import type { ReactNode } from 'react';

import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label">
        {props.label}
      </Text>
      <InputBox isInvalid={error !== undefined} {...props} />
      {hint !== undefined && error === undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      <FieldError message={error} />
    </Column>
  );
}
