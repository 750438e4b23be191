import { DEV_ENVIRONMENT } from '@punnet/dev/server/devSettings';
import { parseSettings, type Settings } from '@punnet/server/platform/settings';
import { SHARED_MEDIA_ENVIRONMENT } from '@punnet/server/test/sharedMedia';

export function createTestSettings(databaseUrl: string): Settings {
  return parseSettings({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ...SHARED_MEDIA_ENVIRONMENT,
  });
}
