import type { ColorName, TextVariant } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../libs/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** The theme has already applied the system's font scale, up to each variant's limit. */
export function Text({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, text } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={[text[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
