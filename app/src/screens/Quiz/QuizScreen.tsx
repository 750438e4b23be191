import TrophyDrawing from '@punnet/brand/drawings/trophy.svg';
import type { Quiz, QuizAttempt } from '@punnet/domain/quiz';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DetailQueryView } from '../../components/DetailQueryView';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { QuizIntro } from './QuizIntro';
import { QuizPlay } from './QuizPlay';
import { QuizResult } from './QuizResult';
import { useDisplayedQuiz } from './useDisplayedQuiz';

function NoQuiz(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openProducts(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Kitchen', params: { section: 'products' } },
      { pop: true },
    );
  }

  return (
    <Screen toolbar={<Toolbar title={t('quiz.title')} />}>
      <EmptyState
        drawing={TrophyDrawing}
        title={t('quiz.noQuizTitle')}
        message={t('quiz.noQuizMessage')}
      >
        <Button label={t('quiz.browseProducts')} onPress={openProducts} />
      </EmptyState>
    </Screen>
  );
}

function AttemptView({ quiz, attempt }: { quiz: Quiz; attempt: QuizAttempt }): ReactNode {
  const isFinished = attempt.finishedAt !== null;
  const [isResultRequested, setIsResultRequested] = useState(isFinished);
  // The feedback on an answered last question stays until the member asks for the result.
  const endedUnanswered = isFinished && attempt.closedQuestions.at(-1)?.choiceIndex === null;

  if (isResultRequested || endedUnanswered) {
    return <QuizResult quiz={quiz} attempt={attempt} />;
  }
  return <QuizPlay quiz={quiz} attempt={attempt} onShowResult={() => setIsResultRequested(true)} />;
}

export function QuizScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDisplayedQuiz();

  return (
    <DetailQueryView title={t('quiz.title')} query={query}>
      {({ quiz, attempt }) => {
        if (!quiz) {
          return <NoQuiz />;
        }
        if (!attempt) {
          return <QuizIntro quiz={quiz} />;
        }
        return <AttemptView key={quiz.id} quiz={quiz} attempt={attempt} />;
      }}
    </DetailQueryView>
  );
}
