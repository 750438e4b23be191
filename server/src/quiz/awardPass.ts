import { addDays, getLocalDate } from '@punnet/domain/calendar';
import type { ChainSettings } from '@punnet/domain/chain';
import { formatFaceValue } from '@punnet/domain/points';

import { enterDraw } from '../draws/entryWrites';
import type { Database } from '../platform/database/connection';
import { grantReward } from '../rewards/rewards';
import type { AttemptRecord } from './attempts';

/** Enters the quiz's draw, keeping any existing entry. Returns the id of the reward, if any. */
export async function awardPass(
  transaction: Database,
  { quiz: { drawId, reward }, memberId, participantId }: AttemptRecord,
  chain: ChainSettings,
  now: Date,
): Promise<string | null> {
  await enterDraw(transaction, { drawId, memberId, participantId, source: 'quiz' }, now);
  if (!reward) {
    return null;
  }
  return grantReward(transaction, {
    memberId,
    title: `${formatFaceValue(reward.valueCents, chain.currency)} voucher`,
    kind: 'voucher',
    source: 'quiz',
    valueCents: reward.valueCents,
    isAutomatic: true,
    expiresOn: addDays(getLocalDate(now, chain.timeZone), reward.validityDays),
    createdAt: now,
  });
}
