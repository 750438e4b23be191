import crateUrl from '@punnet/brand/drawings/crate-full.svg';
import type { OfficeDraw } from '@punnet/domain/office';
import type { ComponentProps } from 'react';

import type { Picture } from '../../components/Picture';

/** A contest has no picture of its own: the app draws each member's basket. */
export function getDrawPicture({ kind, imageKey }: OfficeDraw): ComponentProps<typeof Picture> {
  return kind === 'basket' ? { imageKey: null, fallbackUrl: crateUrl } : { imageKey };
}
