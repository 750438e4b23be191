import { z } from 'zod';

import { defineRoute, emptySchema, idParamsSchema, idSchema } from '../../api';
import { drawSchema } from '../../draws';
import { quizInputSchema } from '../../quiz';
import { defineResourceRoutes } from '../resource';

const quizDrawSchema = drawSchema.pick({ id: true, prize: true, closesAt: true, status: true });
export type QuizDraw = z.infer<typeof quizDrawSchema>;

/** A quiz with the prize, dates and status of its draw. */
const officeQuizSchema = z.object({
  ...quizInputSchema.shape,
  ...drawSchema.pick({ prize: true, imageKey: true, opensAt: true, closesAt: true, status: true })
    .shape,
  id: idSchema,
  hasAttempts: z.boolean(),
});
export type OfficeQuiz = z.infer<typeof officeQuizSchema>;

export const officeQuizRoutes = {
  ...defineResourceRoutes({
    name: 'quizzes',
    access: 'editor',
    record: officeQuizSchema,
    input: quizInputSchema,
    sortFields: ['closesAt', 'opensAt', 'title'],
  }),
  removeReward: defineRoute({
    method: 'DELETE',
    path: '/office/api/quizzes/:id/reward',
    access: 'editor',
    summary: 'Stop giving a voucher for a pass, even if the quiz has been played',
    params: idParamsSchema,
    response: emptySchema,
  }),
  listAvailableDraws: defineRoute({
    method: 'GET',
    path: '/office/api/quiz-draws',
    access: 'editor',
    summary: 'List the weekly draws that have no quiz and have not closed, earliest first',
    response: z.object({ items: z.array(quizDrawSchema) }),
  }),
};
