import type { GiftCampaignInput, GiftSchedule } from '@punnet/domain/gifts';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { createNotFoundError, HttpError } from '../platform/http/httpError';
import { getInitialProgress } from './progress';

const SCHEDULE_FIELDS = ['trigger', 'isActive', 'startsOn', 'endsOn'] as const;

function assertDateNotPast({ trigger, startsOn }: GiftSchedule, today: string): void {
  if (trigger === 'date' && startsOn < today) {
    throw new HttpError(422, 'date_in_past', 'Choose today or a later day.', 'startsOn');
  }
}

async function assertNoDeliveries(
  transaction: Database,
  campaignId: string,
  field: keyof GiftSchedule,
): Promise<void> {
  const delivery = await transaction
    .selectFrom('giftDelivery')
    .select('campaignId')
    .where('campaignId', '=', campaignId)
    .limit(1)
    .executeTakeFirst();
  if (delivery) {
    const message = 'Members already have this gift. Create a new campaign for another occasion.';
    throw new HttpError(409, 'campaign_started', message, field);
  }
}

/** Returns the new campaign's id. */
export async function createGiftCampaign(
  context: ServerContext,
  transaction: Database,
  campaign: GiftCampaignInput & { id?: string },
): Promise<string> {
  assertDateNotPast(campaign, getChainDate(context));
  const { id } = await transaction
    .insertInto('giftCampaign')
    .values({ ...campaign, ...getInitialProgress(context, campaign) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Gifts already given stay as they are. A changed schedule applies from today. */
export async function updateGiftCampaign(
  context: ServerContext,
  transaction: Database,
  { id, ...campaign }: GiftCampaignInput & { id: string },
): Promise<void> {
  const previous = await transaction
    .selectFrom('giftCampaign')
    .select(SCHEDULE_FIELDS)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('campaign'));

  const hasNewTrigger = campaign.trigger !== previous.trigger;
  const hasNewStart = campaign.startsOn !== previous.startsOn;
  if (hasNewTrigger) {
    await assertNoDeliveries(transaction, id, 'trigger');
  } else if (hasNewStart && campaign.trigger === 'date') {
    await assertNoDeliveries(transaction, id, 'startsOn');
  }
  if (hasNewTrigger || hasNewStart) {
    assertDateNotPast(campaign, getChainDate(context));
  }

  const isRescheduled = SCHEDULE_FIELDS.some(field => campaign[field] !== previous[field]);
  await transaction
    .updateTable('giftCampaign')
    .set({ ...campaign, ...(isRescheduled && getInitialProgress(context, campaign)) })
    .where('id', '=', id)
    .execute();
}
