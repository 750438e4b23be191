import { type DrawKind, rankTickets } from '@punnet/domain/draws';
import { selectCandidates } from '@punnet/server/draws/candidates';
import { generateTicketCode, hashText } from '@punnet/server/draws/drawCrypto';
import { runDueDraws } from '@punnet/server/draws/drawing';
import { claimPrize } from '@punnet/server/draws/prizes';
import { createMember, findMemberIdByEmail, updateMember } from '@punnet/server/members/members';
import type { ServerContext } from '@punnet/server/platform/context';

import { demoEntrantNames } from './content/draws';
import { DEMO_STORE_CODE, getDemoId, isDemoId } from './demoIds';

const ENTRANT_JOIN_DATE = new Date('2024-01-15');

interface DemoDraw {
  id: string;
  kind: DrawKind;
  seed: string;
  winnerCount: number;
  opensAt: Date;
}

async function loadEntrant({ db }: ServerContext, firstName: string): Promise<string> {
  const email = `${firstName.toLowerCase()}.entrant@example.com`;
  const existingId = await findMemberIdByEmail(db, email);
  if (existingId) {
    return existingId;
  }
  const memberId = await createMember(
    db,
    { email, firstName, acceptRules: true },
    ENTRANT_JOIN_DATE,
  );
  await updateMember(db, memberId, { notifyDraws: false, notifyRewards: false });
  return memberId;
}

/** Assigns the tickets so that `memberIds` rank in order, which keeps the demo's history stable. */
async function insertRankedEntries(
  { db }: ServerContext,
  draw: DemoDraw,
  memberIds: string[],
): Promise<void> {
  const ticketCodes = memberIds.map(() => generateTicketCode(draw.kind));
  const entries = rankTickets([], ticketCodes, { ...draw, hashText }).map(
    ({ ticketCode }, index) => {
      const memberId = memberIds[index] ?? null;
      return {
        drawId: draw.id,
        ticketCode,
        memberId,
        participantId: db.selectFrom('member').select('participantId').where('id', '=', memberId),
        source: 'manual' as const,
        createdAt: draw.opensAt,
      };
    },
  );
  await db.insertInto('drawEntry').values(entries).execute();
}

/** Keeps the demo's history out of the inbox. A tilde sorts after every ticket code. */
async function skipResultMail({ db }: ServerContext, drawId: string): Promise<void> {
  await db.updateTable('draw').set({ resultMailCursor: '~' }).where('id', '=', drawId).execute();
}

async function claimEntrantPrizes(context: ServerContext, entrantIds: string[]): Promise<void> {
  const storeId = getDemoId('store', DEMO_STORE_CODE);
  const offers = await selectCandidates(context.db)
    .where('status', '=', 'offered')
    .where('claimBy', '>', context.clock.now())
    .execute();
  for (const { drawId, memberId } of offers) {
    if (memberId && entrantIds.includes(memberId)) {
      await claimPrize(context, { drawId, memberId, storeId });
    }
  }
}

/**
 * The demo member has entered the past draws without winning. An open draw has one entrant fewer
 * than it has prizes, so the first person to enter it at the workbench wins.
 */
export async function loadDemoDrawEntries(context: ServerContext, memberId: string): Promise<void> {
  const now = context.clock.now();
  const entrantIds = await Promise.all(demoEntrantNames.map(name => loadEntrant(context, name)));
  const emptyDraws = await context.db
    .selectFrom('draw')
    .selectAll()
    .where('opensAt', '<=', now)
    .where('drawnAt', 'is', null)
    .where('id', 'not in', context.db.selectFrom('drawEntryCounter').select('drawId'))
    .execute();

  for (const draw of emptyDraws.filter(({ id }) => isDemoId(id))) {
    if (draw.closesAt <= now) {
      await insertRankedEntries(context, draw, [...entrantIds, memberId]);
      await skipResultMail(context, draw.id);
    } else if (draw.winnerCount > 1) {
      await insertRankedEntries(context, draw, entrantIds.slice(0, draw.winnerCount - 1));
    }
  }
  await runDueDraws(context);
  await claimEntrantPrizes(context, entrantIds);
}
