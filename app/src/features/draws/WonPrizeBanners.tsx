import TrophyDrawing from '@punnet/brand/drawings/trophy.svg';
import { drawRoutes } from '@punnet/domain/draws';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Drawing } from '../../components/Drawing';
import { PromoBanner } from '../../components/PromoBanner';
import { useApiQuery } from '../../services/apiQueries';
import { useChain } from '../../services/useChain';
import { useDraw } from './useDraws';

function WonPrizeBanner({ drawId, claimBy }: { drawId: string; claimBy: string }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useChain();
  const navigation = useNavigation();
  const prize = useDraw(drawId).data?.draw.prize;

  return (
    <PromoBanner
      eyebrow={t('draws.banner.claimBy', { date: formatInstant(claimBy, 'dayMonth') })}
      title={prize ? t('draws.banner.wonTitle', { prize }) : t('draws.headline.offeredTitle')}
      actionLabel={t('draws.claim.title')}
      art={<Drawing source={TrophyDrawing} width={104} />}
      onPress={() => navigation.navigate('Draw', { drawId })}
    />
  );
}

/** One banner for each prize that the member has yet to claim, which is usually none. */
export function WonPrizeBanners(): ReactNode {
  const { data } = useApiQuery(drawRoutes.listDrawEntries, { query: {} });
  return data?.items
    .filter(entry => entry.outcome === 'offered')
    .map(
      ({ drawId, claimBy }) =>
        claimBy && <WonPrizeBanner key={drawId} drawId={drawId} claimBy={claimBy} />,
    );
}
