import { type ListPage, OFFICE_API_PATH } from '@punnet/domain/office';
import get from 'lodash/get.js';
import type { DataProvider, GetListParams, GetListResult, Identifier, RaRecord } from 'react-admin';

import { sendRequest } from './client';

function getRecordPath(resource: string, id: Identifier): string {
  return `${OFFICE_API_PATH}/${resource}/${encodeURIComponent(id)}`;
}

async function getList<Item extends RaRecord>(
  resource: string,
  { pagination, sort, filter }: GetListParams,
): Promise<GetListResult<Item>> {
  const query = {
    ...(filter as object),
    ...pagination,
    sort: sort?.field,
    order: sort?.order.toLowerCase(),
  };
  const { items, total, hasNextPage } = await sendRequest<ListPage<Item>>(
    'GET',
    `${OFFICE_API_PATH}/${resource}`,
    { query },
  );
  const offset = pagination ? (pagination.page - 1) * pagination.perPage : 0;
  if (hasNextPage) {
    return { data: items, pageInfo: { hasNextPage, hasPreviousPage: offset > 0 } };
  }
  return { data: items, total: total ?? offset + items.length };
}

function getRecords<Item>(resource: string, ids: Identifier[]): Promise<Item[]> {
  return Promise.all(ids.map(id => sendRequest<Item>('GET', getRecordPath(resource, id))));
}

function rejectBulkWrite(resource: string): Promise<never> {
  return Promise.reject(new Error(`The API has no bulk write for resource "${resource}"`));
}

/** Maps react-admin's calls to the routes of `defineResourceRoutes`. */
export const dataProvider: DataProvider = {
  getList,
  getManyReference: (resource, { target, id, ...params }) =>
    getList(resource, { ...params, filter: { ...(params.filter as object), [target]: id } }),
  getOne: async (resource, { id }) => ({
    data: await sendRequest('GET', getRecordPath(resource, id)),
  }),
  getMany: async (resource, { ids }) => ({ data: await getRecords(resource, ids) }),
  create: async (resource, { data }) => ({
    data: await sendRequest('POST', `${OFFICE_API_PATH}/${resource}`, { body: data }),
  }),
  async update(resource, { id, data, previousData, meta }) {
    const version: unknown = get(meta, 'shouldOverwrite')
      ? undefined
      : get(previousData, 'version');
    const path = getRecordPath(resource, id as Identifier);
    return { data: await sendRequest('PUT', path, { query: { version }, body: data }) };
  },
  delete: async (resource, { id }) => ({
    data: await sendRequest('DELETE', getRecordPath(resource, id)),
  }),
  updateMany: rejectBulkWrite,
  deleteMany: rejectBulkWrite,
};
