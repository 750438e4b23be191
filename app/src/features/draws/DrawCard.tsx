import { radii, spacing } from '@punnet/brand/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '../../components/Picture';
import { WideCard } from '../../components/WideCard';
import { createStyles } from '../../libs/theme';
import { Crate } from './Crate';
import { useDrawStatusText } from './drawText';
import type { DrawWithEntry } from './useDraws';

const ART_WIDTH = 64;

export function DrawCard({ draw, entry }: DrawWithEntry): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusText = useDrawStatusText({ draw, entry });
  const hasPendingPrize = entry?.outcome === 'offered' || entry?.outcome === 'claimed';
  const art = draw.contest ? (
    <View style={styles.crateFrame}>
      <Crate products={entry?.basket ?? draw.contest.houseBasket} width={ART_WIDTH - spacing.sm} />
    </View>
  ) : (
    <Thumbnail image={draw.image} tint="peach" width={ART_WIDTH} />
  );

  return (
    <WideCard
      art={art}
      eyebrow={t(`draws.kinds.${draw.kind}`)}
      title={draw.prize}
      detail={statusText}
      isHighlighted={draw.status === 'open' || hasPendingPrize}
      onPress={() => navigation.navigate('Draw', { drawId: draw.id })}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  crateFrame: {
    width: ART_WIDTH,
    height: ART_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.peach,
  },
}));
