import { z } from 'zod';

import {
  createCollectionSchema,
  defineRoute,
  emptySchema,
  idParamsSchema,
  idSchema,
  searchTextSchema,
} from '../api';
import { defineChunkRoutes } from '../chunks';
import { departmentSchema, productSchema } from './schemas';

export const productRoutes = {
  listProducts: defineRoute({
    method: 'GET',
    path: '/products',
    access: 'guest',
    summary: 'List the products on sale, by name',
    query: z.object({ department: departmentSchema.optional(), q: searchTextSchema.optional() }),
    response: createCollectionSchema(productSchema),
  }),
  ...defineChunkRoutes('products', productSchema),
  getProduct: defineRoute({
    method: 'GET',
    path: '/products/:id',
    access: 'guest',
    summary: 'Get a product, even an archived one',
    params: idParamsSchema,
    response: productSchema,
  }),
  listFavourites: defineRoute({
    method: 'GET',
    path: '/favourites',
    access: 'member',
    summary: "List the ids of the member's favourite products, newest first",
    response: createCollectionSchema(idSchema),
  }),
  setFavourite: defineRoute({
    method: 'PUT',
    path: '/favourites/:id',
    access: 'member',
    summary: 'Mark or unmark a product as a favourite',
    params: idParamsSchema,
    body: z.object({ isFavourite: z.boolean() }),
    response: emptySchema,
  }),
};
