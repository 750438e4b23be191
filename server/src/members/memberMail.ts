import type { Member } from '@punnet/domain/members';

import type { ServerContext } from '../platform/context';
import { type MailContent, renderMail } from '../platform/mail/renderMail';
import { createUnsubscribeUrl } from './unsubscribeLink';

/** `account` mail is always sent: the member would lose something by missing it. */
export type MailTopic = 'account' | 'offers' | 'draws' | 'rewards';

export interface MemberMail extends Omit<MailContent, 'to' | 'unsubscribeUrl'> {
  memberId: string;
  topic: MailTopic;
}

function isTopicEnabled(member: Omit<Member, 'createdAt'>, topic: MailTopic): boolean {
  switch (topic) {
    case 'account':
      return true;
    case 'offers':
      return member.notifyOffers && member.marketingConsent;
    case 'draws':
      return member.notifyDraws;
    case 'rewards':
      return member.notifyRewards;
  }
}

/** Mails a member, unless they have turned the topic off or deleted their account. */
export async function sendMemberMail(
  { db, mailer, settings }: ServerContext,
  { memberId, topic, ...content }: MemberMail,
): Promise<void> {
  const member = await db
    .selectFrom('member')
    .selectAll()
    .where('id', '=', memberId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  if (!member || !isTopicEnabled(member, topic)) {
    return;
  }
  const paragraphs = [`Hello ${member.firstName},`, ...content.paragraphs];
  const unsubscribeUrl = topic === 'offers' ? createUnsubscribeUrl(settings, memberId) : undefined;
  await mailer.send(renderMail({ ...content, paragraphs, unsubscribeUrl, to: member.email }));
}
