import type { DrawKind } from '@punnet/domain/draws';
import type { ReactNode } from 'react';

import { QueryView } from '../../components/QueryView';
import { SkeletonBlock, SkeletonGroup } from '../../components/Skeleton';
import { DrawBanner } from './DrawBanner';
import { useFeaturedDraw } from './useDraws';

const SKELETON_HEIGHTS: Record<DrawKind, number> = { basket: 148, weekly: 88 };

/** The open draw of `kind`, or else the next one. Renders nothing when there is neither. */
export function FeaturedDrawBanner({ kind }: { kind: DrawKind }): ReactNode {
  const query = useFeaturedDraw(kind);
  const skeleton = (
    <SkeletonGroup>
      <SkeletonBlock height={SKELETON_HEIGHTS[kind]} />
    </SkeletonGroup>
  );
  return (
    <QueryView isInline query={query} skeleton={skeleton}>
      {item => item && <DrawBanner {...item} />}
    </QueryView>
  );
}
