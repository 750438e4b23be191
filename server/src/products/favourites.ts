import type { Database } from '../platform/database/connection';

interface Favourite {
  memberId: string;
  productId: string;
}

export function listFavourites(
  db: Database,
  memberId: string,
): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('favouriteProduct')
    .innerJoin('product', 'product.id', 'favouriteProduct.productId')
    .select(['product.id', 'product.name'])
    .where('memberId', '=', memberId)
    .orderBy('favouriteProduct.createdAt', 'desc')
    .execute();
}

export async function addFavourite(db: Database, favourite: Favourite, now: Date): Promise<void> {
  await db
    .insertInto('favouriteProduct')
    .values({ ...favourite, createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function removeFavourite(
  db: Database,
  { memberId, productId }: Favourite,
): Promise<void> {
  await db
    .deleteFrom('favouriteProduct')
    .where('memberId', '=', memberId)
    .where('productId', '=', productId)
    .execute();
}
