import type { Database } from '../platform/database/connection';

/** What a staff write did. Only `member` may identify a member, since the rest outlives a purge. */
export interface Change {
  /** In the past tense, such as `Blocked a card`. */
  summary: string;
  /** The record of the route's resource that the entry links to. Never a member's id. */
  recordId?: string;
  changedFields?: string[];
  member?: { id: string; reason?: string };
}

interface ChangeOrigin {
  staffEmail: string;
  resource: string;
  createdAt: Date;
}

export async function recordChange(
  transaction: Database,
  { member, changedFields = [], ...change }: Change,
  origin: ChangeOrigin,
): Promise<void> {
  const { id: changeId } = await transaction
    .insertInto('staffChange')
    .values({ ...change, ...origin, changedFields })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (member) {
    await transaction
      .insertInto('staffChangeMember')
      .values({ changeId, memberId: member.id, reason: member.reason })
      .execute();
  }
}
