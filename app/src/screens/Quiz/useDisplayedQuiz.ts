import { useState } from 'react';

import type { Loadable } from '../../components/QueryView';
import { type CurrentQuiz, useCurrentQuiz } from '../../features/quiz/useCurrentQuiz';
import { useServerTime } from '../../services/useServerTime';

/** The current quiz, except that an attempt on screen stays there when its draw closes. */
export function useDisplayedQuiz(): Loadable<CurrentQuiz> {
  const query = useCurrentQuiz();
  const now = useServerTime();
  const [attempted, setAttempted] = useState<CurrentQuiz>();
  const { quiz, attempt } = query.data ?? {};

  const isOpen = quiz && now < Date.parse(quiz.draw.closesAt);
  if (isOpen && attempt && attempt !== attempted?.attempt) {
    setAttempted({ quiz, attempt });
  }
  return attempted && attempted.quiz?.id !== quiz?.id ? { ...query, data: attempted } : query;
}
