import ConfettiDrawing from '@punnet/brand/drawings/confetti.svg';
import MixedCrateDrawing from '@punnet/brand/drawings/mixed-crate.svg';
import { type GameSession, getGameAvailability } from '@punnet/domain/game';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Headline } from '../../components/Headline';
import { HeroScreen } from '../../components/HeroScreen';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useGameStatus } from '../../features/game/useGameStatus';
import { RewardTicket } from '../../features/rewards/RewardTicket';
import { useAnnouncement } from '../../libs/useAnnouncement';
import { GameFigures } from './GameFigures';
import { GameHero } from './GameHero';
import { PlayButton } from './PlayButton';
import type { PlayMutation } from './usePlay';

interface GameResultProps {
  session: GameSession;
  hasPageFailed: boolean;
  play: PlayMutation;
}

export function GameResult({ session, hasPageFailed, play }: GameResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useGameStatus().data ?? session.game;
  const availability = getGameAvailability(status);
  const { reward, result } = session;
  const title = t(`game.${result}Title`);
  // A play whose reply was lost can be retried, even if it was the day's last.
  const canPlay = availability === 'open' || play.isError || play.isPending;
  const statusText =
    availability === 'open' ? t('game.eyebrow') : t(`game.unavailable.${availability}.title`);

  useAnnouncement(title);

  return (
    <HeroScreen
      title={t('game.title')}
      tint={reward ? 'cheese' : 'produce'}
      hero={<GameHero source={reward ? ConfettiDrawing : MixedCrateDrawing} />}
      footer={
        <Footer>
          {canPlay && <PlayButton label={t('game.playAgain')} play={play} />}
          <Button
            variant={canPlay ? 'link' : 'outline'}
            isCompact={canPlay}
            label={t('game.done')}
            onPress={() => navigation.goBack()}
          />
        </Footer>
      }
    >
      <Column gap="sm">
        <Row>
          <Chip label={statusText} />
        </Row>
        <Headline title={title} message={t(`game.${result}Message`)} />
      </Column>
      {reward && <RewardTicket reward={reward} />}
      {status.terms && <GameFigures terms={status.terms} playsLeft={status.playsLeft} />}
      {hasPageFailed && (
        <Notice icon="alert-circle-outline" tint="panel" message={t('game.pageFailed')} />
      )}
    </HeroScreen>
  );
}
