import { radii } from '@punnet/brand/tokens';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { createStyles } from '../../libs/theme';

export type Choice = 'add' | 'skip';

const DIRECTIONS: Record<Choice, number> = { add: 1, skip: -1 };
const ACTIVATION_DISTANCE = 10;
const CHOICE_DISTANCE = 96;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.12;
/** Enough for a tilted card to clear the screen. */
const HIDDEN_DISTANCE_IN_WINDOWS = 1.5;
const EXIT_DISTANCE_IN_WINDOWS = 1.6;
const DEGREES_PER_POINT = 0.04;
const OFFSET_PER_DEPTH = -9;
const SHRINK_PER_DEPTH = 0.08;
const SPRING = { duration: 350, dampingRatio: 0.85 };

/** Fades in as the card is dragged towards `choice`. */
function ChoiceHint({
  choice,
  offsetX,
}: {
  choice: Choice;
  offsetX: SharedValue<number>;
}): ReactNode {
  const styles = useStyles();
  const direction = DIRECTIONS[choice];
  const hintStyle = useAnimatedStyle(() => {
    const progress = clamp((offsetX.get() * direction) / CHOICE_DISTANCE, 0, 1);
    return { opacity: progress, transform: [{ scale: (1 + progress) / 2 }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.hint, styles[choice], hintStyle]}>
      <Icon
        name={choice === 'add' ? 'heart' : 'close'}
        color={choice === 'add' ? 'onBrand' : 'page'}
        size={36}
      />
    </Animated.View>
  );
}

interface SwipeCardProps {
  /** 0 for the top of the deck. */
  depth: number;
  /** Moves the card off the screen, on the side of that choice. */
  choice?: Choice;
  isActive: boolean;
  onChoose: (choice: Choice) => void;
  children: ReactNode;
}

export function SwipeCard({
  depth,
  choice,
  isActive,
  onChoose,
  children,
}: SwipeCardProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const restingX = choice ? DIRECTIONS[choice] * windowWidth * EXIT_DISTANCE_IN_WINDOWS : 0;
  const offsetX = useSharedValue(restingX);
  const animatedDepth = useSharedValue(depth);

  useEffect(() => offsetX.set(withSpring(restingX, SPRING)), [offsetX, restingX]);
  useEffect(() => animatedDepth.set(withSpring(depth, SPRING)), [animatedDepth, depth]);

  const panGesture = usePanGesture({
    enabled: isActive,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const projectedX = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      if (canceled || Math.abs(projectedX) < CHOICE_DISTANCE) {
        offsetX.set(withSpring(0, SPRING));
      } else {
        scheduleOnRN(onChoose, projectedX > 0 ? 'add' : 'skip');
      }
    },
  });

  const cardStyle = useAnimatedStyle(() => ({
    display: Math.abs(offsetX.get()) > windowWidth * HIDDEN_DISTANCE_IN_WINDOWS ? 'none' : 'flex',
    transform: [
      { translateX: offsetX.get() },
      { translateY: animatedDepth.get() * OFFSET_PER_DEPTH },
      { scaleX: 1 - animatedDepth.get() * SHRINK_PER_DEPTH },
      { rotate: `${offsetX.get() * DEGREES_PER_POINT}deg` },
    ],
  }));

  // Only the active card is in the layout flow, so it gives the deck its height.
  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[isActive ? styles.fill : styles.inactive, cardStyle]}
    >
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={styles.fill}>
          {children}
          <ChoiceHint choice="add" offsetX={offsetX} />
          <ChoiceHint choice="skip" offsetX={offsetX} />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  inactive: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hint: {
    position: 'absolute',
    top: '16%',
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  add: { left: '8%', backgroundColor: colors.brand },
  skip: { right: '8%', backgroundColor: colors.ink },
}));
