import ConfettiDrawing from '@punnet/brand/drawings/confetti.svg';
import { radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Drawing } from '../../components/Drawing';
import { HeroPicture, useHeroHeight } from '../../components/HeroScreen';
import { Crate } from '../../features/draws/Crate';
import type { DrawWithEntry } from '../../features/draws/useDraws';
import { createStyles } from '../../libs/theme';

export function DrawHero({ draw, entry }: DrawWithEntry): ReactNode {
  const styles = useStyles();
  const crateSize = useHeroHeight();
  return (
    <View>
      {draw.contest ? (
        <View style={styles.crateFrame}>
          <View style={[styles.halo, { width: crateSize }]} />
          <Crate products={entry?.basket ?? draw.contest.houseBasket} width={crateSize} />
        </View>
      ) : (
        <HeroPicture image={draw.image} tint="peach" />
      )}
      {entry?.outcome === 'offered' && (
        <View style={styles.confetti}>
          <Drawing source={ConfettiDrawing} width={96} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  crateFrame: { alignItems: 'center', paddingTop: spacing.xxl, paddingBottom: spacing.gutter },
  confetti: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  halo: {
    position: 'absolute',
    top: spacing.sm,
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.halo,
  },
}));
