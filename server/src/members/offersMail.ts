import { getInstantAt, getWeekStart } from '@punnet/domain/calendar';
import { formatDate, formatMoney } from '@punnet/domain/format';
import type { Offer } from '@punnet/domain/offers';
import { sql } from 'kysely';

import { getChainDate } from '../chain/chainDate';
import { getOfferSchedule } from '../offers/offerSchedule';
import { selectOfferStore } from '../offers/offerStore';
import type { ServerContext } from '../platform/context';
import type { Job } from '../platform/feature';
import type { MailRow } from '../platform/mail/renderMail';
import { sendMemberMail } from './memberMail';

const MONDAY_SEND_TIME = '08:00';
const QUEUE_BATCH_SIZE = 1000;
const MAX_LISTED_OFFER_COUNT = 8;

function formatOfferRow(offer: Offer, currency: string): MailRow {
  const regularPrice = formatMoney(offer.regularPriceCents, currency);
  const endDate = formatDate(offer.validTo, 'dayMonth');
  return {
    title: offer.title,
    detail: `${offer.product.unit}, usually ${regularPrice}, until ${endDate}`,
    value: formatMoney(offer.priceCents, currency),
  };
}

export const sendOffersMailJob: Job = {
  name: 'send-offers-mail',
  async run(context, memberId) {
    const member = await context.db
      .selectFrom('member')
      .select(['favouriteStoreId', 'postcode'])
      .where('id', '=', memberId)
      .executeTakeFirst();
    const store = member && (await selectOfferStore(context, member, {}));
    if (!store) {
      return;
    }
    const { currentOffers } = await getOfferSchedule(context, store);
    if (currentOffers.length === 0) {
      return;
    }

    await sendMemberMail(context, {
      memberId,
      topic: 'offers',
      subject: `This week’s offers at ${store.name}`,
      heading: 'This week’s member prices',
      paragraphs: [`Here are the biggest savings at ${store.name}. Every offer is in the app.`],
      rows: currentOffers
        .slice(0, MAX_LISTED_OFFER_COUNT)
        .map(offer => formatOfferRow(offer, context.settings.chain.currency)),
    });
  },
};

/** Marks a batch of members and queues their mail in one transaction. Returns the batch's size. */
function queueBatch({ db, jobs }: ServerContext, weekStart: string): Promise<number> {
  return db.transaction().execute(async transaction => {
    const { rows } = await sql<{ id: string }>`
      update member set offers_mail_week = ${weekStart}
      where id = any(array(
        select id from member
        where marketing_consent and notify_offers and deletion_requested_at is null
          and offers_mail_week < ${weekStart}
        order by offers_mail_week
        limit ${QUEUE_BATCH_SIZE}
        for no key update skip locked
      ))
      returning id
    `.execute(transaction);
    const memberIds = rows.map(row => row.id);
    await jobs.enqueue(transaction, sendOffersMailJob, memberIds);
    return memberIds.length;
  });
}

/** Queues this week's mail for every consenting member who has not had it. */
export async function queueOffersMail(context: ServerContext): Promise<void> {
  const { clock, settings } = context;
  const weekStart = getWeekStart(getChainDate(context));
  if (clock.now() < getInstantAt(weekStart, MONDAY_SEND_TIME, settings.chain.timeZone)) {
    return;
  }
  let queuedCount: number;
  do {
    queuedCount = await queueBatch(context, weekStart);
  } while (queuedCount === QUEUE_BATCH_SIZE);
}
