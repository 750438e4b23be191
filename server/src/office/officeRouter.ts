import type { RouteResponse } from '@punnet/domain/api';
import { OFFICE_API_PATH, type StaffRoute } from '@punnet/domain/office';
import type { Transaction } from 'kysely';

import type { ServerContext } from '../platform/context';
import type { DB } from '../platform/database/schema.generated';
import type { Handler, HandlerInput, Router } from '../platform/http/router';
import { type Change, recordChange } from './changeLog';

type WriteHandler<R extends StaffRoute> = (
  transaction: Transaction<DB>,
  input: HandlerInput<R>,
) => Promise<{
  response: RouteResponse<R>;
  /** Null when the request changed nothing. */
  change: Change | null;
}>;

export interface OfficeRouter extends Pick<Router, 'http'> {
  context: ServerContext;
  handleRead: <R extends StaffRoute>(route: R, handler: Handler<R>) => void;
  /** Runs `handler` in a transaction that also logs the change that it returns. */
  handleWrite: <R extends StaffRoute>(route: R, handler: WriteHandler<R>) => void;
}

export function createOfficeRouter(router: Router, context: ServerContext): OfficeRouter {
  const { db, clock, contentCache } = context;

  function handleWrite<R extends StaffRoute>(route: R, handler: WriteHandler<R>): void {
    const [, resource = ''] = route.path.slice(OFFICE_API_PATH.length).split('/');

    router.handle(route, async input => {
      const result = await db.transaction().execute(async transaction => {
        const { response, change } = await handler(transaction, input);
        if (change) {
          const origin = { staffEmail: input.caller.email, resource, createdAt: clock.now() };
          await recordChange(transaction, change, origin);
        }
        return response;
      });
      contentCache.clear();
      return result;
    });
  }

  return { context, http: router.http, handleRead: router.handle, handleWrite };
}
