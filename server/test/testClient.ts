import { stringify, type ParsedUrlQueryInput } from 'node:querystring';

import {
  buildPath,
  type ErrorResponse,
  type Route,
  type RouteResponse,
  type UntypedRouteInput,
} from '@punnet/domain/api';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

export interface TestResponse<R extends Route> {
  status: number;
  /** Parsed JSON, or the bytes of a file. */
  body: RouteResponse<R> & Partial<ErrorResponse>;
  headers: LightMyRequestResponse['headers'];
}

/** Calls routes in process, as one caller. The input is untyped so that tests can send bad ones. */
export interface TestClient {
  call: <R extends Route>(route: R, input?: UntypedRouteInput) => Promise<TestResponse<R>>;
}

export function createTestClient(http: FastifyInstance, bearerToken?: string): TestClient {
  async function call<R extends Route>(
    route: R,
    input: UntypedRouteInput = {},
  ): Promise<TestResponse<R>> {
    const response = await http.inject({
      method: route.method,
      url: buildPath(route, input.params),
      query: stringify(input.query as ParsedUrlQueryInput),
      headers: { ...(bearerToken && { authorization: `Bearer ${bearerToken}` }), ...input.headers },
      payload: input.body as object | undefined,
    });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    const body = (isJson ? response.json() : response.rawPayload) as TestResponse<R>['body'];
    return { status: response.statusCode, body, headers: response.headers };
  }

  return { call };
}
