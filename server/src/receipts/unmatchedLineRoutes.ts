import {
  COVERAGE_RECEIPT_COUNT,
  officeUnmatchedLineRoutes,
  type UnmatchedLine,
} from '@punnet/domain/office';
import { sql } from 'kysely';

import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import type { Database } from '../platform/database/connection';
import { LINE_PRODUCT_ID, SCALE_ITEM_CODE } from './lineProduct';

// Equal lines are grouped first, so that each is looked up once.
async function selectUnmatchedLines(db: Database): Promise<UnmatchedLine[]> {
  const { rows } = await sql<Omit<UnmatchedLine, 'id'>>`
    with line as (
      select kind, code, search_label, min(label) as label, count(*) as line_count
      from receipt_line
      where kind = 'item' and receipt_id = any(array(
        select id from receipt order by purchased_at desc limit ${sql.lit(COVERAGE_RECEIPT_COUNT)}
      ))
      group by kind, code, search_label
    )
    select coalesce(${SCALE_ITEM_CODE}, code) as code, min(label) as label,
      sum(line_count) as line_count
    from line
    where ${LINE_PRODUCT_ID} is null and (code is not null or search_label <> '')
    group by 1, search_label
  `.execute(db);
  return rows.map(row => ({ ...row, id: JSON.stringify([row.label, row.code]) }));
}

export function registerUnmatchedLineRoutes(office: OfficeRouter): void {
  office.handleRead(officeUnmatchedLineRoutes.list, async ({ query }) => {
    const lines = await selectUnmatchedLines(office.context.db);
    return createListPage(lines, query, ({ code, label }) => [code, label].join(' '));
  });
}
