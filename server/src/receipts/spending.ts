import { addDays, moment } from '@punnet/domain/calendar';
import type { MonthSpending } from '@punnet/domain/receipts';
import { sql } from 'kysely';
import rangeRight from 'lodash/rangeRight.js';
import sumBy from 'lodash/sumBy.js';

import type { Database } from '../platform/database/connection';
import { LINE_PRODUCT_ID } from './lineProduct';

const MONTH_COUNT = 6;

type SpendingRow = MonthSpending['departments'][number] & { month: string };

function getMonthStart(today: string, monthsAgo: number): string {
  return moment.utc(today).subtract(monthsAgo, 'months').format('YYYY-MM-01');
}

/** Oldest first, months without receipts included. A receipt's month is that of its store. */
export async function listMonthlySpending(
  db: Database,
  memberId: string,
  today: string,
): Promise<MonthSpending[]> {
  // A day early, since the first month starts before UTC midnight in some stores.
  const earliestTime = new Date(addDays(getMonthStart(today, MONTH_COUNT - 1), -1));
  const { rows } = await sql<SpendingRow>`
    select date_trunc('month', receipt.purchased_at at time zone store.time_zone)::date as month,
      (select department from product where id = ${LINE_PRODUCT_ID}) as department,
      sum(line.amount_cents) as spent_cents,
      sum(line.saved_cents) as saved_cents
    from receipt
    join store on store.id = receipt.store_id
    join receipt_line line on line.receipt_id = receipt.id
    where receipt.member_id = ${memberId} and receipt.purchased_at >= ${earliestTime}
    group by month, department
    order by spent_cents desc
  `.execute(db);

  return rangeRight(MONTH_COUNT).map(monthsAgo => {
    const month = getMonthStart(today, monthsAgo);
    const departments = rows.filter(row => row.month === month);
    return {
      month,
      spentCents: sumBy(departments, 'spentCents'),
      savedCents: sumBy(departments, 'savedCents'),
      departments,
    };
  });
}
