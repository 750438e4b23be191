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

const ITEM_CODE = sql`coalesce(${SCALE_ITEM_CODE}, code)`;

// Equal lines are grouped first, so that each is looked up once.
async function selectUnmatchedLines(db: Database): Promise<UnmatchedLine[]> {
  const { rows } = await sql<UnmatchedLine>`
    with line as (
      select kind, code, search_label, min(label) as label, count(*) as line_count
      from receipt_line
      where kind = 'item' and receipt_id = any(array(
        select id from receipt order by purchased_at desc limit ${sql.lit(COVERAGE_RECEIPT_COUNT)}
      ))
      group by kind, code, search_label
    ),
    item as (
      select *, ${ITEM_CODE} as item_code,
        min(search_label) over same_item <> max(search_label) over same_item as has_other_labels
      from line
      window same_item as (partition by ${ITEM_CODE})
    )
    select json_build_array(item_code, search_label)::text as id,
      min(label) as label, sum(line_count) as line_count,
      -- A code that several labels share names no single item, though a whole barcode may.
      case
        when search_label = '' or not has_other_labels then item_code
        when count(*) = 1 and min(code) <> item_code then min(code)
      end as code
    from item as line
    where ${LINE_PRODUCT_ID} is null and (code is not null or search_label <> '')
    group by item_code, has_other_labels, search_label
  `.execute(db);
  return rows;
}

export function registerUnmatchedLineRoutes(office: OfficeRouter): void {
  office.handleRead(officeUnmatchedLineRoutes.list, async ({ query }) => {
    const lines = await selectUnmatchedLines(office.context.db);
    return createListPage(lines, query, ({ code, label }) => [code, label].join(' '));
  });
}
