import { type ColorName, radii, sizes, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const variants = {
  primary: { text: 'page', fill: 'ink' },
  brand: { text: 'onBrand', fill: 'brand' },
  outline: { text: 'ink', border: 'ink' },
  link: { text: 'brandText' },
  success: { text: 'good', fill: 'produce' },
  destructive: { text: 'page', fill: 'bad' },
} satisfies Record<string, ButtonColors>;

/** Keeps the label legible, since it may say when the button will work. */
function getDisabledColors({ fill, border }: ButtonColors): ButtonColors {
  return { text: 'muted', fill: fill && 'hairline', border: border && 'hairline' };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, border }: ButtonColors = isDisabled
    ? getDisabledColors(variants[variant])
    : variants[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
