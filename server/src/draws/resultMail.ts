import { sendMemberMail } from '../members/memberMail';
import type { Job } from '../platform/feature';
import { lockDraw } from './drawWrites';
import { getEntry } from './entries';

const QUEUE_BATCH_SIZE = 500;

/** Tells an entrant who did not win. Winners get their own mail. */
export const resultMailJob: Job = {
  name: 'draw-result-mail',
  async run(context, entryId) {
    const entry = await context.db
      .selectFrom('drawEntry')
      .innerJoin('draw', 'draw.id', 'drawEntry.drawId')
      .select(['memberId', 'drawId', 'prize'])
      .where('drawEntry.id', '=', entryId)
      .executeTakeFirst();
    if (!entry?.memberId) {
      return;
    }
    const { outcome, ticketCode } = await getEntry(context, entry.memberId, entry.drawId);
    if (outcome !== 'lost') {
      return;
    }
    await sendMemberMail(context, {
      memberId: entry.memberId,
      topic: 'draws',
      subject: `The draw has been made: ${entry.prize}`,
      heading: 'Not this time',
      paragraphs: [
        `Thank you for taking part. Your ticket ${ticketCode} wasn’t among the winners, but every new draw gives you the same chance as everyone else.`,
        'You can turn these messages off in Profile.',
      ],
    });
  },
};

/** Queues the mail of one batch of entries, then itself for the next, to spread out a large draw. */
export const queueResultMailJob: Job = {
  name: 'queue-draw-result-mail',
  async run({ db, jobs }, drawId) {
    await db.transaction().execute(async transaction => {
      const draw = await lockDraw(transaction, drawId);
      const entries = await transaction
        .selectFrom('drawEntry')
        .select(['id', 'ticketCode', 'memberId'])
        .where('drawId', '=', drawId)
        .where('ticketCode', '>', draw.resultMailCursor)
        .orderBy('ticketCode')
        .limit(QUEUE_BATCH_SIZE)
        .execute();
      const resultMailCursor = entries.at(-1)?.ticketCode ?? draw.resultMailCursor;
      const entryIds = entries.filter(entry => entry.memberId !== null).map(entry => entry.id);

      await transaction
        .updateTable('draw')
        .set({ resultMailCursor })
        .where('id', '=', drawId)
        .execute();
      await jobs.enqueue(transaction, resultMailJob, entryIds);
      if (entries.length === QUEUE_BATCH_SIZE) {
        await jobs.enqueue(transaction, queueResultMailJob, [drawId]);
      }
    });
  },
};
