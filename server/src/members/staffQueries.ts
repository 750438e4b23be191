import { cardNumberSchema } from '@punnet/domain/card';
import type {
  ListPage,
  ListQuery,
  MemberChange,
  OfficeMember,
  OfficeMemberDetail,
} from '@punnet/domain/office';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import { listReplacedCardNumbers, selectCardIdByNumber } from '../card/cards';
import { selectListPage } from '../office/listPages';
import { buildPrefixCondition } from '../office/prefixCondition';
import type { Database } from '../platform/database/connection';
import type { DB } from '../platform/database/schema.generated';
import { createNotFoundError } from '../platform/http/httpError';
import { createPage, type Page, PAGE_QUERY_LIMIT } from '../platform/http/paging';

type MemberRow = Omit<OfficeMember, 'joinedAt'> & { createdAt: Date };

function selectMembers(db: Database): SelectQueryBuilder<DB, 'member' | 'card', MemberRow> {
  return db
    .selectFrom('member')
    .innerJoin('card', 'card.memberId', 'member.id')
    .select(['member.id', 'firstName', 'email', 'createdAt'])
    .select(eb => [
      jsonBuildObject({
        number: eb.ref('number'),
        points: eb.ref('points'),
        status: eb.ref('status'),
      }).as('card'),
      eb.selectFrom('store').select('name').whereRef('id', '=', 'favouriteStoreId').as('storeName'),
    ])
    .where('deletionRequestedAt', 'is', null);
}

function mapMemberRow({ createdAt, ...row }: MemberRow): OfficeMember {
  return { ...row, joinedAt: createdAt.toISOString() };
}

/** `q` is a current or replaced card number, or the start of an e-mail address. */
export async function searchMembers(
  db: Database,
  query: ListQuery,
): Promise<ListPage<OfficeMember>> {
  if (!query.q) {
    return { items: [], hasNextPage: false };
  }
  const { data: cardNumber } = cardNumberSchema.safeParse(query.q.replace(/[\s-]/g, ''));
  const matches = cardNumber
    ? selectMembers(db).where('card.id', '=', selectCardIdByNumber(cardNumber))
    : selectMembers(db)
        .where(buildPrefixCondition('email', query.q.toLowerCase()))
        .orderBy(sql`email collate "C"`, query.order);
  const page = await selectListPage(matches, query);
  return { ...page, items: page.items.map(mapMemberRow) };
}

export async function getMemberDetail(db: Database, memberId: string): Promise<OfficeMemberDetail> {
  const row = await selectMembers(db)
    .where('member.id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('member'));
  return { ...mapMemberRow(row), replacedCardNumbers: await listReplacedCardNumbers(db, memberId) };
}

/** Newest first. `cursor` is the id of the change to continue after. */
export async function getMemberChangePage(
  db: Database,
  memberId: string,
  cursor?: string,
): Promise<Page<MemberChange>> {
  const rows = await db
    .selectFrom('staffChangeMember')
    .innerJoin('staffChange', 'staffChange.id', 'changeId')
    .select(['id', 'summary', 'reason', 'staffEmail', 'createdAt'])
    .where('memberId', '=', memberId)
    .$if(cursor !== undefined, query => query.where('changeId', '<', Number(cursor)))
    .orderBy('changeId', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(
    rows.map(row => ({ ...row, id: String(row.id), createdAt: row.createdAt.toISOString() })),
  );
}
