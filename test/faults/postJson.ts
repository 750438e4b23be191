import type { Route } from '@punnet/domain/api';

const REQUEST_TIMEOUT_MS = 30_000;

export interface JsonResponse {
  status: number;
  body: unknown;
}

/** Rejects when no complete response arrives. */
export async function postJson(
  server: { url: string },
  route: Route,
  body: object,
  bearerToken?: string,
): Promise<JsonResponse> {
  const response = await fetch(server.url + route.path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, body: await response.json() };
}
