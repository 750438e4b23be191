import {
  buildPath,
  errorResponseSchema,
  type Route,
  type RouteArguments,
  type RouteResponse,
  SERVER_TIME_HEADER,
  type UntypedRouteInput,
} from '@punnet/domain/api';
import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';

import { ApiError } from '../libs/apiError';
import type { Services } from './device';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClient {
  /** Rejects with an ApiError. */
  call: <R extends Route>(route: R, ...args: RouteArguments<R>) => Promise<RouteResponse<R>>;
}

export interface ApiClientCallbacks {
  getSessionToken: () => string | undefined;
  onUnauthorized?: () => void;
  onServerTime?: (serverTime: number, roundTripMs: number) => void;
  onReachabilityChange?: (isReachable: boolean) => void;
}

function convertErrorResponse(response: AxiosResponse<unknown>): ApiError {
  const body = errorResponseSchema.safeParse(response.data);
  return body.success && response.status < 500
    ? new ApiError('refused', { ...body.data, status: response.status })
    : new ApiError('server');
}

export function createApiClient(
  { baseUrl, adapter }: Services['api'],
  callbacks: ApiClientCallbacks,
): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });

  function getAuthorization(): string | undefined {
    const token = callbacks.getSessionToken();
    return token && `Bearer ${token}`;
  }

  function reportUnreachable(): ApiError {
    callbacks.onReachabilityChange?.(false);
    return new ApiError('unreachable');
  }

  function checkResponse(response: AxiosResponse<unknown>, roundTripMs: number): void {
    // Only our server sends this header. Without it, a proxy or a Wi-Fi portal answered.
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTime) {
      throw reportUnreachable();
    }
    callbacks.onServerTime?.(serverTime, roundTripMs);
    callbacks.onReachabilityChange?.(true);

    // A late 401 for an earlier session must not end the current one.
    if (response.status === 401 && response.config.headers.Authorization === getAuthorization()) {
      callbacks.onUnauthorized?.();
    }
    if (response.status >= 400) {
      throw convertErrorResponse(response);
    }
  }

  http.interceptors.request.use(
    config => {
      config.headers.Authorization = getAuthorization();
      return config;
    },
    null,
    { synchronous: true },
  );

  async function sendRequest(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const startedAt = Date.now();
    const response = await http.request<unknown>(request).catch((error: unknown) => {
      // Android can report its timeout as a plain network error.
      const isTimeout =
        (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) ||
        Date.now() - startedAt >= REQUEST_TIMEOUT_MS;
      throw isTimeout ? new ApiError('timeout') : reportUnreachable();
    });
    checkResponse(response, Date.now() - startedAt);
    return response;
  }

  async function call<R extends Route>(
    route: R,
    ...args: RouteArguments<R>
  ): Promise<RouteResponse<R>> {
    const input = (args[0] ?? {}) as UntypedRouteInput;
    const response = await sendRequest({
      method: route.method,
      url: buildPath(route, input.params),
      params: input.query,
      headers: input.headers,
      // Without a body, axios labels a POST as a form, which the server refuses.
      data: input.body ?? (route.method === 'GET' ? undefined : {}),
      responseType: route.responseType ? 'arraybuffer' : undefined,
    });
    const parsed = route.response.safeParse(response.data);
    if (!parsed.success) {
      throw new ApiError('server');
    }
    return parsed.data as RouteResponse<R>;
  }

  return { call };
}
