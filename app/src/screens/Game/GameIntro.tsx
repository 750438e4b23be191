import LuckyCrateDrawing from '@punnet/brand/drawings/lucky-crate.svg';
import { type GameTerms, PLAYS_PER_DAY } from '@punnet/domain/game';
import { formatFaceValue } from '@punnet/domain/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { Headline } from '../../components/Headline';
import { HeroScreen } from '../../components/HeroScreen';
import { Footer } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useChain } from '../../services/useChain';
import { GameFigures } from './GameFigures';
import { GameHero } from './GameHero';
import { PlayButton } from './PlayButton';
import type { PlayMutation } from './usePlay';

interface GameIntroProps {
  terms: GameTerms;
  playsLeft: number;
  play: PlayMutation;
}

export function GameIntro({ terms, playsLeft, play }: GameIntroProps): ReactNode {
  const { t } = useTranslation();
  const value = formatFaceValue(terms.voucherValueCents, useChain().currency);

  return (
    <HeroScreen
      title={t('game.title')}
      tint="butcher"
      hero={<GameHero source={LuckyCrateDrawing} />}
      footer={
        <Footer>
          <PlayButton label={t('game.play')} play={play} />
        </Footer>
      }
    >
      <Column gap="sm">
        <Row>
          <Chip label={t('game.eyebrow')} />
        </Row>
        <Headline title={t('game.title')} message={t('game.introMessage', { value })} />
      </Column>
      <GameFigures terms={terms} playsLeft={playsLeft} />
      <Fact icon="dice-outline" label={t('game.chanceLabel')} value={t('game.chanceValue')} />
      <Fact
        icon="ticket-outline"
        label={t('game.prizeLabel')}
        value={t('game.prizeValue', { count: terms.voucherValidityDays })}
      />
      <Fact
        icon="calendar-outline"
        label={t('game.limitLabel')}
        value={t('game.limitValue', { total: PLAYS_PER_DAY })}
      />
    </HeroScreen>
  );
}
