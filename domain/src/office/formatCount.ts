import { formatNumber } from '../format';

/** `1 offer` or `1,200 offers`, for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
