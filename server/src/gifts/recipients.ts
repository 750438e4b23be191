import { addDays, getInstantAt } from '@punnet/domain/calendar';
import { type GiftCampaignInput, listAnniversaryDays } from '@punnet/domain/gifts';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../platform/database/connection';

export const RECIPIENT_BATCH_SIZE = 500;

interface Cursor {
  /** A timestamp as text, because a Date would drop its microseconds. */
  cursorAt: string;
  cursorId: string;
}

export interface DueCampaign extends GiftCampaignInput, Cursor {
  id: string;
  dueOn: string;
}

interface Recipient extends Cursor {
  memberId: string;
}

function buildMemberQuery(cursor: Cursor, condition: RawBuilder<unknown>): RawBuilder<Recipient> {
  return sql`
    select id as member_id, created_at::text as cursor_at, id as cursor_id
    from member
    where (created_at, id) > (${cursor.cursorAt}, ${cursor.cursorId})
      and deletion_requested_at is null
      and ${condition}
    order by created_at, id
    limit ${RECIPIENT_BATCH_SIZE}
  `;
}

function buildFirstPurchaseQuery(cursor: Cursor, endsAt: Date | null): RawBuilder<Recipient> {
  return sql`
    select member_id, received_at::text as cursor_at, receipt.id as cursor_id
    from receipt join member on member.id = member_id
    where (received_at, receipt.id) > (${cursor.cursorAt}, ${cursor.cursorId})
      and received_at < ${endsAt ?? 'infinity'}
      and deletion_requested_at is null
      and receipt.id = (
        select id from receipt purchase
        where purchase.member_id = receipt.member_id and purchase.total_cents > 0
        order by purchase.received_at, purchase.id
        limit 1
      )
    order by received_at, receipt.id
    limit ${RECIPIENT_BATCH_SIZE}
  `;
}

function buildRecipientQuery(campaign: DueCampaign, timeZone: string): RawBuilder<Recipient> {
  const { trigger, dueOn, endsOn } = campaign;
  const getDayEnd = (date: string): Date => getInstantAt(addDays(date, 1), '00:00', timeZone);

  switch (trigger) {
    case 'firstPurchase':
      return buildFirstPurchaseQuery(campaign, endsOn === null ? null : getDayEnd(endsOn));
    case 'date':
      return buildMemberQuery(campaign, sql`created_at < ${getDayEnd(dueOn)}`);
    case 'anniversary':
      return buildMemberQuery(
        campaign,
        sql`created_at < ${getInstantAt(dueOn, '00:00', timeZone)} and
          to_char(created_at at time zone ${timeZone}, 'MM-DD') = any(${listAnniversaryDays(dueOn)})`,
      );
  }
}

/** The next batch of members who qualify for the gift. Some may have it already. */
export async function listNextRecipients(
  db: Database,
  campaign: DueCampaign,
  timeZone: string,
): Promise<Recipient[]> {
  const { rows } = await buildRecipientQuery(campaign, timeZone).execute(db);
  return rows;
}
