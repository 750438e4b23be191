import {
  type Access,
  errorResponseSchema,
  type ParsedRouteInput,
  type Route,
  type RouteResponse,
} from '@punnet/domain/api';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from 'fastify';
import pickBy from 'lodash/pickBy.js';

import type { Authenticators, CallerByAccess } from './callers';
import { SerializedResponse } from './serializedResponse';

export type HandlerInput<R extends Route> = ParsedRouteInput<R> & {
  caller: CallerByAccess[R['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

type HandlerResult<R extends Route> = RouteResponse<R> | SerializedResponse<R>;

export type Handler<R extends Route> = (
  input: HandlerInput<R>,
) => HandlerResult<R> | Promise<HandlerResult<R>>;

export interface Router {
  /** Serves a route of the route table, authenticating and validating as it declares. */
  handle: <R extends Route>(route: R, handler: Handler<R>, options?: RouteShorthandOptions) => void;
  /** Plugins that `configure` registers on its router's `http` apply to that router's routes only. */
  registerScope: (configure: (router: Router) => void) => void;
  /** For plugins and static files, which have no entry in the route table. */
  http: FastifyInstance;
}

const SECURITY_BY_ACCESS: Record<Access, FastifySchema['security']> = {
  guest: [],
  member: [{ bearer: [] }],
  till: [{ bearer: [] }],
  editor: [{ staffCookie: [] }],
  admin: [{ staffCookie: [] }],
};

function createRouteSchema(route: Route): FastifySchema {
  const success = route.responseType
    ? { content: { [route.responseType]: { schema: route.response } } }
    : route.response;
  return pickBy({
    summary: route.summary,
    tags: [route.access],
    security: SECURITY_BY_ACCESS[route.access],
    params: route.params,
    querystring: route.query,
    headers: route.headers,
    body: route.body,
    response: { '2xx': success, '4xx': errorResponseSchema },
  });
}

function createScopedRouter(http: FastifyInstance, authenticators: Authenticators): Router {
  function handle<R extends Route>(
    route: R,
    handler: Handler<R>,
    options: RouteShorthandOptions = {},
  ): void {
    const { access }: Route = route;

    // Runs before the body is read, so that strangers cannot make the server parse large ones.
    async function authenticateRequest(request: FastifyRequest): Promise<void> {
      if (access !== 'guest') {
        request.setDecorator('caller', await authenticators[access](request));
      }
    }

    async function handleRequest(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      const { params, query, headers, body } = request;
      const caller = request.getDecorator('caller');
      const input = { params, query, headers, body, caller, request, reply };
      void reply.code(route.status ?? 200).header('cache-control', 'no-store');

      // Fastify has validated each part against the route's schemas.
      const result = await handler(input as unknown as HandlerInput<R>);

      void reply.type(route.responseType ?? 'application/json; charset=utf-8');
      return result instanceof SerializedResponse ? result.encodeBody(reply) : result;
    }

    http.route({
      ...options,
      config: { ...options.config, isJsonOnly: !route.responseType },
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimitBytes,
      schema: createRouteSchema(route),
      onRequest: authenticateRequest,
      handler: handleRequest,
    });
  }

  function registerScope(configure: (router: Router) => void): void {
    void http.register((scope, _options, done) => {
      configure(createScopedRouter(scope, authenticators));
      done();
    });
  }

  return { handle, registerScope, http };
}

export function createRouter(http: FastifyInstance, authenticators: Authenticators): Router {
  http.decorateRequest('caller', null);
  return createScopedRouter(http, authenticators);
}
