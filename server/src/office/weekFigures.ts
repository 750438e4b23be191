import { addDays, getInstantAt } from '@punnet/domain/calendar';
import type { WeekFigures } from '@punnet/domain/office';
import { sql } from 'kysely';

import type { ServerContext } from '../platform/context';

export async function getWeekFigures(
  { db, settings }: ServerContext,
  weekStart: string,
): Promise<WeekFigures> {
  const start = getInstantAt(weekStart, '00:00', settings.chain.timeZone);
  const end = getInstantAt(addDays(weekStart, 7), '00:00', settings.chain.timeZone);

  const members = await db
    .selectFrom('member')
    .select(sql<number>`count(*)`.as('newMemberCount'))
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .executeTakeFirstOrThrow();
  const sales = await db
    .selectFrom('receipt')
    .select(sql<number>`count(*) filter (where total_cents >= 0)`.as('receiptCount'))
    .select(sql<number>`coalesce(sum(total_cents), 0)`.as('salesCents'))
    .where('purchasedAt', '>=', start)
    .where('purchasedAt', '<', end)
    .executeTakeFirstOrThrow();
  const vouchers = await db
    .selectFrom('reward')
    .select(sql<number>`coalesce(sum(value_cents), 0)`.as('voucherCostCents'))
    .where('kind', '<>', 'gift')
    .where('usedAt', '>=', start)
    .where('usedAt', '<', end)
    .executeTakeFirstOrThrow();
  return { ...members, ...sales, ...vouchers };
}
