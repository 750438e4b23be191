import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DrawingSource } from '../../components/Drawing';
import { HeroDrawing } from '../../components/HeroScreen';

/** Leaves room for the odds, or the voucher, on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.28;

export function GameHero({ source }: { source: DrawingSource }): ReactNode {
  const { height } = useWindowDimensions();
  return <HeroDrawing source={source} height={height * WINDOW_HEIGHT_FRACTION} />;
}
