import { formatPointsChange } from '@punnet/domain/points';
import type { TFunction } from 'i18next';

/** For example "+42 points". */
export function formatPointsEarned(points: number, t: TFunction): string {
  return t('card.pointsChange', { count: Math.abs(points), change: formatPointsChange(points) });
}
