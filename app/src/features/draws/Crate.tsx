import CrateDrawing from '@punnet/brand/drawings/crate.svg';
import { radii } from '@punnet/brand/tokens';
import type { ProductSummary } from '@punnet/domain/products';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Drawing } from '../../components/Drawing';
import { Picture } from '../../components/Picture';

// Lengths are in the units of crate.svg, which is 280 by 100 and sits at the bottom of the scene.
const SCENE_WIDTH = 280;
const SCENE_HEIGHT = 232;
const CRATE_HEIGHT = 100;
const DROP_HEIGHT = 70;
const DROP_SPRING = { duration: 500, dampingRatio: 0.55 };
const MAX_THUMBNAIL_WIDTH = 64;

interface Slot {
  centerX: number;
  centerY: number;
  size: number;
  degrees: number;
}

/** In filling order: the front row, the back row, then the gaps. Later slots sit behind. */
const SLOTS: Slot[] = [
  { centerX: 112, centerY: 110, size: 100, degrees: -6 },
  { centerX: 168, centerY: 108, size: 100, degrees: 6 },
  { centerX: 56, centerY: 108, size: 100, degrees: -12 },
  { centerX: 224, centerY: 108, size: 100, degrees: 10 },
  { centerX: 138, centerY: 64, size: 108, degrees: 0 },
  { centerX: 78, centerY: 60, size: 112, degrees: -12 },
  { centerX: 200, centerY: 60, size: 112, degrees: 10 },
  { centerX: 120, centerY: 32, size: 92, degrees: -8 },
  { centerX: 168, centerY: 32, size: 92, degrees: 10 },
  { centerX: 46, centerY: 70, size: 80, degrees: -20 },
  { centerX: 234, centerY: 70, size: 80, degrees: 20 },
  { centerX: 78, centerY: 28, size: 76, degrees: -14 },
];

interface CrateItemProps {
  product: ProductSummary;
  slot: Slot;
  scale: number;
}

function CrateItem({ product, slot, scale }: CrateItemProps): ReactNode {
  const dropProgress = useSharedValue(0);
  useEffect(() => dropProgress.set(withSpring(1, DROP_SPRING)), [dropProgress]);
  const dropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, dropProgress.get() * 2),
    transform: [
      { translateY: (dropProgress.get() - 1) * DROP_HEIGHT * scale },
      { rotate: `${slot.degrees}deg` },
    ],
  }));
  const size = slot.size * scale;
  const frame = {
    width: size,
    height: size,
    left: slot.centerX * scale - size / 2,
    top: slot.centerY * scale - size / 2,
  };

  return (
    <Animated.View style={[styles.item, frame, dropStyle]}>
      <Picture
        image={product.image}
        size={size > MAX_THUMBNAIL_WIDTH ? 'medium' : 'small'}
        style={product.image?.isCutout === false ? styles.photograph : styles.cutout}
      />
    </Animated.View>
  );
}

interface CrateProps {
  products: readonly ProductSummary[];
  width: number;
}

/** The crate with `products` in it. Each one drops in when it first appears. */
export function Crate({ products, width }: CrateProps): ReactNode {
  const scale = width / SCENE_WIDTH;
  const items = SLOTS.map((slot, index) => {
    const product = products[index];
    return product && <CrateItem key={product.id} product={product} slot={slot} scale={scale} />;
  });

  return (
    <View aria-hidden style={[styles.scene, { width, height: SCENE_HEIGHT * scale }]}>
      {items.reverse()}
      <Drawing source={CrateDrawing} width={width} height={CRATE_HEIGHT * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { justifyContent: 'flex-end', pointerEvents: 'none' },
  item: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  cutout: { width: '100%', height: '100%' },
  photograph: { width: '68%', height: '68%', borderRadius: radii.pill },
});
