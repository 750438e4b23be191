import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '../../components/Picture';
import { WideCard } from '../../components/WideCard';
import { Crate } from './Crate';
import { useDrawStatusText } from './drawText';
import type { DrawWithEntry } from './useDraws';

const ART_WIDTH = 64;

export function DrawCard({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusText = useDrawStatusText({ draw, entry });
  const hasPendingPrize = entry?.outcome === 'offered' || entry?.outcome === 'claimed';
  const art = draw.contest ? (
    <Crate products={entry?.basket ?? draw.contest.houseBasket} width={ART_WIDTH} />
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
