import { sql } from 'kysely';

/** A scale barcode is an EAN-13 that starts with 2. Its last six digits hold a price or a weight. */
export const SCALE_ITEM_CODE = sql`case when line.code ~ '^2[0-9]{12}$' then left(line.code, 7) end`;

/** The product of `receipt_line as line`, or null. Every match is exact. */
export const LINE_PRODUCT_ID = sql<string | null>`
  case when line.kind = 'item' then coalesce(
    (select product_id from product_alias where kind = 'code' and value = line.code),
    (select product_id from product_alias where kind = 'code' and value = ${SCALE_ITEM_CODE}),
    (select product_id from product_alias where kind = 'label' and value = line.search_label)
  ) end`;
