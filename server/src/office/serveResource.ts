import { randomUUID } from 'node:crypto';

import type { ListPage, ResourceRoutes } from '@punnet/domain/office';
import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';

import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/http/httpError';
import type { Change } from './changeLog';
import type { OfficeRouter } from './officeRouter';

interface Repository<Entity, Input, Query> {
  /** Names the kind of record in the change log and in errors, such as `store`. */
  noun: string;
  getLabel: (record: Entity) => string;
  list: (db: Database, query: Query) => Promise<ListPage<Entity>>;
  find: (db: Database, id: string) => Promise<Entity | undefined>;
  /** Creates the record, or replaces `previous`. An HttpError's `field` shows beside that input. */
  save: (
    transaction: Database,
    input: Input & { id: string },
    previous?: Entity,
  ) => Promise<unknown>;
  delete: (transaction: Database, record: Entity) => Promise<unknown>;
}

/** Serves the routes of `defineResourceRoutes`, and logs each write. */
export function serveResource<Entity extends { id: string }, Input extends object, Query>(
  office: OfficeRouter,
  routes: ResourceRoutes<Entity, Input, Query>,
  repository: NoInfer<Repository<Entity, Input, Query>>,
): void {
  async function getRecord(db: Database, id: string): Promise<Entity> {
    const record = await repository.find(db, id);
    if (!record) {
      throw createNotFoundError(repository.noun);
    }
    return record;
  }

  function describeChange(verb: string, record: Entity): Change {
    const summary = `${verb} the ${repository.noun} “${repository.getLabel(record)}”`;
    return { summary, recordId: record.id };
  }

  office.handleRead(routes.list, ({ query }) => repository.list(office.context.db, query));

  office.handleRead(routes.get, ({ params }) => getRecord(office.context.db, params.id));

  office.handleWrite(routes.create, async (transaction, { body }) => {
    const id = randomUUID();
    await repository.save(transaction, { ...body, id });
    const record = await getRecord(transaction, id);
    return { response: record, change: describeChange('Added', record) };
  });

  office.handleWrite(routes.update, async (transaction, { params, body }) => {
    const previous = await getRecord(transaction, params.id);
    await repository.save(transaction, { ...body, id: previous.id }, previous);
    const record = await getRecord(transaction, previous.id);
    const changedFields = Object.keys(body).filter(
      field => !isEqual(get(record, field), get(previous, field)),
    );
    return { response: record, change: { ...describeChange('Edited', record), changedFields } };
  });

  office.handleWrite(routes.delete, async (transaction, { params }) => {
    const record = await getRecord(transaction, params.id);
    await repository.delete(transaction, record);
    return { response: {}, change: describeChange('Deleted', record) };
  });
}
