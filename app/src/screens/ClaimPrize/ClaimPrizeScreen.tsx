import TrophyDrawing from '@punnet/brand/drawings/trophy.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { MembersOnly } from '../../features/account/MembersOnly';
import { useClaimPrize } from '../../features/draws/entryMutations';
import { useDraw } from '../../features/draws/useDraws';
import type { ScreenProps } from '../../libs/routes';
import { ClaimForm } from './ClaimForm';

export function ClaimPrizeScreen({ route, navigation }: ScreenProps<'ClaimPrize'>): ReactNode {
  const { t } = useTranslation();
  const { drawId } = route.params;
  const query = useDraw(drawId);
  const claimPrize = useClaimPrize(drawId);
  // Stays true after success, so that the form remains while the screen closes.
  const isClaiming = claimPrize.isPending || claimPrize.isSuccess;
  const showDraw = (): void => navigation.popTo('Draw', { drawId });

  return (
    <Screen
      toolbar={<Toolbar title={t('draws.claim.title')} />}
      offlineMessage={t('draws.claim.offlineMessage')}
    >
      <MembersOnly
        drawing={TrophyDrawing}
        title={t('draws.claim.title')}
        message={t('draws.claim.guestMessage')}
      >
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {({ entry }) =>
            entry?.outcome === 'offered' || isClaiming ? (
              <ClaimForm
                isBusy={isClaiming}
                onSubmit={storeId => claimPrize.mutate({ storeId }, { onSuccess: showDraw })}
              />
            ) : (
              <EmptyState
                drawing={TrophyDrawing}
                title={t('draws.claim.nothingTitle')}
                message={t('draws.claim.nothingMessage')}
              >
                <Button label={t('draws.claim.showDraw')} onPress={showDraw} />
              </EmptyState>
            )
          }
        </QueryView>
      </MembersOnly>
    </Screen>
  );
}
