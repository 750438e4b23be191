import type { Route, RouteInput, RouteResponse } from '@punnet/domain/api';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useApiCache } from './apiQueries';
import { useMember } from './useMember';

interface PagedRoute extends Route {
  access: 'member';
  response: z.ZodType<{ items: unknown[]; nextCursor?: string }>;
}

/** Only the first page is restored, so that a restart does not refetch all that was scrolled. */
function createStoredPagesSchema(route: PagedRoute): z.ZodType {
  return z
    .object({ pages: z.tuple([route.response], z.unknown()) })
    .transform(({ pages: [firstPage] }) => ({ pages: [firstPage], pageParams: [undefined] }));
}

function mergePages<Page extends { items: unknown[] }>({ pages }: { pages: Page[] }): Page {
  return pages.reduce((merged, page) => ({ ...merged, items: [...merged.items, ...page.items] }));
}

/** Like useApiQuery, for a route that takes a `cursor`. `data.items` spans all the loaded pages. */
export function usePagedQuery<R extends PagedRoute>(
  route: R,
  input: RouteInput<R> & { query: object },
  { isStored = true } = {},
): UseInfiniteQueryResult<RouteResponse<R>> {
  const { getQueryOptions } = useApiCache();
  return useInfiniteQuery({
    queryKey: [...getQueryOptions(route, input).queryKey, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      getQueryOptions(route, { ...input, query: { ...input.query, cursor } }).queryFn(),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    meta: isStored ? { storedSchema: createStoredPagesSchema(route) } : undefined,
    // Tills and staff change these lists, so each is refreshed whenever it is opened.
    staleTime: 0,
    enabled: useMember() !== null,
  });
}
