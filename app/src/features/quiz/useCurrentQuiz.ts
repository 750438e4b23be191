import { type Quiz, type QuizAttempt, quizRoutes } from '@punnet/domain/quiz';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { useMember } from '../../services/useMember';

export interface CurrentQuiz {
  quiz: Quiz | null;
  /** Null for a guest, and for a member who has not started. */
  attempt: QuizAttempt | null;
}

export function useCurrentQuiz(): Loadable<CurrentQuiz> {
  const member = useMember();
  const quizQuery = useApiQuery(quizRoutes.getCurrentQuiz, {});
  const quiz = quizQuery.data?.quiz ?? null;
  const attemptQuery = useApiQuery(
    quizRoutes.getQuizAttempt,
    { params: { id: quiz?.id ?? '' } },
    { enabled: quiz !== null },
  );

  if (!member || !quiz) {
    const { data, error, refetch } = quizQuery;
    return { data: data && { quiz, attempt: null }, error, refetch };
  }
  const { data, error, refetch } = attemptQuery;
  return { data: data && { quiz, attempt: data.attempt }, error, refetch };
}
