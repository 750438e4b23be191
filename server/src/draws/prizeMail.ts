import { formatInstant } from '@punnet/domain/format';

import { sendMemberMail } from '../members/memberMail';
import type { Job } from '../platform/feature';
import { selectCandidates } from './candidates';
import { getDraw } from './draws';

export const prizeOfferedMailJob: Job = {
  name: 'prize-offered-mail',
  async run(context, candidateId) {
    const { db, clock, settings } = context;
    const winner = await selectCandidates(db).where('id', '=', candidateId).executeTakeFirst();
    if (!winner?.memberId || !winner.claimBy || winner.status !== 'offered') {
      return;
    }
    const { prize } = await getDraw(db, winner.drawId, clock.now());
    const deadline = formatInstant(winner.claimBy, 'weekdayDayMonthTime', settings.chain.timeZone);
    await sendMemberMail(context, {
      memberId: winner.memberId,
      topic: 'account',
      subject: `You won: ${prize}`,
      heading: 'Your ticket was drawn',
      highlight: prize,
      paragraphs: [
        `Congratulations! Your ticket ${winner.ticketCode} is a winner.`,
        `Open Punnet and choose the store where you’ll collect your prize by ${deadline}. After that it passes to another member.`,
        'Claiming is free. We never ask for a payment or for bank details.',
      ],
    });
  },
};

export const prizeLapsedMailJob: Job = {
  name: 'prize-lapsed-mail',
  async run(context, candidateId) {
    const { db, clock } = context;
    const winner = await selectCandidates(db).where('id', '=', candidateId).executeTakeFirst();
    if (!winner?.memberId) {
      return;
    }
    const { prize } = await getDraw(db, winner.drawId, clock.now());
    const reason =
      winner.status === 'lapsed' ? 'it wasn’t claimed in time' : 'your card was blocked';
    await sendMemberMail(context, {
      memberId: winner.memberId,
      topic: 'account',
      subject: `Your prize has lapsed: ${prize}`,
      heading: 'Your prize has lapsed',
      paragraphs: [
        `We’re sorry. We can no longer hold the prize for your ticket ${winner.ticketCode}, because ${reason}.`,
      ],
    });
  },
};
