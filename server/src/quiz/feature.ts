import {
  answerQuestion,
  finishAttempt,
  openQuestion,
  type QuizAttempt,
  quizRoutes,
} from '@punnet/domain/quiz';
import identity from 'lodash/identity.js';

import { assertCardActive } from '../card/cards';
import type { Feature } from '../platform/feature';
import { createNotFoundError } from '../platform/http/httpError';
import { exportAttempts } from './attempts';
import { type AttemptKey, startAttempt, type Transition, updateAttempt } from './attemptWrites';
import { findCurrentQuiz } from './quizzes';

export const quizFeature: Feature = {
  registerRoutes(router, context) {
    async function updateExistingAttempt(
      key: AttemptKey,
      transition: Transition,
    ): Promise<QuizAttempt> {
      const attempt = await updateAttempt(context, key, transition);
      if (!attempt) {
        throw createNotFoundError('quiz attempt');
      }
      return attempt;
    }

    router.handle(quizRoutes.getCurrentQuiz, async () => ({
      quiz: await findCurrentQuiz(context),
    }));

    router.handle(quizRoutes.startQuizAttempt, async ({ caller, params, reply }) => {
      assertCardActive(caller);
      const key = { quizId: params.id, memberId: caller.memberId };
      const result = await startAttempt(context, { ...key, participantId: caller.participantId });
      if (result === 'alreadyStarted') {
        void reply.code(200);
      }
      return updateExistingAttempt(key, identity);
    });

    router.handle(quizRoutes.getQuizAttempt, async ({ caller, params }) => {
      const key = { quizId: params.id, memberId: caller.memberId };
      return { attempt: await updateAttempt(context, key, identity) };
    });

    router.handle(quizRoutes.openQuizQuestion, ({ caller, params, body }) => {
      assertCardActive(caller);
      const key = { quizId: params.id, memberId: caller.memberId };
      return updateExistingAttempt(key, (progress, times) =>
        openQuestion(progress, body.questionIndex, times),
      );
    });

    router.handle(quizRoutes.answerQuizQuestion, ({ caller, params, body }) => {
      assertCardActive(caller);
      const key = { quizId: params.id, memberId: caller.memberId };
      return updateExistingAttempt(key, (progress, { now }) => answerQuestion(progress, body, now));
    });

    router.handle(quizRoutes.finishQuizAttempt, ({ caller, params }) => {
      const key = { quizId: params.id, memberId: caller.memberId };
      return updateExistingAttempt(key, (progress, { now }) => finishAttempt(progress, now));
    });
  },
  exportMemberData: exportAttempts,
};
