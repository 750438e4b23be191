import type { ServerContext } from '../platform/context';

export async function exportProfileAndCard(
  { db }: ServerContext,
  memberId: string,
): Promise<object> {
  const profile = await db
    .selectFrom('member')
    .leftJoin('store', 'store.id', 'member.favouriteStoreId')
    .selectAll('member')
    .select('store.name as favouriteStoreName')
    .where('member.id', '=', memberId)
    .executeTakeFirstOrThrow();
  const card = await db
    .selectFrom('card')
    .select(['number', 'points', 'status'])
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  return { profile, card };
}
