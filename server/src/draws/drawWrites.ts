import type { DrawInput } from '@punnet/domain/draws';
import type { Insertable, Selectable } from 'kysely';

import { type Database, isConstraintViolation } from '../platform/database/connection';
import type { Draw as DrawTable } from '../platform/database/schema.generated';
import { createNotFoundError, HttpError } from '../platform/http/httpError';
import { buildBasketJson } from './baskets';
import { generateSeed } from './drawCrypto';

async function buildDrawRow(
  db: Database,
  { contest, ...terms }: DrawInput,
  now: Date,
): Promise<Omit<Insertable<DrawTable>, 'seed'>> {
  return {
    ...terms,
    slotCount: contest?.slotCount ?? null,
    valueLimitCents: contest?.valueLimitCents ?? null,
    houseBasket:
      contest &&
      (await buildBasketJson(db, contest.houseProductIds, contest, 'contest.houseProductIds')),
    updatedAt: now,
  };
}

/** Returns the new draw's id. */
export async function createDraw(
  db: Database,
  input: DrawInput & { id?: string },
  now: Date,
): Promise<string> {
  const { id } = await db
    .insertInto('draw')
    .values({ ...(await buildDrawRow(db, input, now)), seed: generateSeed() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function assertNoQuiz(transaction: Database, drawId: string): Promise<void> {
  // Waits for a quiz that is being attached to the draw.
  await lockDraw(transaction, drawId);
  const quiz = await transaction
    .selectFrom('quiz')
    .select('id')
    .where('drawId', '=', drawId)
    .executeTakeFirst();
  if (quiz) {
    throw new HttpError(409, 'draw_has_quiz', 'Delete or move this draw’s quiz first.', 'kind');
  }
}

/** Refuses with 409 to change a draw that has opened, or the kind of one that has a quiz. */
export async function updateDraw(
  db: Database,
  drawId: string,
  input: DrawInput,
  now: Date,
): Promise<void> {
  if (input.kind !== 'weekly') {
    await assertNoQuiz(db, drawId);
  }
  try {
    await db
      .updateTable('draw')
      .set(await buildDrawRow(db, input, now))
      .where('id', '=', drawId)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('draw'));
  } catch (error) {
    if (isConstraintViolation(error, 'draw_terms_frozen')) {
      throw new HttpError(409, 'terms_frozen', 'This draw has opened, so its terms can’t change.');
    }
    throw error;
  }
}

/** Tells the database which draws have opened, so that it refuses direct edits of them too. */
export async function freezeOpenedDraws(db: Database, now: Date): Promise<void> {
  await db
    .updateTable('draw')
    .set({ updatedAt: now })
    .where('opensAt', '<=', now)
    .whereRef('updatedAt', '<', 'opensAt')
    .execute();
}

/** Serialises drawing, claiming and passing on prizes, and waits for entries in progress. */
export function lockDraw(transaction: Database, drawId: string): Promise<Selectable<DrawTable>> {
  return transaction
    .selectFrom('draw')
    .selectAll()
    .where('id', '=', drawId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('draw'));
}
