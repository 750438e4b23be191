import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody } from '../../components/Screen';
import { ShortcutRow } from '../../components/ShortcutTile';
import { Column } from '../../components/Stack';
import { TabToolbar } from '../../components/Toolbar';
import { useCard } from '../../features/card/CardProvider';
import { GameShortcut } from '../../features/game/GameShortcut';
import { QuizShortcut } from '../../features/quiz/QuizShortcut';
import { ReceiptsShortcut } from '../../features/receipts/ReceiptsShortcut';
import { UseFirstSection } from '../../features/receipts/UseFirstSection';
import { SeasonalRecipesSection } from '../../features/recipes/SeasonalRecipesSection';
import { RewardsShortcut } from '../../features/rewards/RewardsShortcut';
import { NearestStoreCard } from '../../features/stores/NearestStoreCard';
import { useMember } from '../../services/useMember';
import { Greeting } from './Greeting';
import { JoinBanner } from './JoinBanner';
import { OffersSection } from './OffersSection';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const queryClient = useQueryClient();
  const { refreshPoints } = useCard();

  async function refresh(): Promise<{ error: unknown }> {
    refreshPoints();
    try {
      await queryClient.invalidateQueries({}, { throwOnError: true });
      return { error: null };
    } catch (error) {
      return { error };
    }
  }

  return (
    <Screen toolbar={<TabToolbar title={t('common.appName')} />}>
      <ScrollBody onRefresh={refresh}>
        <Column>
          <Greeting />
          {member ? <OffersSection /> : <JoinBanner />}
        </Column>
        <ShortcutRow>
          <QuizShortcut />
          <GameShortcut />
        </ShortcutRow>
        <UseFirstSection />
        {member && (
          <ShortcutRow>
            <RewardsShortcut />
            <ReceiptsShortcut />
          </ShortcutRow>
        )}
        <SeasonalRecipesSection />
        <NearestStoreCard />
      </ScrollBody>
    </Screen>
  );
}
