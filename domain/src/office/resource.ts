import { z } from 'zod';

import { emptySchema, idParamsSchema, type Route, searchTextSchema } from '../api';
import type { StaffRole } from './session';

export const OFFICE_API_PATH = '/office/api';
export const MAX_PAGE_SIZE = 2000;
const MAX_PAGE_NUMBER = 10_000;

export const STALE_VERSION = 'stale_version';

/** A request or response body that is sent as raw bytes. */
export const fileSchema = z.custom<Uint8Array>(
  value => value instanceof Uint8Array,
  'Send the file as application/octet-stream.',
);

const pageQuerySchema = z.object({
  page: z.coerce.number<number>().int().min(1).max(MAX_PAGE_NUMBER).default(1),
  perPage: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(25),
  order: z.enum(['asc', 'desc']).default('asc'),
  q: searchTextSchema.default(''),
});

export const versionSchema = z.object({ version: z.string().max(64) });
export const updateQuerySchema = versionSchema.partial();

/** An update that sends `version` is refused with STALE_VERSION if the record has since changed. */
export type Versioned<Entity> = Entity & z.infer<typeof versionSchema>;

export type ListQuery<SortField extends string = string> = z.infer<typeof pageQuerySchema> & {
  sort: SortField;
};

/** A table too large to count gives `hasNextPage` instead of `total`. */
export interface ListPage<Item> {
  items: Item[];
  total?: number;
  hasNextPage?: boolean;
}

export interface StaffRoute<Response = unknown> extends Pick<
  Route,
  'method' | 'path' | 'summary' | 'status'
> {
  access: StaffRole;
  response: z.ZodType<Response>;
}

export type ListRoute<Item, Query> = StaffRoute<ListPage<Item>> & { query: z.ZodType<Query> };

export type ResourceRoutes<Entity, Input, Query> = {
  list: ListRoute<Entity, Query>;
  get: StaffRoute<Versioned<Entity>> & { params: typeof idParamsSchema };
  create: StaffRoute<Entity> & { body: z.ZodType<Input> };
  update: StaffRoute<Entity> & {
    params: typeof idParamsSchema;
    query: typeof updateQuerySchema;
    body: z.ZodType<Input>;
  };
  delete: StaffRoute<object> & { params: typeof idParamsSchema };
};

interface ListDefinition<Entity, SortField, Filter> {
  /** The path under OFFICE_API_PATH, which is also the resource's name in react-admin. */
  name: string;
  access: StaffRole;
  record: z.ZodType<Entity>;
  /** The first is the default. */
  sortFields: readonly [SortField, ...SortField[]];
  /** Query parameters beside paging, sorting and `q`. */
  filter?: z.ZodObject & z.ZodType<Filter>;
}

export function defineListRoute<Entity, const SortField extends string, Filter = unknown>({
  name,
  access,
  record,
  sortFields,
  filter,
}: ListDefinition<Entity, SortField, Filter>): ListRoute<Entity, ListQuery<SortField> & Filter> {
  const query: z.ZodType = pageQuerySchema.extend({
    ...filter?.shape,
    sort: z.enum<readonly string[]>(sortFields).default(sortFields[0]),
  });
  return {
    method: 'GET',
    path: `${OFFICE_API_PATH}/${name}`,
    access,
    summary: `List ${name}`,
    // zod cannot infer the output of a generic shape.
    query: query as z.ZodType<ListQuery<SortField> & Filter>,
    response: z.object({
      items: z.array(record),
      total: z.int().optional(),
      hasNextPage: z.boolean().optional(),
    }),
  };
}

/** The five routes that the back office's data provider calls for a resource. */
export function defineResourceRoutes<
  Entity,
  Input,
  const SortField extends string,
  Filter = unknown,
>(
  definition: ListDefinition<Entity, SortField, Filter> & { input: z.ZodType<Input> },
): ResourceRoutes<Entity, Input, ListQuery<SortField> & Filter> {
  const { name, access, record: response, input: body } = definition;
  const list = defineListRoute(definition);
  const collection = { path: list.path, access, response };
  const item = { ...collection, path: `${list.path}/:id`, params: idParamsSchema };
  return {
    list,
    get: {
      ...item,
      method: 'GET',
      summary: `Get one of the ${name}`,
      response: response.and(versionSchema),
    },
    create: { ...collection, method: 'POST', summary: `Add to the ${name}`, body, status: 201 },
    update: {
      ...item,
      method: 'PUT',
      summary: `Replace one of the ${name}`,
      query: updateQuerySchema,
      body,
    },
    delete: {
      ...item,
      method: 'DELETE',
      summary: `Delete one of the ${name}`,
      response: emptySchema,
    },
  };
}
