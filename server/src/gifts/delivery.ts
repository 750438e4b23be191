import { setTimeout as sleep } from 'node:timers/promises';

import { addDays } from '@punnet/domain/calendar';
import { type NotNull, sql } from 'kysely';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { grantRewardToMembers } from '../rewards/bulkGrants';
import { getProgressAfterPass } from './progress';
import { type DueCampaign, listNextRecipients, RECIPIENT_BATCH_SIZE } from './recipients';

/** Leaves the database to the tills between two full batches. */
const BATCH_PAUSE_MS = 25;

type BatchOutcome = 'moreRecipients' | 'moreDays' | 'finished';

/** Undefined if the campaign is not due, or another process is delivering it. */
function lockDueCampaign(
  transaction: Database,
  campaignId: string,
  today: string,
): Promise<DueCampaign | undefined> {
  return transaction
    .selectFrom('giftCampaign')
    .select(['id', 'name', 'trigger', 'isActive', 'startsOn', 'endsOn'])
    .select(['rewardTitle', 'rewardKind', 'valueCents', 'imageKey', 'validityDays'])
    .select(['dueOn', 'cursorId', sql<string>`cursor_at::text`.as('cursorAt')])
    .where('id', '=', campaignId)
    .where('isActive', '=', true)
    .where('dueOn', '<=', today)
    .forNoKeyUpdate()
    .skipLocked()
    .$narrowType<{ dueOn: NotNull }>()
    .executeTakeFirst();
}

/** The primary key of gift_delivery leaves out the participants who already have the gift. */
async function grantGifts(
  context: ServerContext,
  transaction: Database,
  campaign: DueCampaign,
  memberIds: string[],
): Promise<void> {
  const now = context.clock.now();
  const occurrence = campaign.trigger === 'anniversary' ? Number(campaign.dueOn.slice(0, 4)) : 0;
  const { rows } = await sql<{ memberId: string }>`
    insert into gift_delivery (campaign_id, participant_id, occurrence, member_id, delivered_at)
    select ${campaign.id}, participant_id, ${occurrence}, id, ${now}
    from member where id = any(${memberIds})
    on conflict do nothing
    returning member_id
  `.execute(transaction);

  const newMemberIds = rows.map(row => row.memberId);
  await grantRewardToMembers(transaction, newMemberIds, {
    title: campaign.rewardTitle,
    kind: campaign.rewardKind,
    source: 'loyalty',
    valueCents: campaign.valueCents,
    isAutomatic: campaign.rewardKind !== 'gift',
    imageKey: campaign.imageKey,
    expiresOn: addDays(getChainDate(context), campaign.validityDays),
    createdAt: now,
  });
}

async function deliverBatch(
  context: ServerContext,
  transaction: Database,
  campaignId: string,
): Promise<BatchOutcome> {
  const today = getChainDate(context);
  const campaign = await lockDueCampaign(transaction, campaignId, today);
  if (!campaign) {
    return 'finished';
  }

  const { timeZone } = context.settings.chain;
  const recipients = await listNextRecipients(transaction, campaign, timeZone);
  const memberIds = recipients.map(recipient => recipient.memberId);
  await grantGifts(context, transaction, campaign, memberIds);

  const update = transaction.updateTable('giftCampaign').where('id', '=', campaignId);
  const lastOfFullBatch = recipients[RECIPIENT_BATCH_SIZE - 1];
  if (lastOfFullBatch) {
    const { cursorAt, cursorId } = lastOfFullBatch;
    await update.set({ cursorAt, cursorId }).execute();
    return 'moreRecipients';
  }
  await update.set(getProgressAfterPass(context, campaign)).execute();
  return campaign.trigger === 'anniversary' && campaign.dueOn < today ? 'moreDays' : 'finished';
}

async function deliverCampaign(context: ServerContext, campaignId: string): Promise<void> {
  let outcome: BatchOutcome;
  do {
    outcome = await context.db
      .transaction()
      .execute(transaction => deliverBatch(context, transaction, campaignId));
    if (outcome === 'moreRecipients') {
      await sleep(BATCH_PAUSE_MS);
    }
  } while (outcome !== 'finished');
}

export async function deliverDueGifts(context: ServerContext): Promise<void> {
  const campaigns = await context.db
    .selectFrom('giftCampaign')
    .select('id')
    .where('isActive', '=', true)
    .where('dueOn', '<=', getChainDate(context))
    .execute();
  for (const { id } of campaigns) {
    await deliverCampaign(context, id);
  }
}
