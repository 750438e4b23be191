import { radii, spacing } from '@punnet/brand/tokens';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, useTheme } from '../libs/theme';
import { Row } from './Stack';

export interface InputBoxProps extends Omit<
  TextInputProps,
  'onChange' | 'onFocus' | 'onBlur' | 'style'
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input on a panel. `label` is for screen readers only. */
export function InputBox({
  label,
  onChange,
  isInvalid,
  leading,
  trailing,
  ...props
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row gap="sm" style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.muted}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({ colors, text }) => ({
  box: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.panel,
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.bad },
  // No line height, which shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: text.body.fontFamily,
    fontSize: text.body.fontSize,
    color: colors.ink,
  },
}));
