import { type Quiz, quizRoutes } from '@punnet/domain/quiz';
import { useState } from 'react';

import type { Loadable } from '../../components/QueryView';
import { type CurrentQuiz, useCurrentQuiz } from '../../features/quiz/useCurrentQuiz';
import { useApiQuery } from '../../services/apiQueries';
import { useServerTime } from '../../services/useServerTime';

/** The current quiz, except that an attempt on screen stays there when its draw closes. */
export function useDisplayedQuiz(): Loadable<CurrentQuiz> {
  const query = useCurrentQuiz();
  const now = useServerTime();
  const [retainedQuiz, setRetainedQuiz] = useState<Quiz>();
  const retainedAttempt = useApiQuery(
    quizRoutes.getQuizAttempt,
    { params: { id: retainedQuiz?.id ?? '' } },
    { enabled: retainedQuiz !== undefined },
  ).data?.attempt;

  const { quiz, attempt } = query.data ?? {};
  if (!retainedQuiz && quiz && attempt && now < Date.parse(quiz.draw.closesAt)) {
    setRetainedQuiz(quiz);
  }
  return retainedQuiz && retainedAttempt
    ? { ...query, data: { quiz: retainedQuiz, attempt: retainedAttempt } }
    : query;
}
