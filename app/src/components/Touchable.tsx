import { sizes } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader announces, in place of the children. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target and pressed feedback. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

interface OptionalTouchableProps extends Pick<TouchableProps, 'label' | 'style' | 'children'> {
  onPress: (() => void) | undefined;
}

/** Without `onPress`, a plain view whose children a screen reader reads as one. */
export function OptionalTouchable({ label, onPress, ...props }: OptionalTouchableProps): ReactNode {
  return onPress ? (
    <Touchable label={label} onPress={onPress} {...props} />
  ) : (
    <View accessible {...props} />
  );
}

/** iOS has no tab trait, and without the button trait VoiceOver reads a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabTouchable({
  isSelected,
  ...props
}: TouchableProps & { isSelected: boolean }): ReactNode {
  return <Touchable role={TAB_ROLE} aria-selected={isSelected} {...props} />;
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
