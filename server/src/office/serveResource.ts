import { randomUUID } from 'node:crypto';

import type { ListPage, ResourceRoutes } from '@punnet/domain/office';
import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';

import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/http/httpError';
import type { Change } from './changeLog';
import type { OfficeRouter } from './officeRouter';
import { assertRecordVersion, getRecordVersion, lockRecord } from './recordVersions';

interface RecordSource<Entity> {
  /** Names the kind of record in the change log and in errors, such as `store`. */
  noun: string;
  getLabel: (record: Entity) => string;
  find: (db: Database, id: string) => Promise<Entity | undefined>;
}

interface Repository<Entity, Input, Query> extends RecordSource<Entity> {
  list: (db: Database, query: Query) => Promise<ListPage<Entity>>;
  /** Creates the record, or replaces `previous`. An HttpError's `field` shows beside that input. */
  save: (
    transaction: Database,
    input: Input & { id: string },
    previous?: Entity,
  ) => Promise<unknown>;
  delete: (transaction: Database, record: Entity) => Promise<unknown>;
}

async function getRecord<Entity>(
  db: Database,
  source: RecordSource<Entity>,
  id: string,
): Promise<Entity> {
  const record = await source.find(db, id);
  if (!record) {
    throw createNotFoundError(source.noun);
  }
  return record;
}

function describeChange<Entity extends { id: string }>(
  verb: string,
  source: RecordSource<Entity>,
  record: Entity,
): Change {
  return {
    summary: `${verb} the ${source.noun} “${source.getLabel(record)}”`,
    recordId: record.id,
  };
}

export function serveUndeletableResource<
  Entity extends { id: string },
  Input extends object,
  Query,
>(
  office: OfficeRouter,
  routes: Omit<ResourceRoutes<Entity, Input, Query>, 'delete'>,
  repository: NoInfer<Omit<Repository<Entity, Input, Query>, 'delete'>>,
): void {
  const { db } = office.context;

  office.handleRead(routes.list, ({ query }) => repository.list(db, query));

  office.handleRead(routes.get, async ({ params }) => {
    const record = await getRecord(db, repository, params.id);
    return { ...record, version: getRecordVersion(record) };
  });

  office.handleWrite(routes.create, async (transaction, { body }) => {
    const id = randomUUID();
    await repository.save(transaction, { ...body, id });
    const record = await getRecord(transaction, repository, id);
    return { response: record, change: describeChange('Added', repository, record) };
  });

  office.handleWrite(routes.update, async (transaction, { params, query, body }) => {
    await lockRecord(transaction, params.id);
    const previous = await getRecord(transaction, repository, params.id);
    assertRecordVersion(previous, query.version, repository.noun);
    await repository.save(transaction, { ...body, id: previous.id }, previous);
    const record = await getRecord(transaction, repository, previous.id);
    const changedFields = Object.keys(body).filter(
      field => !isEqual(get(record, field), get(previous, field)),
    );
    return {
      response: record,
      change: { ...describeChange('Edited', repository, record), changedFields },
    };
  });
}

/** Serves the routes of `defineResourceRoutes`, and logs each write. */
export function serveResource<Entity extends { id: string }, Input extends object, Query>(
  office: OfficeRouter,
  routes: ResourceRoutes<Entity, Input, Query>,
  repository: NoInfer<Repository<Entity, Input, Query>>,
): void {
  serveUndeletableResource<Entity, Input, Query>(office, routes, repository);

  office.handleWrite(routes.delete, async (transaction, { params }) => {
    const record = await getRecord(transaction, repository, params.id);
    await repository.delete(transaction, record);
    return { response: {}, change: describeChange('Deleted', repository, record) };
  });
}
