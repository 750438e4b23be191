import { getChainDate } from '@punnet/server/chain/chainDate';
import type { ServerContext } from '@punnet/server/platform/context';
import { createProduct } from '@punnet/server/products/productWrites';
import { insertPostcodes } from '@punnet/server/stores/postcodes';
import { createStore, selectStores } from '@punnet/server/stores/stores';
import differenceBy from 'lodash/differenceBy.js';
import unionBy from 'lodash/unionBy.js';

import { listDemoHolidays } from './content/holidays';
import { demoPostcodes } from './content/postcodes';
import { demoProducts } from './content/products';
import { demoStores } from './content/stores';
import { getDemoId, isDemoId } from './demoIds';
import { storeDemoPicture } from './demoPictures';

/** Adds the coming year's public holidays, keeping the exceptions that an editor has set. */
async function addHolidayHours(context: ServerContext): Promise<void> {
  const { db } = context;
  const holidays = listDemoHolidays(getChainDate(context));
  const stores = (await selectStores(db)).filter(store => isDemoId(store.id));
  for (const store of stores) {
    const exceptions = JSON.stringify(unionBy(store.exceptions, holidays, 'date'));
    await db.updateTable('store').set({ exceptions }).where('id', '=', store.id).execute();
  }
}

export async function loadDemoStores(context: ServerContext): Promise<void> {
  const { db } = context;
  const stores = demoStores.map(store => ({ ...store, id: getDemoId('store', store.code) }));
  for (const store of differenceBy(stores, await selectStores(db), 'id')) {
    await createStore(db, { ...store, timeZone: 'Europe/Paris', exceptions: [] });
  }
  await addHolidayHours(context);
  await insertPostcodes(
    db,
    demoPostcodes.map(({ postcode, ...place }) => ({ ...place, country: 'FR', code: postcode })),
  );
}

export async function loadDemoProducts(context: ServerContext): Promise<void> {
  // Pictures are stored for existing products too, which restores a deleted media directory.
  const products = await Promise.all(
    demoProducts.map(async ({ picture, portion, ...product }) => ({
      ...product,
      id: getDemoId('product', product.code),
      imageKey: await storeDemoPicture(context, picture),
      portionLabel: portion.label,
      portionValueCents: portion.valueCents,
    })),
  );

  await context.db.transaction().execute(async transaction => {
    const existingProducts = await transaction.selectFrom('product').select('id').execute();
    for (const product of differenceBy(products, existingProducts, 'id')) {
      await createProduct(transaction, product);
    }
  });
}
