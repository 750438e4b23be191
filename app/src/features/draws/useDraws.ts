import {
  type Draw,
  type DrawEntry,
  type DrawKind,
  drawRoutes,
  getDrawStatus,
} from '@punnet/domain/draws';
import findLast from 'lodash/findLast';
import { useCallback, useEffect } from 'react';

import type { Loadable } from '../../components/QueryView';
import { useApiCache, useApiQuery } from '../../services/apiQueries';
import { useMember } from '../../services/useMember';
import { useServerTime } from '../../services/useServerTime';

export interface DrawWithEntry {
  /** Its `status` follows the server's clock, also offline. */
  draw: Draw;
  /** Null for a guest, and for a member who has not entered. */
  entry: DrawEntry | null;
}

export interface DrawPage {
  /** Latest closing first. */
  items: DrawWithEntry[];
  nextCursor?: string;
}

export function useInvalidateDraws(): () => Promise<void> {
  const apiCache = useApiCache();
  return useCallback(() => apiCache.invalidate(...Object.values(drawRoutes)), [apiCache]);
}

async function refetchQueries(queries: Loadable<unknown>[]): Promise<{ error: unknown }> {
  const results = await Promise.all(queries.map(query => query.refetch()));
  return { error: results.find(result => result.error)?.error };
}

function applyCurrentStatus(draw: Draw, now: number): Draw {
  return { ...draw, status: getDrawStatus(draw, now) };
}

function isAwaitingResult({ draw, entry }: DrawWithEntry): boolean {
  return draw.status === 'closed' || (draw.status === 'drawn' && entry?.outcome === 'pending');
}

/** Refetches the draws each minute while the result of one of `items` is due. */
function useResultPolling(items: DrawWithEntry[]): void {
  const now = useServerTime();
  const invalidateDraws = useInvalidateDraws();
  const shouldPoll = items.some(isAwaitingResult);
  useEffect(() => {
    if (shouldPoll) {
      void invalidateDraws();
    }
  }, [shouldPoll, invalidateDraws, now]);
}

export function useDraws(cursor?: string): Loadable<DrawPage> {
  const member = useMember();
  const now = useServerTime();
  const drawsQuery = useApiQuery(drawRoutes.listDraws, { query: { cursor } });
  const entriesQuery = useApiQuery(drawRoutes.listDrawEntries, { query: { cursor } });
  const entries = member ? entriesQuery.data?.items : [];
  const items =
    entries &&
    drawsQuery.data?.items.map(draw => ({
      draw: applyCurrentStatus(draw, now),
      entry: entries.find(entry => entry.drawId === draw.id) ?? null,
    }));
  useResultPolling(items ?? []);

  return {
    data: items && { items, nextCursor: drawsQuery.data?.nextCursor },
    error: drawsQuery.error ?? entriesQuery.error,
    refetch: () => refetchQueries(member ? [drawsQuery, entriesQuery] : [drawsQuery]),
  };
}

/** Shows the copy in the first page until the draw's own queries have data. */
export function useDraw(drawId: string): Loadable<DrawWithEntry> {
  const member = useMember();
  const now = useServerTime();
  const firstPage = useDraws();
  const drawQuery = useApiQuery(drawRoutes.getDraw, { params: { id: drawId } });
  const entryQuery = useApiQuery(drawRoutes.getDrawEntry, { params: { id: drawId } });
  const listedItem = firstPage.data?.items.find(item => item.draw.id === drawId);
  const draw = drawQuery.data ?? listedItem?.draw;
  const entry = member ? (entryQuery.data ?? listedItem)?.entry : null;
  const item =
    draw && entry !== undefined ? { draw: applyCurrentStatus(draw, now), entry } : undefined;
  useResultPolling(item ? [item] : []);

  return {
    data: item,
    error: drawQuery.error ?? entryQuery.error,
    refetch: () => refetchQueries(member ? [drawQuery, entryQuery] : [drawQuery]),
  };
}

/** The open draw of `kind` that closes first, else the next to open, else null. */
export function useFeaturedDraw(kind: DrawKind): Loadable<DrawWithEntry | null> {
  const query = useDraws();
  const items = query.data?.items.filter(({ draw }) => draw.kind === kind);
  const featuredItem =
    findLast(items, ({ draw }) => draw.status === 'open') ??
    findLast(items, ({ draw }) => draw.status === 'upcoming');
  return { ...query, data: items && (featuredItem ?? null) };
}
