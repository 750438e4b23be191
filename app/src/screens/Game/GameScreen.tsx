import LuckyCrateDrawing from '@punnet/brand/drawings/lucky-crate.svg';
import { type GameSession, getGameAvailability } from '@punnet/domain/game';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { JoinButtons } from '../../features/account/MembersOnly';
import { useGameStatus } from '../../features/game/useGameStatus';
import { isRefusal } from '../../libs/apiError';
import { useMember } from '../../services/useMember';
import { GameIntro } from './GameIntro';
import { GamePage } from './GamePage';
import { GameResult } from './GameResult';
import { GameUnavailable } from './GameUnavailable';
import { type PlayMutation, usePlay } from './usePlay';

function GameStart({ play }: { play: PlayMutation }): ReactNode {
  const { t } = useTranslation();
  const statusQuery = useGameStatus();
  const status = statusQuery.data;
  const availability = status ? getGameAvailability(status) : 'closed';
  // Play stays until the server refuses it: the reply to the day's last play may have been lost.
  const canPlay =
    availability === 'open' ||
    (availability === 'limitReached' && !isRefusal(play.error, 'daily_limit'));

  if (status?.terms && canPlay) {
    return <GameIntro terms={status.terms} playsLeft={status.playsLeft} play={play} />;
  }
  return (
    <Screen toolbar={<Toolbar title={t('game.title')} />}>
      <QueryView query={statusQuery} skeleton={<DetailSkeleton />}>
        {() => availability !== 'open' && <GameUnavailable reason={availability} />}
      </QueryView>
    </Screen>
  );
}

function MemberGame({ memberId }: { memberId: string }): ReactNode {
  const [session, setSession] = useState<GameSession>();
  const [pageState, setPageState] = useState<'open' | 'finished' | 'failed'>('open');
  const handlePageError = useCallback(() => setPageState('failed'), []);
  const play = usePlay(memberId, {
    onStart(newSession) {
      setSession(newSession);
      setPageState('open');
    },
    onRefusal: () => setSession(undefined),
  });

  if (!session) {
    return <GameStart play={play} />;
  }
  if (pageState === 'open') {
    return (
      <GamePage
        ticket={session.ticket}
        onFinish={() => setPageState('finished')}
        onError={handlePageError}
      />
    );
  }
  return <GameResult session={session} hasPageFailed={pageState === 'failed'} play={play} />;
}

export function GameScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();

  if (member) {
    return <MemberGame memberId={member.id} />;
  }
  return (
    <Screen toolbar={<Toolbar title={t('game.title')} />}>
      <EmptyState
        drawing={LuckyCrateDrawing}
        title={t('game.joinTitle')}
        message={t('game.joinMessage')}
      >
        <JoinButtons />
      </EmptyState>
    </Screen>
  );
}
