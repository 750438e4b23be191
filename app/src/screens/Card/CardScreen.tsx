import MemberCardDrawing from '@punnet/brand/drawings/member-card.svg';
import PadlockDrawing from '@punnet/brand/drawings/padlock.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen, ScrollBody } from '../../components/Screen';
import { ShortcutRow } from '../../components/ShortcutTile';
import { ListSkeleton } from '../../components/Skeleton';
import { TabToolbar } from '../../components/Toolbar';
import { MembersOnly } from '../../features/account/MembersOnly';
import { useCard } from '../../features/card/CardProvider';
import { ReceiptsShortcut } from '../../features/receipts/ReceiptsShortcut';
import { RewardsShortcut } from '../../features/rewards/RewardsShortcut';
import { useIsOnline } from '../../libs/network';
import { CardTicket } from './CardTicket';
import { NewReceiptCard } from './NewReceiptCard';
import { VoucherProgress } from './VoucherProgress';

function CardContent(): ReactNode {
  const { t } = useTranslation();
  const { card, error, refresh } = useCard();
  const isOnline = useIsOnline();

  if (!card) {
    const isLoading = isOnline && !error;
    return isLoading ? (
      <ListSkeleton rowCount={1} rowHeight={440} />
    ) : (
      <ErrorState error={error} onRetry={refresh} />
    );
  }
  return (
    <ScrollBody>
      {card.status === 'blocked' ? (
        <EmptyState
          drawing={PadlockDrawing}
          title={t('card.blockedTitle')}
          message={t('card.blockedMessage')}
        />
      ) : (
        <CardTicket card={card} />
      )}
      <Deferred>
        <NewReceiptCard />
        <VoucherProgress points={card.points} />
        <ShortcutRow>
          <RewardsShortcut />
          <ReceiptsShortcut />
        </ShortcutRow>
      </Deferred>
    </ScrollBody>
  );
}

export function CardScreen(): ReactNode {
  const { t } = useTranslation();
  const isCardActive = useCard().card?.status === 'active';
  return (
    <Screen
      toolbar={<TabToolbar title={t('card.title')} />}
      offlineMessage={isCardActive ? t('card.offlineBanner') : undefined}
    >
      <MembersOnly
        drawing={MemberCardDrawing}
        title={t('card.joinTitle')}
        message={t('card.joinMessage')}
      >
        <CardContent />
      </MembersOnly>
    </Screen>
  );
}
