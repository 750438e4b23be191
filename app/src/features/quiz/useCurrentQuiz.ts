import { type Quiz, type QuizAttempt, quizRoutes } from '@punnet/domain/quiz';
import { useEffect } from 'react';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { useMember } from '../../services/useMember';
import { useServerTime } from '../../services/useServerTime';

export interface CurrentQuiz {
  quiz: Quiz | null;
  /** Null for a guest, and for a member who has not started. */
  attempt: QuizAttempt | null;
}

/** Refetched each minute while the cached quiz belongs to a closed draw. */
export function useCurrentQuiz(): Loadable<CurrentQuiz> {
  const member = useMember();
  const now = useServerTime();
  const quizQuery = useApiQuery(quizRoutes.getCurrentQuiz, {});
  const quiz = quizQuery.data?.quiz ?? null;
  const attemptQuery = useApiQuery(
    quizRoutes.getQuizAttempt,
    { params: { id: quiz?.id ?? '' } },
    { enabled: quiz !== null },
  );

  const { refetch: refetchQuiz } = quizQuery;
  const hasClosed = quiz !== null && now > Date.parse(quiz.draw.closesAt);
  useEffect(() => {
    if (hasClosed) {
      void refetchQuiz();
    }
  }, [hasClosed, refetchQuiz, now]);

  if (!member || !quiz) {
    const { data, error, refetch } = quizQuery;
    return { data: data && { quiz, attempt: null }, error, refetch };
  }
  const { data, error, refetch } = attemptQuery;
  return { data: data && { quiz, attempt: data.attempt }, error, refetch };
}
