import type { RouteResponse } from '@punnet/domain/api';
import { SECOND_MS } from '@punnet/domain/calendar';
import { type Answer, countAttemptSteps, type QuizAttempt, quizRoutes } from '@punnet/domain/quiz';
import { rewardRoutes } from '@punnet/domain/rewards';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useInvalidateDraws } from '../../features/draws/useDraws';
import { isRetryable } from '../../libs/apiError';
import { useApiCache } from '../../services/apiQueries';
import { useRuntime } from '../../services/runtime';

const ANSWER_RETRY_DELAY_MS = SECOND_MS;
const FINISH_RETRY_DELAY_MS = 5 * SECOND_MS;

type AttemptQueryData = RouteResponse<typeof quizRoutes.getQuizAttempt>;
type AttemptMutation<Input = void> = UseMutationResult<QuizAttempt, Error, Input>;

function useAttemptMutation<Input = void>(
  mutationFn: (input: Input) => Promise<QuizAttempt>,
  retryOptions?: Pick<UseMutationOptions, 'retry' | 'retryDelay'>,
): AttemptMutation<Input> {
  const apiCache = useApiCache();
  const queryClient = useQueryClient();
  const invalidateDraws = useInvalidateDraws();
  return useMutation({
    ...retryOptions,
    mutationFn,
    onSuccess(attempt) {
      const input = { params: { id: attempt.quizId } };
      const { queryKey } = apiCache.getQueryOptions(quizRoutes.getQuizAttempt, input);
      const cachedAttempt = queryClient.getQueryData<AttemptQueryData>(queryKey)?.attempt;
      // A delayed response must not hide a later question whose timer is running.
      if (cachedAttempt && countAttemptSteps(attempt) < countAttemptSteps(cachedAttempt)) {
        return;
      }
      apiCache.setData(quizRoutes.getQuizAttempt, input, { attempt });
      if (attempt.entry) {
        void invalidateDraws();
      }
      if (attempt.rewardId) {
        void apiCache.invalidate(rewardRoutes.listRewards);
      }
    },
    // If only the response was lost, a question's timer may already be running.
    onError: () => void apiCache.invalidate(quizRoutes.getQuizAttempt),
  });
}

export function useStartAttempt(quizId: string): AttemptMutation {
  const { api } = useRuntime();
  const params = { id: quizId };
  return useAttemptMutation(() => api.call(quizRoutes.startQuizAttempt, { params }));
}

/** Never retries, since that could start a timer after the member has put the phone away. */
export function useOpenQuestion(quizId: string): AttemptMutation<{ questionIndex: number }> {
  const { api } = useRuntime();
  const params = { id: quizId };
  return useAttemptMutation(body => api.call(quizRoutes.openQuizQuestion, { params, body }));
}

/** Resends the same answer while its question is open, until the server accepts or refuses it. */
export function useAnswerQuestion(
  quizId: string,
  isQuestionOpen: boolean,
): AttemptMutation<Answer> {
  const { api } = useRuntime();
  const params = { id: quizId };
  const mutation = useAttemptMutation((body: Answer) =>
    api.call(quizRoutes.answerQuizQuestion, { params, body }),
  );

  const { error, variables: answer, mutate } = mutation;
  useEffect(() => {
    if (!isQuestionOpen || !answer || !isRetryable(error)) {
      return;
    }
    const timer = setTimeout(() => mutate(answer), ANSWER_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isQuestionOpen, error, answer, mutate]);

  return mutation;
}

/** Retries, also after the screen has closed, so that leaving while offline ends the attempt too. */
export function useFinishAttempt(quizId: string): AttemptMutation {
  const { api } = useRuntime();
  const params = { id: quizId };
  return useAttemptMutation(() => api.call(quizRoutes.finishQuizAttempt, { params }), {
    retry: (_failureCount, error) => isRetryable(error),
    retryDelay: FINISH_RETRY_DELAY_MS,
  });
}
