import { addDays, getInstantAt } from '@punnet/domain/calendar';
import { formatDate } from '@punnet/domain/format';
import type { Reward } from '@punnet/domain/rewards';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';

import { getChainDate } from '../chain/chainDate';
import { sendMemberMail } from '../members/memberMail';
import type { ServerContext } from '../platform/context';
import type { Job } from '../platform/feature';
import type { MailRow } from '../platform/mail/renderMail';
import { listAvailableRewards } from './rewards';

const NOTICE_DAYS = 3;
const SEND_TIME = '09:00';
const QUEUE_BATCH_SIZE = 1000;

function describeRedemption({ storeName, isAutomatic }: Reward): string {
  if (storeName) {
    return `Collect it at ${storeName}`;
  }
  return isAutomatic ? 'Applied automatically at checkout' : 'Ask for it at the checkout';
}

function formatRewardRow(reward: Reward): MailRow {
  return {
    title: reward.title,
    detail: describeRedemption(reward),
    value: `Until ${formatDate(reward.expiresAt, 'dayMonth')}`,
  };
}

export const sendExpiryReminderJob: Job = {
  name: 'send-expiry-reminder',
  async run(context, memberId) {
    const today = getChainDate(context);
    const rewards = await listAvailableRewards(context.db, memberId, today);
    const rows = rewards
      .filter(reward => reward.expiresAt <= addDays(today, NOTICE_DAYS))
      .map(formatRewardRow);
    if (rows.length === 0) {
      return;
    }

    await sendMemberMail(context, {
      memberId,
      topic: 'rewards',
      subject: rows.length === 1 ? 'Your reward expires soon' : 'Your rewards expire soon',
      heading: 'Don’t miss out',
      paragraphs: ['There’s still time. Show your card by the end of the last day.'],
      rows,
    });
  },
};

/** Marks a batch of rewards and queues their members' mail. Returns the batch's size. */
function queueBatch({ db, jobs }: ServerContext, today: string): Promise<number> {
  return db.transaction().execute(async transaction => {
    const { rows } = await sql<{ memberId: string }>`
      update reward set is_reminder_queued = true
      where id = any(array(
        select id from reward
        where used_at is null and not is_reminder_queued
          and expires_on between ${today} and ${addDays(today, NOTICE_DAYS)}
        order by expires_on, member_id
        limit ${QUEUE_BATCH_SIZE}
        for no key update skip locked
      ))
      returning member_id
    `.execute(transaction);
    await jobs.enqueue(transaction, sendExpiryReminderJob, uniq(rows.map(row => row.memberId)));
    return rows.length;
  });
}

/** Queues a reminder for each member with an unspent reward that has entered its last days. */
export async function queueExpiryReminders(context: ServerContext): Promise<void> {
  const today = getChainDate(context);
  if (context.clock.now() < getInstantAt(today, SEND_TIME, context.settings.chain.timeZone)) {
    return;
  }
  let rewardCount: number;
  do {
    rewardCount = await queueBatch(context, today);
  } while (rewardCount === QUEUE_BATCH_SIZE);
}
