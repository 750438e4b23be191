import type { Instant } from '@punnet/domain/calendar';
import type { ChainSettings } from '@punnet/domain/chain';
import { type DateStyle, formatInstant, formatMoney } from '@punnet/domain/format';
import { useMemo } from 'react';

import { useDeviceValue, useRuntime } from './runtime';

export interface Chain extends ChainSettings {
  formatMoney: (cents: number) => string;
  formatInstant: (instant: Instant, style: DateStyle) => string;
}

/** The chain's settings, with formatters for its currency and time zone. */
export function useChain(): Chain {
  const settings = useDeviceValue(useRuntime().chain);
  return useMemo(
    () => ({
      ...settings,
      formatMoney: cents => formatMoney(cents, settings.currency),
      formatInstant: (instant, style) => formatInstant(instant, style, settings.timeZone),
    }),
    [settings],
  );
}
