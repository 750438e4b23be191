import { setTimeout as sleep } from 'node:timers/promises';

import { type RankedTicket, rankTickets } from '@punnet/domain/draws';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { hashText } from './drawCrypto';
import { lockDraw } from './drawWrites';
import { allocatePrizes } from './prizes';
import { readTicketBatches } from './record';
import { queueResultMailJob } from './resultMail';

/** Leaves most of the CPU to requests while a large draw is ranked. */
const BATCH_DELAY_MS = 3;

async function runDraw(
  context: ServerContext,
  transaction: Database,
  drawId: string,
  now: Date,
): Promise<void> {
  const draw = await lockDraw(transaction, drawId);
  // Another process drew it while this one waited for the lock.
  if (draw.drawnAt !== null) {
    return;
  }

  let ranking: RankedTicket[] = [];
  for await (const ticketCodes of readTicketBatches(transaction, drawId)) {
    ranking = rankTickets(ranking, ticketCodes, { ...draw, hashText });
    await sleep(BATCH_DELAY_MS);
  }
  if (ranking.length > 0) {
    await transaction
      .insertInto('drawCandidate')
      .values(ranking.map(({ ticketCode }, index) => ({ drawId, ticketCode, rank: index + 1 })))
      .execute();
  }
  await allocatePrizes(context, transaction, draw);
  await context.jobs.enqueue(transaction, queueResultMailJob, [drawId]);

  await transaction.updateTable('draw').set({ drawnAt: now }).where('id', '=', drawId).execute();
  await transaction
    .updateTable('drawEntry')
    .set({ participantId: null })
    .where('drawId', '=', drawId)
    .where('memberId', 'is', null)
    .where('participantId', 'is not', null)
    .execute();
}

/** Draws every closed draw, each in one transaction. */
export async function runDueDraws(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const dueDraws = await db
    .selectFrom('draw')
    .select('id')
    .where('drawnAt', 'is', null)
    .where('closesAt', '<=', now)
    .orderBy('closesAt')
    .execute();
  for (const { id } of dueDraws) {
    await db.transaction().execute(transaction => runDraw(context, transaction, id, now));
  }
}
