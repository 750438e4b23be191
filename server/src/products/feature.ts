import { filterProducts, productRoutes } from '@punnet/domain/products';

import type { Feature } from '../platform/feature';
import { SerializedResponse } from '../platform/http/router';
import { addFavourite, listFavourites, removeFavourite } from './favourites';
import { getProduct, listProducts } from './products';

export const productsFeature: Feature = {
  registerRoutes(router, context) {
    const { db, clock, contentCache } = context;

    router.handle(productRoutes.listProducts, async ({ query }) => {
      const products = await listProducts(context);
      if (query.department || query.q) {
        return { items: filterProducts(products, query) };
      }
      return contentCache.getOrLoad('products:response', () =>
        Promise.resolve(new SerializedResponse(productRoutes.listProducts, { items: products })),
      );
    });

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
