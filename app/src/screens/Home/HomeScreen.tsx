import { useQueryClient } from '@tanstack/react-query';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '../../components/Deferred';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { Screen, ScrollBody } from '../../components/Screen';
import { ShortcutRow } from '../../components/ShortcutTile';
import { Column } from '../../components/Stack';
import { TabToolbar } from '../../components/Toolbar';
import { useCard } from '../../features/card/CardProvider';
import { WonPrizeBanners } from '../../features/draws/WonPrizeBanners';
import { ReceiptsShortcut } from '../../features/receipts/ReceiptsShortcut';
import { UseFirstSection } from '../../features/receipts/UseFirstSection';
import { SeasonalRecipesSection } from '../../features/recipes/SeasonalRecipesSection';
import { RewardsShortcut } from '../../features/rewards/RewardsShortcut';
import { NearestStoreCard } from '../../features/stores/NearestStoreCard';
import { useMember } from '../../services/useMember';
import { Greeting } from './Greeting';
import { JoinBanner } from './JoinBanner';
import { OffersSection } from './OffersSection';
import { PrizesSection } from './PrizesSection';

/** A section that fails to render leaves the others in place. */
function IsolatedSections({ children }: { children: ReactNode }): ReactNode {
  return Children.map(children, section => <ErrorBoundary isInline>{section}</ErrorBoundary>);
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const queryClient = useQueryClient();
  const { refreshPoints } = useCard();

  async function refreshSections(): Promise<{ error: unknown }> {
    refreshPoints();
    try {
      // Having no position fix is not a failure to refresh.
      await queryClient.invalidateQueries(
        { predicate: query => query.queryKey[0] !== 'device' },
        { throwOnError: true },
      );
      return { error: null };
    } catch (error) {
      return { error };
    }
  }

  return (
    <Screen toolbar={<TabToolbar title={t('common.appName')} />}>
      <ScrollBody onRefresh={refreshSections}>
        <Column>
          <IsolatedSections>
            <Greeting />
            <WonPrizeBanners />
            {member ? <OffersSection /> : <JoinBanner />}
          </IsolatedSections>
        </Column>
        <Deferred>
          <IsolatedSections>
            <PrizesSection />
            <UseFirstSection />
            {member && (
              <ShortcutRow>
                <RewardsShortcut />
                <ReceiptsShortcut />
              </ShortcutRow>
            )}
            <SeasonalRecipesSection />
            <NearestStoreCard />
          </IsolatedSections>
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
