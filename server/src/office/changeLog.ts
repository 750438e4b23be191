import type { ListPage, ListQuery, LoggedChange } from '@punnet/domain/office';
import { sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { selectListPage } from './listPages';

/** What a staff write did. Only `member` may identify a member, since the rest outlives a purge. */
export interface Change {
  /** In the past tense, such as `Blocked a card`. */
  summary: string;
  /** The changed record of the route's resource. Never a member's id. */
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
    const cardNumber = transaction
      .selectFrom('card')
      .select('number')
      .where('memberId', '=', member.id);
    await transaction
      .insertInto('staffChangeMember')
      .values({ changeId, memberId: member.id, reason: member.reason, cardNumber })
      .execute();
  }
}

export async function listChanges(db: Database, query: ListQuery): Promise<ListPage<LoggedChange>> {
  const isMatch = sql<boolean>`(
    strpos(lower(staff_email || ' ' || summary), lower(${query.q})) > 0
    or strpos(card_number, replace(${query.q}, ' ', '')) > 0
  )`;
  const changes = db
    .selectFrom('staffChange as change')
    .leftJoin('staffChangeMember as subject', 'subject.changeId', 'change.id')
    .selectAll('change')
    .select(['subject.reason', 'subject.cardNumber'])
    .$if(query.q !== '', builder => builder.where(isMatch))
    .orderBy('change.id', query.order);
  const { items, hasNextPage } = await selectListPage(changes, query);
  return {
    items: items.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })),
    hasNextPage,
  };
}

export async function exportStaffChanges({ db }: ServerContext, memberId: string): Promise<object> {
  const changesByStaff = await db
    .selectFrom('staffChangeMember')
    .innerJoin('staffChange', 'staffChange.id', 'staffChangeMember.changeId')
    .select(['summary', 'reason', 'createdAt'])
    .where('memberId', '=', memberId)
    .orderBy('changeId')
    .execute();
  return { changesByStaff };
}
