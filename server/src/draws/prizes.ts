import { addDays, addMilliseconds, DAY_MS } from '@punnet/domain/calendar';
import { CLAIM_PERIOD_DAYS, COLLECTION_PERIOD_DAYS, planStatusChanges } from '@punnet/domain/draws';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { grantReward } from '../rewards/rewards';
import { withdrawReward } from '../rewards/withdrawReward';
import { getStore } from '../stores/stores';
import { listDrawIdsWithOffers, selectCandidates } from './candidates';
import { lockDraw } from './drawWrites';
import { getEntry } from './entries';
import { prizeLapsedMailJob, prizeOfferedMailJob } from './prizeMail';

/** Ends overdue offers and offers the free prizes. The caller holds the draw's lock. */
export async function allocatePrizes(
  { clock, jobs }: ServerContext,
  transaction: Database,
  draw: { id: string; winnerCount: number },
): Promise<void> {
  const now = clock.now();
  const claimBy = addMilliseconds(now, CLAIM_PERIOD_DAYS * DAY_MS);
  const candidates = await selectCandidates(transaction).where('drawId', '=', draw.id).execute();

  for (const { id, status } of planStatusChanges(candidates, draw.winnerCount, now)) {
    await transaction
      .updateTable('drawCandidate')
      .set(status === 'offered' ? { status, claimBy } : { status })
      .where('id', '=', id)
      .execute();
    const mailJob = status === 'offered' ? prizeOfferedMailJob : prizeLapsedMailJob;
    await jobs.enqueue(transaction, mailJob, [id]);
  }
}

export async function reallocateUnclaimedPrizes(context: ServerContext): Promise<void> {
  for (const drawId of await listDrawIdsWithOffers(context.db)) {
    await context.db.transaction().execute(async transaction => {
      await allocatePrizes(context, transaction, await lockDraw(transaction, drawId));
    });
  }
}

/** Passes on each claimed prize that still awaits collection by a deleted or blocked winner. */
export async function reallocateUncollectablePrizes(context: ServerContext): Promise<void> {
  const claims = await selectCandidates(context.db)
    .innerJoin('reward', 'reward.id', 'candidate.rewardId')
    .clearSelect()
    .select(['candidate.id', 'candidate.drawId', 'reward.id as rewardId'])
    .where('isEligible', '=', false)
    .where('reward.usedAt', 'is', null)
    .where('reward.expiresOn', '>=', getChainDate(context))
    .execute();

  for (const { id, drawId, rewardId } of claims) {
    await context.db.transaction().execute(async transaction => {
      const draw = await lockDraw(transaction, drawId);
      // The card may have been unblocked since `claims` was read.
      const { isEligible } = await selectCandidates(transaction)
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (!isEligible && (await withdrawReward(transaction, rewardId))) {
        // Undoes the claim. The allocation then forfeits the offer like any other.
        await transaction
          .updateTable('drawCandidate')
          .set({ status: 'offered', claimedAt: null, storeId: null })
          .where('id', '=', id)
          .execute();
        await allocatePrizes(context, transaction, draw);
      }
    });
  }
}

/** Turns a member's prize into a gift reward. A repeat changes nothing. */
export async function claimPrize(
  context: ServerContext,
  { drawId, memberId, storeId }: { drawId: string; memberId: string; storeId: string },
): Promise<void> {
  const store = await getStore(context, storeId);

  await context.db.transaction().execute(async transaction => {
    const draw = await lockDraw(transaction, drawId);
    const entry = await getEntry({ ...context, db: transaction }, memberId, drawId);
    const now = context.clock.now();
    if (entry.rewardId !== null) {
      return;
    }
    if (entry.claimBy === null) {
      throw new HttpError(409, 'no_prize', 'You have no prize to claim in this draw.');
    }
    if (entry.outcome !== 'offered' || new Date(entry.claimBy) <= now) {
      throw new HttpError(409, 'claim_lapsed', 'Sorry, this prize can no longer be claimed.');
    }

    const rewardId = await grantReward(transaction, {
      memberId,
      title: draw.prize,
      kind: 'gift',
      source: 'draw',
      isAutomatic: false,
      contents: entry.basket.map(item => `${item.name}, ${item.portionLabel}`),
      storeName: store.name,
      imageKey: draw.imageKey,
      expiresOn: addDays(getChainDate(context), COLLECTION_PERIOD_DAYS),
      createdAt: now,
    });
    await transaction
      .updateTable('drawCandidate')
      .set({ status: 'claimed', claimedAt: now, storeId: store.id, rewardId })
      .where('drawId', '=', drawId)
      .where('ticketCode', '=', entry.ticketCode)
      .execute();
  });
}
