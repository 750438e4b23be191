import { type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const INITIAL_SCALE = 0.5;
const SPRING = { duration: 500, dampingRatio: 0.5 };

/** Springs its children to full size when mounted. Reanimated skips it under reduce motion. */
export function ScaleIn({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(INITIAL_SCALE);
  useEffect(() => scale.set(withSpring(1, SPRING)), [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
