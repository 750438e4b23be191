import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { createBasketDraftStore } from '../../features/draws/basketDraft';
import { type DrawWithEntry, useFeaturedDraw } from '../../features/draws/useDraws';
import { useServices } from '../../services/runtime';
import { useMember } from '../../services/useMember';
import { EntryButtons } from './EntryButtons';

/** Leads from a draw that cannot be entered to the open one of the same kind. */
function OpenDrawFooter({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const { storage } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const member = useMember();
  const openItem = useFeaturedDraw(draw.kind).data;
  if (openItem?.draw.status !== 'open') {
    return null;
  }
  const drawId = openItem.draw.id;
  const pickedIds = entry?.basket.map(item => item.id) ?? [];

  // The picker shows the basket at today's values and under the new contest's limits.
  async function reuseBasket(memberId: string): Promise<void> {
    await createBasketDraftStore(storage, memberId, drawId).set({ pickedIds, skippedIds: [] });
    navigation.navigate('BasketPicker', { drawId });
  }

  return (
    <Footer>
      {member && pickedIds.length > 0 && !openItem.entry ? (
        <Button
          variant="brand"
          label={t('draws.reuseBasket')}
          onPress={() => void reuseBasket(member.id).catch(toast.showError)}
        />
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
