import type { RouteShorthandOptions } from 'fastify';

import type { Settings } from '../platform/settings';

/** The options of a route that sends or checks sign-in codes. */
export function createIpLimit(settings: Settings): RouteShorthandOptions {
  const rateLimit = { max: settings.signInRequestsPerIpPerMinute, timeWindow: '1 minute' };
  return { config: { rateLimit } };
}
