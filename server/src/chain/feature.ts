import { chainRoutes } from '@punnet/domain/chain';
import { sql } from 'kysely';

import type { Feature } from '../platform/feature';
import { HttpError } from '../platform/http/httpError';

export const chainFeature: Feature = {
  registerRoutes(router, { db, settings }) {
    router.handle(chainRoutes.getChainSettings, () => settings.chain);

    router.handle(chainRoutes.getHealth, async () => {
      try {
        await sql`select 1`.execute(db);
      } catch {
        throw new HttpError(503, 'database_unavailable', 'The database is not answering.');
      }
      return { status: 'ok' as const };
    });
  },
};
