import type { ListLine } from '@punnet/domain/list';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDeleteItems } from '../../features/list/useDeleteItems';
import { createStyles } from '../../libs/theme';

const ACTIVATION_DISTANCE = 10;
/** Fits the button's label at twice the text size. */
const BUTTON_WIDTH = 112;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const SLIDE_TIMING = { duration: 160 };

function DeleteButton({ line }: { line: ListLine }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const deleteItems = useDeleteItems();
  return (
    <Touchable
      label={t('list.deleteLine', { name: line.text })}
      onPress={() => deleteItems(line.items)}
      style={styles.button}
    >
      <Text variant="label" color="page">
        {t('list.delete')}
      </Text>
    </Touchable>
  );
}

interface SwipeToDeleteProps {
  line: ListLine;
  /** An open row disables its controls, so that the touch that opens or closes it presses none. */
  children: (isOpen: boolean) => ReactNode;
}

/** The library's Swipeable sets up over twenty animation hooks, which is too slow for every row. */
export function SwipeToDelete({ line, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const startOffsetX = useSharedValue(0);
  const [openLineId, setOpenLineId] = useState<string | null>(null);
  const lineId = line.id;
  const isOpen = openLineId === lineId;

  // A recycled row must not arrive open.
  useLayoutEffect(() => {
    if (openLineId !== null && !isOpen) {
      offsetX.set(0);
      setOpenLineId(null);
    }
  }, [openLineId, isOpen, offsetX]);

  function closeRow(): void {
    offsetX.set(
      withTiming(0, SLIDE_TIMING, isFinished => {
        'worklet';
        if (isFinished) {
          scheduleOnRN(setOpenLineId, null);
        }
      }),
    );
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      startOffsetX.set(offsetX.get());
      scheduleOnRN(setOpenLineId, lineId);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(clamp(startOffsetX.get() + translationX, -BUTTON_WIDTH, 0));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      if (offsetX.get() + velocityX * FLICK_PROJECTION_SECONDS < -BUTTON_WIDTH / 2) {
        offsetX.set(withTiming(-BUTTON_WIDTH, SLIDE_TIMING));
      } else {
        scheduleOnRN(closeRow);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <View>
      {isOpen && <DeleteButton line={line} />}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.content, slideStyle]}>
          {children(isOpen)}
          {isOpen && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { backgroundColor: colors.page },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.bad,
  },
}));
