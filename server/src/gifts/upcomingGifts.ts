import { getLocalDate } from '@punnet/domain/calendar';
import { findUpcomingGift, type UpcomingGift } from '@punnet/domain/gifts';
import sortBy from 'lodash/sortBy.js';

import { getChainDate } from '../chain/chainDate';
import { getMember } from '../members/members';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { MemberCaller } from '../platform/http/callers';

async function hasPurchased(db: Database, memberId: string): Promise<boolean> {
  const purchase = await db
    .selectFrom('receipt')
    .select('id')
    .where('memberId', '=', memberId)
    .where('totalCents', '>', 0)
    .limit(1)
    .executeTakeFirst();
  return purchase !== undefined;
}

export async function listUpcomingGifts(
  context: ServerContext,
  { memberId, participantId }: MemberCaller,
): Promise<UpcomingGift[]> {
  const { db, settings } = context;
  const { createdAt } = await getMember(db, memberId);
  const membership = {
    joinedOn: getLocalDate(createdAt, settings.chain.timeZone),
    hasPurchased: await hasPurchased(db, memberId),
  };

  const campaigns = await db
    .selectFrom('giftCampaign')
    .leftJoin('giftDelivery as onlyDelivery', join =>
      join
        .onRef('campaignId', '=', 'giftCampaign.id')
        .on('participantId', '=', participantId)
        .on('occurrence', '=', 0),
    )
    .select(['id', 'name', 'trigger', 'startsOn', 'endsOn'])
    .where('isActive', '=', true)
    .where('dueOn', 'is not', null)
    .where('onlyDelivery.campaignId', 'is', null)
    .execute();

  const gifts = campaigns.flatMap(campaign => {
    const gift = findUpcomingGift(campaign, membership, getChainDate(context));
    return gift ? [{ ...campaign, ...gift }] : [];
  });
  return sortBy(gifts, gift => gift.date ?? '', 'name');
}
