import type { Route, RouteArguments, RouteInput, RouteResponse } from '@punnet/domain/api';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getRouteKey } from './queryCache';
import { useRuntime } from './runtime';
import { useMember } from './useMember';

interface RouteQueryOptions<R extends Route> {
  queryKey: QueryKey;
  queryFn: () => Promise<RouteResponse<R>>;
  meta: { storedSchema: R['response'] };
}

/** The query cache of whoever is signed in, addressed by route. */
export interface ApiCache {
  /** For `useQueries`, `prefetchQuery` and the like. */
  getQueryOptions: <R extends Route>(route: R, input: RouteInput<R>) => RouteQueryOptions<R>;
  setData: <R extends Route>(route: R, input: RouteInput<R>, data: RouteResponse<R>) => void;
  /** Marks every query of the routes as stale, and refetches those on screen. */
  invalidate: (...routes: Route[]) => Promise<void>;
}

export function useApiCache(): ApiCache {
  const { api, queryCache } = useRuntime();
  const memberId = useMember()?.id;

  return useMemo(() => {
    const { client } = queryCache;

    function getQueryOptions<R extends Route>(
      route: R,
      input: RouteInput<R>,
    ): RouteQueryOptions<R> {
      return {
        queryKey: [...getRouteKey(route, memberId), input],
        queryFn: () => api.call(route, ...([input] as RouteArguments<R>)),
        meta: { storedSchema: route.response },
      };
    }

    async function invalidateRoute(route: Route): Promise<void> {
      const queryKey = getRouteKey(route, memberId);
      // Invalidating alone keeps a query's first request, whose response may predate the change.
      await client.cancelQueries({ queryKey });
      await client.invalidateQueries({ queryKey });
    }

    return {
      getQueryOptions,
      setData(route, input, data) {
        const { queryKey } = getQueryOptions(route, input);
        // A response that is already on its way is older than `data`.
        void client.cancelQueries({ queryKey, exact: true });
        client.setQueryData<unknown>(queryKey, data);
      },
      async invalidate(...routes) {
        await Promise.all(routes.map(invalidateRoute));
      },
    };
  }, [api, queryCache, memberId]);
}

interface ApiQueryOptions {
  enabled?: boolean;
  /** False for results that are not worth keeping offline, such as a search. */
  isStored?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

/** Shows the phone's copy at once and refreshes it. A member's route stays idle for a guest. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled = true, isStored = true, ...options }: ApiQueryOptions = {},
): UseQueryResult<RouteResponse<R>> {
  const isAllowed = useMember() !== null || route.access === 'guest';
  const routeOptions = useApiCache().getQueryOptions(route, input);
  return useQuery({
    ...routeOptions,
    ...options,
    meta: isStored ? routeOptions.meta : undefined,
    enabled: enabled && isAllowed,
  });
}
