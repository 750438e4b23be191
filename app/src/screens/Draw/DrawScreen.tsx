import type { Draw } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailQueryView } from '../../components/DetailQueryView';
import { HeroScreen } from '../../components/HeroScreen';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useDraw } from '../../features/draws/useDraws';
import type { ScreenProps } from '../../libs/routes';
import { useServices } from '../../services/runtime';
import { useChain } from '../../services/useChain';
import { BasketContents } from './BasketContents';
import { DrawFacts, DrawFigures } from './DrawFacts';
import { DrawFooter } from './DrawFooter';
import { DrawHeadline } from './DrawHeadline';
import { DrawHero } from './DrawHero';
import { PicksOnOffer } from './PicksOnOffer';

function ShareButton({ draw }: { draw: Draw }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useChain();
  const { sharing } = useServices();
  const toast = useToast();
  const message = t('draws.shareMessage', {
    kind: t(`draws.kinds.${draw.kind}`),
    prize: draw.prize,
    date: formatInstant(draw.closesAt, 'weekdayDayMonth'),
  });
  return (
    <IconButton
      label={t('draws.share')}
      icon="share-outline"
      fill="page"
      onPress={() => void sharing.shareText(message).catch(toast.showError)}
    />
  );
}

export function DrawScreen({ route }: ScreenProps<'Draw'>): ReactNode {
  const { t } = useTranslation();
  const query = useDraw(route.params.drawId);

  return (
    <DetailQueryView title={t('draws.detailTitle')} query={query}>
      {item => (
        <HeroScreen
          title={item.draw.prize}
          key={item.draw.id}
          tint="peach"
          hero={<DrawHero {...item} />}
          action={item.draw.status === 'open' && <ShareButton draw={item.draw} />}
          footer={<DrawFooter {...item} />}
        >
          <DrawHeadline {...item} />
          {item.entry?.won === false && <PicksOnOffer basket={item.entry.basket} />}
          <DrawFigures {...item} />
          <DrawFacts {...item} />
          <BasketContents {...item} />
        </HeroScreen>
      )}
    </DetailQueryView>
  );
}
