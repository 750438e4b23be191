import { type ColorName, radii } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  /** Draws the icon on a disc of this colour. */
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  fill,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.centered, isDisabled && styles.disabled]}
    >
      <View style={[styles.centered, styles.disc, fill && { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={fill ? 22 : 26} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 38, height: 38, borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
