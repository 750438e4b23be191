import type { Route, RouteArguments, RouteInput, RouteResponse } from '@punnet/domain/api';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNotify, useRefresh } from 'react-admin';

import { callRoute } from './client';

export function useRouteQuery<R extends Route>(
  route: R,
  ...args: RouteArguments<R>
): UseQueryResult<RouteResponse<R>> {
  return useQuery({ queryKey: [route.path, ...args], queryFn: () => callRoute(route, ...args) });
}

/** A write outside a record's form. It announces its outcome and reloads what the page shows. */
export function useRouteMutation<R extends Route>(
  route: R,
  getSuccessMessage: (response: RouteResponse<R>) => string,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  const notify = useNotify();
  const refresh = useRefresh();
  return useMutation({
    mutationFn: input => callRoute(route, ...([input] as RouteArguments<R>)),
    onSuccess: response => notify(getSuccessMessage(response)),
    onError: error => notify(error.message, { type: 'error' }),
    onSettled: () => refresh(),
  });
}
