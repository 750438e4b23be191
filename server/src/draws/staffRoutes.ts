import type { DrawInput } from '@punnet/domain/draws';
import {
  type Entrant,
  type OfficeDraw,
  officeDrawResultRoutes,
  officeDrawRoutes,
  type StaffRole,
} from '@punnet/domain/office';

import { getChainDate } from '../chain/chainDate';
import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveResource } from '../office/serveResource';
import { type Database, isConstraintViolation } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { listDraws } from './draws';
import { createDraw, updateDraw } from './drawWrites';
import { assertNoQuizOverlap } from './quizOverlap';
import { createRecordStream } from './record';
import { getEntryPage, listPendingPrizes, listWinners } from './staffResults';

async function selectOfficeDraws(
  db: Database,
  filter: Partial<Pick<OfficeDraw, 'id' | 'kind'>>,
  now: Date,
): Promise<OfficeDraw[]> {
  const rows = await db
    .selectFrom('draw')
    .select('id')
    .where(eb => eb.and(filter))
    .execute();
  const drawIds = rows.map(row => row.id);
  return (await listDraws(db, drawIds, now)).map(({ contest, ...draw }) => ({
    ...draw,
    contest: contest && { ...contest, houseProductIds: contest.houseBasket.map(item => item.id) },
  }));
}

function assertClosesInFuture({ closesAt }: DrawInput, now: Date): void {
  if (new Date(closesAt) <= now) {
    throw new HttpError(422, 'date_in_past', 'Choose a time that hasn’t passed.', 'closesAt');
  }
}

async function deleteDraw(transaction: Database, { id }: OfficeDraw): Promise<void> {
  try {
    await transaction.deleteFrom('draw').where('id', '=', id).execute();
  } catch (error) {
    if (
      isConstraintViolation(error, 'draw_entry_draw_id_fkey') ||
      isConstraintViolation(error, 'draw_entry_counter_draw_id_fkey')
    ) {
      throw new HttpError(409, 'draw_has_entries', 'Members have entered, so this draw must stay.');
    }
    if (isConstraintViolation(error, 'quiz_draw_id_fkey')) {
      throw new HttpError(409, 'draw_has_quiz', 'Delete or move this draw’s quiz first.');
    }
    throw error;
  }
}

/** Only an admin may know who holds a ticket. */
function redactEntrants<Item extends { member: Entrant }>(items: Item[], role: StaffRole): Item[] {
  return role === 'admin' ? items : items.map(item => ({ ...item, member: null }));
}

export function registerDrawStaffRoutes(office: OfficeRouter): void {
  const { context } = office;
  const { clock } = context;

  serveResource(office, officeDrawRoutes, {
    noun: 'draw',
    getLabel: draw => draw.prize,
    async list(db, query) {
      const draws = await selectOfficeDraws(db, { kind: query.kind }, clock.now());
      return createListPage(draws, query, draw => draw.prize);
    },
    find: async (db, id) => (await selectOfficeDraws(db, { id }, clock.now()))[0],
    async save(transaction, draw, previous) {
      assertClosesInFuture(draw, clock.now());
      if (previous) {
        await updateDraw(transaction, draw.id, draw, clock.now());
        await assertNoQuizOverlap(transaction, draw.id, 'closesAt');
      } else {
        await createDraw(transaction, draw, clock.now());
      }
    },
    delete: deleteDraw,
  });

  office.handleRead(officeDrawResultRoutes.listEntries, async ({ caller, query }) => {
    const page = await getEntryPage(context.db, query);
    return { ...page, items: redactEntrants(page.items, caller.role) };
  });

  office.handleRead(officeDrawResultRoutes.listWinners, async ({ caller, params }) => ({
    items: redactEntrants(await listWinners(context.db, params.id), caller.role),
  }));

  office.handleRead(officeDrawResultRoutes.getRecord, ({ params }) =>
    createRecordStream(context.db, params.id, clock.now()),
  );

  office.handleRead(officeDrawResultRoutes.listPendingPrizes, async () => ({
    items: await listPendingPrizes(context.db, getChainDate(context)),
  }));
}
