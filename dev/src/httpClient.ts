import {
  buildPath,
  errorResponseSchema,
  type Route,
  type RouteArguments,
  type RouteResponse,
  type UntypedRouteInput,
} from '@punnet/domain/api';
import axios from 'axios';

export interface HttpClient {
  /** Rejects with the server's message on a refusal. */
  call: <R extends Route>(route: R, ...args: RouteArguments<R>) => Promise<RouteResponse<R>>;
}

/** Calls routes over HTTP, for the workbench's panels. */
export function createHttpClient(baseUrl: string, bearerToken?: string): HttpClient {
  async function call<R extends Route>(
    route: R,
    ...args: RouteArguments<R>
  ): Promise<RouteResponse<R>> {
    const input = (args[0] ?? {}) as UntypedRouteInput;
    const { status, data } = await axios.request<RouteResponse<R>>({
      method: route.method,
      url: baseUrl + buildPath(route, input.params),
      params: input.query,
      headers: { Authorization: bearerToken && `Bearer ${bearerToken}` },
      data: input.body,
      validateStatus: () => true,
    });
    if (status >= 400) {
      throw new Error(errorResponseSchema.safeParse(data).data?.message ?? `HTTP status ${status}`);
    }
    return data;
  }

  return { call };
}
