import { spacing } from '@punnet/brand/tokens';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../libs/theme';

interface SwipeToDeleteProps {
  lineId: string;
  label: string;
  onDelete: () => void;
  /** An open row disables its controls, so that the touch that opens or closes it presses none. */
  children: (isOpen: boolean) => ReactNode;
}

export function SwipeToDelete({
  lineId,
  label,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openLineId, setOpenLineId] = useState<string>();
  const isOpen = openLineId === lineId;

  // A recycled row must not arrive open. `reset` skips the animation, and `close` restores taps.
  useLayoutEffect(() => {
    if (openLineId && openLineId !== lineId) {
      swipeableRef.current?.reset();
      swipeableRef.current?.close();
    }
  }, [openLineId, lineId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => setOpenLineId(lineId)}
      onSwipeableClose={() => setOpenLineId(undefined)}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <Touchable
          label={label}
          aria-hidden={!isOpen}
          disabled={!isOpen}
          onPress={onDelete}
          style={styles.action}
        >
          <Text variant="label" color="page">
            {t('list.delete')}
          </Text>
        </Touchable>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { backgroundColor: colors.page },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg, backgroundColor: colors.bad },
}));
