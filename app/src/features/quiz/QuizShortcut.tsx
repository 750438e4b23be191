import TrophyDrawing from '@punnet/brand/drawings/trophy.svg';
import { isTooLateToStart, QUESTION_COUNT } from '@punnet/domain/quiz';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '../../components/ShortcutTile';
import { useServerTime } from '../../services/useServerTime';
import { type CurrentQuiz, useCurrentQuiz } from './useCurrentQuiz';

function getStatusText({ quiz, attempt }: CurrentQuiz, now: number, t: TFunction): string {
  if (attempt?.finishedAt) {
    return t('quiz.shortcut.finished', { score: attempt.score, questionCount: QUESTION_COUNT });
  }
  if (attempt) {
    return t('quiz.shortcut.inProgress');
  }
  if (!quiz || isTooLateToStart(quiz.draw.closesAt, now)) {
    return t('quiz.shortcut.none');
  }
  return t('quiz.shortcut.open', { questionCount: QUESTION_COUNT });
}

export function QuizShortcut(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerTime();
  const { data } = useCurrentQuiz();

  return (
    <ShortcutTile
      drawing={TrophyDrawing}
      tint="cheese"
      title={data?.quiz?.title ?? t('quiz.title')}
      status={data ? getStatusText(data, now, t) : t('quiz.shortcut.idle')}
      onPress={() => navigation.navigate('Quiz')}
    />
  );
}
