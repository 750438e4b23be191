import type { Route, RouteInput, RouteResponse } from '@punnet/domain/api';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { useApiCache } from './apiQueries';
import { useMember } from './useMember';

interface PagedRoute extends Route {
  access: 'member';
  response: z.ZodType<{ items: unknown[]; nextCursor?: string }>;
}

/** A refresh fetches every loaded page, so the later ones go when a list is closed or restored. */
function keepFirstPage({ pages }: { pages: unknown[] }): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: [undefined] };
}

function createStoredPagesSchema(route: PagedRoute): z.ZodType {
  return z.object({ pages: z.tuple([route.response], z.unknown()) }).transform(keepFirstPage);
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
  const queryClient = useQueryClient();
  const queryKey = [...getQueryOptions(route, input).queryKey, 'pages'];

  const dropLaterPages = useEffectEvent(() => {
    const data = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
    if (data && data.pages.length > 1) {
      queryClient.setQueryData(queryKey, keepFirstPage(data));
    }
  });
  useEffect(() => () => dropLaterPages(), []);

  return useInfiniteQuery({
    queryKey,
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
