import VoucherDrawing from '@punnet/brand/drawings/voucher.svg';
import { formatFaceValue } from '@punnet/domain/points';
import { QUESTION_COUNT, type Quiz, type QuizAttempt } from '@punnet/domain/quiz';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Drawing } from '../../components/Drawing';
import { Headline } from '../../components/Headline';
import { HeroScreen } from '../../components/HeroScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { WideCard } from '../../components/WideCard';
import { useChain } from '../../services/useChain';
import { AnswerReview } from './AnswerReview';
import { QuizDrawCard } from './QuizDrawCard';
import { ScoreHero } from './ScoreHero';

function RewardCard({ rewardId, valueCents }: { rewardId: string; valueCents: number }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useChain();
  const navigation = useNavigation();
  return (
    <WideCard
      art={<Drawing source={VoucherDrawing} width={48} />}
      eyebrow={t('quiz.result.rewardEyebrow')}
      title={t('quiz.voucher', { value: formatFaceValue(valueCents, currency) })}
      detail={t('quiz.result.rewardDetail')}
      onPress={() => navigation.navigate('Reward', { rewardId })}
    />
  );
}

export function QuizResult({ quiz, attempt }: { quiz: Quiz; attempt: QuizAttempt }): ReactNode {
  const { t } = useTranslation();
  const { passScore, rewardValueCents } = quiz;
  const { score, entry, rewardId, closedQuestions } = attempt;
  const hasPassed = score >= passScore;
  const headline = hasPassed
    ? {
        title: t(score === QUESTION_COUNT ? 'quiz.result.perfectTitle' : 'quiz.result.passedTitle'),
        message: t(`quiz.result.entryMessages.${entry?.source ?? 'none'}`),
      }
    : {
        title: t('quiz.result.failedTitle'),
        message: t('quiz.result.failedMessage', { passScore }),
      };

  return (
    <HeroScreen
      title={quiz.title}
      tint={hasPassed ? 'produce' : 'cheese'}
      hero={<ScoreHero score={score} hasPassed={hasPassed} />}
    >
      <Column gap="sm">
        <Row>
          <Chip label={quiz.title} />
        </Row>
        <Headline {...headline} />
      </Column>
      <Column gap="md">
        <QuizDrawCard draw={quiz.draw} ticketCode={entry?.ticketCode} />
        {rewardId !== null && rewardValueCents !== null && (
          <RewardCard rewardId={rewardId} valueCents={rewardValueCents} />
        )}
        <SectionHeader title={t('quiz.result.answersTitle')} />
        {closedQuestions.map(question => (
          <AnswerReview key={question.index} question={question} />
        ))}
      </Column>
    </HeroScreen>
  );
}
