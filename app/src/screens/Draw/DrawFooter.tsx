import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Screen';
import { type DrawWithEntry, useFeaturedDraw } from '../../features/draws/useDraws';
import { useMember } from '../../services/useMember';
import { EntryButtons } from './EntryButtons';
import { ReuseBasketButton } from './ReuseBasketButton';

/** Leads from a draw that cannot be entered to the open one of the same kind. */
function OpenDrawFooter({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const openItem = useFeaturedDraw(draw.kind).data;
  if (openItem?.draw.status !== 'open') {
    return null;
  }
  const drawId = openItem.draw.id;
  const pickedIds = entry?.basket.map(item => item.id) ?? [];

  return (
    <Footer>
      {member && pickedIds.length > 0 && !openItem.entry ? (
        <ReuseBasketButton memberId={member.id} drawId={drawId} pickedIds={pickedIds} />
      ) : (
        <Button
          label={t('draws.showOpenDraw')}
          onPress={() => navigation.navigate('Draw', { drawId })}
        />
      )}
    </Footer>
  );
}

export function DrawFooter({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rewardId = entry?.outcome === 'claimed' ? entry.rewardId : null;

  if (draw.status === 'open') {
    return (
      <Footer>
        <EntryButtons draw={draw} entry={entry} />
      </Footer>
    );
  }
  if (entry?.outcome === 'offered') {
    return (
      <Footer>
        <Button
          variant="brand"
          label={t('draws.claim.title')}
          onPress={() => navigation.navigate('ClaimPrize', { drawId: draw.id })}
        />
      </Footer>
    );
  }
  if (rewardId) {
    return (
      <Footer>
        <Button
          label={t('draws.showReward')}
          onPress={() => navigation.navigate('Reward', { rewardId })}
        />
      </Footer>
    );
  }
  return <OpenDrawFooter draw={draw} entry={entry} />;
}
