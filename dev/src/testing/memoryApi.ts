import {
  type ParsedRouteInput,
  type Route,
  type RouteResponse,
  SERVER_TIME_HEADER,
} from '@punnet/domain/api';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}

type Handler<R extends Route> = (
  input: ParsedRouteInput<R>,
) => RouteResponse<R> | Promise<RouteResponse<R>>;

/** Answers the app's requests from memory. It is typed and validated by the route table. */
export interface MemoryApi {
  adapter: AxiosAdapter;
  clock: { offsetMs: number; now: () => number };
  sessionTokens: Set<string>;
  /** Sets or replaces a route's handler, which refuses by throwing a Refusal. */
  handle: <R extends Route>(route: R, handler: Handler<R>) => void;
}

function matchRoute(
  route: Route,
  { method, url = '' }: InternalAxiosRequestConfig,
): RegExpExecArray | null {
  const pathPattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return route.method === method?.toUpperCase() ? pathPattern.exec(url) : null;
}

export function createMemoryApi(): MemoryApi {
  const handlers = new Map<Route, (input: never) => unknown>();
  const sessionTokens = new Set<string>();
  const clock: MemoryApi['clock'] = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };

  function runHandler(request: InternalAxiosRequestConfig): unknown {
    const [route, handler] =
      [...handlers].find(([candidate]) => matchRoute(candidate, request)) ?? [];
    if (!route || !handler) {
      throw new Refusal(404, 'not_found');
    }
    const token = String(request.headers.Authorization).replace('Bearer ', '');
    if (route.access !== 'guest' && !sessionTokens.has(token)) {
      throw new Refusal(401, 'unauthorized');
    }
    const input = {
      params: matchRoute(route, request)?.groups,
      query: route.query?.parse(request.params),
      headers: request.headers,
      body: route.body?.parse(JSON.parse(request.data as string)),
    };
    return handler(input as never);
  }

  const adapter: AxiosAdapter = async config => {
    const response = { config, statusText: '', headers: { [SERVER_TIME_HEADER]: clock.now() } };
    try {
      return { ...response, status: 200, data: await runHandler(config) };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return {
        ...response,
        status: error.status,
        data: { code: error.code, message: error.message },
      };
    }
  };

  return {
    adapter,
    clock,
    sessionTokens,
    handle: (route, handler) => void handlers.set(route, handler),
  };
}
