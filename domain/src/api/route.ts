import type { z } from 'zod';

/** Who may call a route. `guest` needs no credentials, and an admin may call an editor's routes. */
export type Access = 'guest' | 'member' | 'till' | 'editor' | 'admin';

/** One declaration gives the server its validation and docs, and each client its types. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written as `:name`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Overrides the default request size limit. */
  bodyLimitBytes?: number;
  response: z.ZodType;
  /** The media type of a response that is a file. */
  responseType?: string;
  /** The status of a success, 200 by default. */
  status?: number;
}

type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** What a client sends. */
export type RouteInput<R extends Route> = {
  [Part in RequestPart & keyof R]: z.input<R[Part]>;
};

/** What a handler receives after validation. */
export type ParsedRouteInput<R extends Route> = {
  [Part in RequestPart & keyof R]: z.output<R[Part]>;
};

export type RouteResponse<R extends Route> = z.output<R['response']>;

/** The argument list of a call: empty for a route that takes no input. */
export type RouteArguments<R extends Route> = [keyof RouteInput<R>] extends [never]
  ? []
  : [input: RouteInput<R>];

/** The input of any route, as generic client code reads it. */
export interface UntypedRouteInput {
  params?: Record<string, string | number>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export function buildPath(route: Route, params: UntypedRouteInput['params'] = {}): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing path parameter "${name}" for ${route.path}`);
    }
    return encodeURIComponent(value);
  });
}

/** Every response carries the server's clock, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
