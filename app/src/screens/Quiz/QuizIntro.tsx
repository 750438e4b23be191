import StopwatchDrawing from '@punnet/brand/drawings/stopwatch.svg';
import TrophyDrawing from '@punnet/brand/drawings/trophy.svg';
import { formatFaceValue } from '@punnet/domain/points';
import {
  getStartDeadline,
  isTooLateToStart,
  QUESTION_COUNT,
  QUESTION_DURATION_SECONDS,
  type Quiz,
} from '@punnet/domain/quiz';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Fact } from '../../components/Fact';
import { Figures } from '../../components/Figures';
import { Headline } from '../../components/Headline';
import { HeroDrawing, HeroScreen } from '../../components/HeroScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Toolbar } from '../../components/Toolbar';
import { useChain } from '../../services/useChain';
import { useServerTime } from '../../services/useServerTime';
import { QuizDrawCard } from './QuizDrawCard';
import { StartFooter } from './StartFooter';
import { useIsCompactLayout } from './useIsCompactLayout';

function TooLate({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen toolbar={<Toolbar title={quiz.title} />}>
      <EmptyState
        drawing={StopwatchDrawing}
        title={t('quiz.intro.tooLateTitle')}
        message={t('quiz.intro.tooLateMessage')}
      >
        <Button
          label={t('quiz.intro.showDraw')}
          onPress={() => navigation.navigate('Draw', { drawId: quiz.draw.id })}
        />
      </EmptyState>
    </Screen>
  );
}

export function QuizIntro({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const { currency, formatInstant } = useChain();
  const navigation = useNavigation();
  const now = useServerTime();
  const isCompact = useIsCompactLayout();
  const { draw, passScore, rewardValueCents } = quiz;
  if (isTooLateToStart(draw.closesAt, now)) {
    return <TooLate quiz={quiz} />;
  }

  const message =
    rewardValueCents === null
      ? t('quiz.intro.message', { passScore })
      : t('quiz.intro.messageWithReward', {
          passScore,
          value: formatFaceValue(rewardValueCents, currency),
        });
  const figures = [
    { value: String(QUESTION_COUNT), label: t('quiz.intro.questions') },
    {
      value: t('quiz.intro.seconds', { seconds: QUESTION_DURATION_SECONDS }),
      label: t('quiz.intro.perQuestion'),
    },
    { value: String(passScore), label: t('quiz.intro.toPass') },
  ];

  return (
    <HeroScreen
      title={quiz.title}
      tint="cheese"
      hero={<HeroDrawing source={TrophyDrawing} height={isCompact ? 110 : 200} />}
      footer={<StartFooter quiz={quiz} />}
    >
      <Headline title={quiz.title} message={message} />
      <Notice icon="alert-circle-outline" message={t('quiz.intro.warning')} />
      <Figures figures={figures} />
      <QuizDrawCard draw={draw} />
      <Column gap="md">
        <Fact
          icon="calendar-outline"
          label={t('quiz.intro.startBefore')}
          value={formatInstant(getStartDeadline(draw.closesAt), 'weekdayDayMonthTime')}
        />
        <Fact
          icon="shield-checkmark-outline"
          label={t('quiz.intro.rulesLabel')}
          value={t('draws.facts.rulesLink')}
          onPress={() => navigation.navigate('DrawRules', { drawId: draw.id })}
        />
      </Column>
    </HeroScreen>
  );
}
