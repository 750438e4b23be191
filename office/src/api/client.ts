import {
  buildPath,
  errorResponseSchema,
  type Route,
  type RouteArguments,
  type RouteResponse,
  type UntypedRouteInput,
} from '@punnet/domain/api';
import { CSRF_HEADER, MEGABYTE } from '@punnet/domain/office';
import { QueryClient } from '@tanstack/react-query';
import set from 'lodash/set.js';
import { fetchUtils, HttpError } from 'react-admin';

const UNREACHABLE_MESSAGE = 'We couldn’t reach the server. Check your connection and try again.';

// By default a request made offline waits silently, where an editor should see it fail.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

async function readError(response: Response): Promise<HttpError> {
  const { data } = errorResponseSchema.safeParse(await response.json().catch(() => null));
  const message = data?.message ?? UNREACHABLE_MESSAGE;
  // A react-admin form shows `errors` beside its inputs, and `root.serverError` as a notification.
  // Without `errors` it would count as saved, and stop guarding the typed text.
  const errors = { root: { serverError: message } };
  if (data?.field) {
    set(errors, data.field, message);
  }
  return new HttpError(message, response.status, { code: data?.code, errors });
}

/** Rejects with an HttpError whose message is fit to show. */
export async function sendRequest<Result>(
  method: Route['method'],
  path: string,
  { query, body }: UntypedRouteInput = {},
): Promise<Result> {
  const isFile = body instanceof Uint8Array;
  const response = await fetch(query ? `${path}?${fetchUtils.queryParameters(query)}` : path, {
    method,
    headers: {
      [CSRF_HEADER]: '1',
      'content-type': isFile ? 'application/octet-stream' : 'application/json',
    },
    body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
  }).catch(() => Response.error());
  if (!response.ok) {
    throw await readError(response);
  }
  return (await response.json()) as Result;
}

export function callRoute<R extends Route>(
  route: R,
  ...args: RouteArguments<R>
): Promise<RouteResponse<R>> {
  const input = (args[0] ?? {}) as UntypedRouteInput;
  return sendRequest(route.method, buildPath(route, input.params), input);
}

/** Reads `file` as the body of `route`, refusing one over the route's limit before it is sent. */
export async function readFileBody(
  file: File,
  route: { bodyLimitBytes: number },
): Promise<Uint8Array> {
  if (file.size > route.bodyLimitBytes) {
    throw new Error(`This file is larger than ${route.bodyLimitBytes / MEGABYTE} MB.`);
  }
  return new Uint8Array(await file.arrayBuffer());
}
