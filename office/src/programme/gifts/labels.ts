import type { GiftTrigger } from '@punnet/domain/gifts';

export const TRIGGER_LABELS: Record<GiftTrigger, string> = {
  firstPurchase: 'First purchase',
  anniversary: 'Anniversary of joining',
  date: 'Everyone, on one day',
};
