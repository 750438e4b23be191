import { countDaysBetween, getLocalDate, getWeekStart } from '@punnet/domain/calendar';
import { type QuizInput, quizInputSchema } from '@punnet/domain/quiz';
import type { ServerContext } from '@punnet/server/platform/context';
import { createQuiz } from '@punnet/server/quiz/quizWrites';
import { getQuestionProducts } from '@punnet/server/quiz/quizzes';

import { demoQuizzes } from './content/quizzes';
import { getDemoId, isDemoId } from './demoIds';

/** A Monday whose week has the first of `demoQuizzes`. */
const ROTATION_START = '2027-01-04';
const PASS_REWARD = { valueCents: 100, validityDays: 14 };

function buildWeekQuiz(drawId: string, weekStart: string): QuizInput {
  const weekNumber = countDaysBetween(ROTATION_START, weekStart) / 7;
  const quiz = demoQuizzes.at(weekNumber % demoQuizzes.length);
  if (!quiz) {
    throw new Error('demoQuizzes is empty');
  }
  const questions = quiz.questions.map(({ productCode, ...question }) => ({
    ...question,
    productId: getDemoId('product', productCode),
  }));
  return quizInputSchema.parse({ drawId, title: quiz.title, reward: PASS_REWARD, questions });
}

/** Gives a quiz to each of the demo's weekly draws that has none. */
export async function loadDemoQuizzes({ db, settings }: ServerContext): Promise<void> {
  const draws = await db
    .selectFrom('draw')
    .select(['id', 'closesAt'])
    .where('kind', '=', 'weekly')
    .where('id', 'not in', db.selectFrom('quiz').select('drawId'))
    .execute();

  for (const draw of draws.filter(({ id }) => isDemoId(id))) {
    const weekStart = getWeekStart(getLocalDate(draw.closesAt, settings.chain.timeZone));
    const quiz = buildWeekQuiz(draw.id, weekStart);
    // A demo product may have been archived in the back office.
    const productsById = await getQuestionProducts(db, quiz.questions);
    if (quiz.questions.every(({ productId }) => productsById.has(productId))) {
      await createQuiz(db, { ...quiz, id: getDemoId('quiz', draw.id) });
    }
  }
}
