import type { DrawKind } from '@punnet/domain/draws';

export const DRAW_KIND_LABELS: Record<DrawKind, string> = {
  weekly: 'Weekly draw',
  basket: 'Basket contest',
};
