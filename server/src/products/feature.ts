import { filterProducts, productRoutes } from '@punnet/domain/products';

import { registerChunkRoutes } from '../content/chunkRoutes';
import { getOrLoadContent } from '../content/contentRevision';
import type { Feature } from '../platform/feature';
import { SerializedResponse } from '../platform/http/serializedResponse';
import { addFavourite, listFavourites, removeFavourite } from './favourites';
import { getProduct, listProducts } from './products';

export const productsFeature: Feature = {
  registerRoutes(router, context) {
    const { db, clock } = context;

    router.handle(productRoutes.listProducts, async ({ query }) => {
      if (query.department || query.q) {
        return { items: filterProducts(await listProducts(context), query) };
      }
      return getOrLoadContent(context, 'products:response', async () => {
        const items = await listProducts(context);
        return new SerializedResponse(productRoutes.listProducts, { items });
      });
    });

    registerChunkRoutes(router, context, productRoutes, listProducts);

    router.handle(productRoutes.getProduct, ({ params }) => getProduct(db, params.id));

    router.handle(productRoutes.listFavourites, async ({ caller }) => {
      const favourites = await listFavourites(db, caller.memberId);
      return { items: favourites.map(product => product.id) };
    });

    router.handle(productRoutes.setFavourite, async ({ caller, params, body }) => {
      const product = await getProduct(db, params.id);
      const favourite = { memberId: caller.memberId, productId: product.id };
      if (body.isFavourite) {
        await addFavourite(db, favourite, clock.now());
      } else {
        await removeFavourite(db, favourite);
      }
      return {};
    });
  },
  async exportMemberData({ db }, memberId) {
    return { favouriteProducts: await listFavourites(db, memberId) };
  },
};
