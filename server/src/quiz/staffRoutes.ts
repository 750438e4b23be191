import { getDrawStatus } from '@punnet/domain/draws';
import { type OfficeQuiz, officeQuizRoutes, type QuizDraw } from '@punnet/domain/office';
import { quizInputSchema } from '@punnet/domain/quiz';
import { sql } from 'kysely';

import { assertNoQuizOverlap } from '../draws/quizOverlap';
import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveResource } from '../office/serveResource';
import type { Database } from '../platform/database/connection';
import { createQuiz, deleteQuiz, removeQuizReward, updateQuiz } from './quizWrites';

async function selectOfficeQuizzes(
  db: Database,
  filter: { 'quiz.id'?: string },
  now: Date,
): Promise<OfficeQuiz[]> {
  const rows = await db
    .selectFrom('quiz')
    .innerJoin('draw', 'draw.id', 'quiz.drawId')
    .selectAll('quiz')
    .select(['prize', 'imageKey', 'opensAt', 'closesAt', 'drawnAt'])
    .select(
      sql<boolean>`exists (select from quiz_attempt where quiz_id = quiz.id)`.as('hasAttempts'),
    )
    .where(eb => eb.and(filter))
    .execute();
  return rows.map(({ rewardValueCents: valueCents, rewardValidityDays: validityDays, ...row }) => ({
    ...row,
    reward: valueCents !== null && validityDays !== null ? { valueCents, validityDays } : null,
    questions: quizInputSchema.shape.questions.parse(row.questions),
    status: getDrawStatus(row, now),
    opensAt: row.opensAt.toISOString(),
    closesAt: row.closesAt.toISOString(),
  }));
}

async function listAvailableDraws(db: Database, now: Date): Promise<QuizDraw[]> {
  const rows = await db
    .selectFrom('draw')
    .select(['id', 'prize', 'opensAt', 'closesAt', 'drawnAt'])
    .where('kind', '=', 'weekly')
    .where('closesAt', '>', now)
    .where('id', 'not in', db.selectFrom('quiz').select('drawId'))
    .orderBy('closesAt')
    .execute();
  return rows.map(row => ({
    ...row,
    status: getDrawStatus(row, now),
    closesAt: row.closesAt.toISOString(),
  }));
}

export function registerQuizStaffRoutes(office: OfficeRouter): void {
  const { clock } = office.context;

  serveResource(office, officeQuizRoutes, {
    noun: 'quiz',
    getLabel: quiz => quiz.title,
    async list(db, query) {
      const quizzes = await selectOfficeQuizzes(db, {}, clock.now());
      return createListPage(quizzes, query, quiz => `${quiz.title} ${quiz.prize}`);
    },
    find: async (db, id) => (await selectOfficeQuizzes(db, { 'quiz.id': id }, clock.now()))[0],
    async save(transaction, quiz, previous) {
      await (previous ? updateQuiz(transaction, quiz.id, quiz) : createQuiz(transaction, quiz));
      if (quiz.drawId !== previous?.drawId) {
        await assertNoQuizOverlap(transaction, quiz.drawId, 'drawId');
      }
    },
    delete: (transaction, { id }) => deleteQuiz(transaction, id),
  });

  office.handleWrite(officeQuizRoutes.removeReward, async (transaction, { params }) => {
    const { title } = await removeQuizReward(transaction, params.id);
    const summary = `Stopped the voucher of the quiz “${title}”`;
    return { response: {}, change: { summary, recordId: params.id } };
  });

  office.handleRead(officeQuizRoutes.listAvailableDraws, async () => ({
    items: await listAvailableDraws(office.context.db, clock.now()),
  }));
}
