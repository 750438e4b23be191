import { countDaysBetween } from '@punnet/domain/calendar';
import { getLastOpenDate } from '@punnet/domain/draws';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PROMO_ART_WIDTH, PromoBanner } from '../../components/PromoBanner';
import { useChain } from '../../services/useChain';
import { useChainToday } from '../../services/useServerTime';
import { Crate } from './Crate';
import { DrawCard } from './DrawCard';
import { useDrawStatusText } from './drawText';
import type { DrawWithEntry } from './useDraws';

/** A large banner for an open contest, and a card for any other draw. */
export function DrawBanner({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusText = useDrawStatusText({ draw, entry });
  const lastDate = getLastOpenDate(draw.closesAt, useChain().timeZone);
  const daysLeft = countDaysBetween(useChainToday(), lastDate);
  const { contest } = draw;

  if (!contest || draw.status !== 'open') {
    return <DrawCard draw={draw} entry={entry} />;
  }
  return (
    <PromoBanner
      eyebrow={entry ? statusText : t('draws.banner.contestEyebrow', { count: daysLeft })}
      title={entry ? t('draws.headline.basketEnteredTitle') : t('draws.banner.contestTitle')}
      actionLabel={entry ? t('draws.banner.enteredAction') : t('draws.fillBasket')}
      art={<Crate products={entry?.basket ?? contest.houseBasket} width={PROMO_ART_WIDTH} />}
      onPress={() => navigation.navigate('Draw', { drawId: draw.id })}
    />
  );
}
