import { sql } from 'kysely';

/** A scale barcode is an EAN-13 that starts with 2. Its last six digits hold a price or a weight. */
export const SCALE_ITEM_CODE = sql`case when line.code ~ '^2[0-9]{12}$' then left(line.code, 7) end`;

// Fixed in-store barcodes also start with 2, so an item code that several products share is ignored.
const SCALE_BARCODE_PRODUCT_ID = sql`
  select (array_agg(product_id))[1] from product_alias
  where kind = 'code' and value ~ '^2[0-9]{12}$'
    and value between ${SCALE_ITEM_CODE} || '000000' and ${SCALE_ITEM_CODE} || '999999'
  having count(distinct product_id) = 1`;

/** The product of `receipt_line as line`, or null. */
export const LINE_PRODUCT_ID = sql<string | null>`
  case when line.kind = 'item' then coalesce(
    (select product_id from product_alias where kind = 'code' and value = line.code),
    (select product_id from product_alias where kind = 'code' and value = ${SCALE_ITEM_CODE}),
    (${SCALE_BARCODE_PRODUCT_ID}),
    (select product_id from product_alias where kind = 'label' and value = line.search_label)
  ) end`;
