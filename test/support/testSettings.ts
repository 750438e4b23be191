import { DEV_ENVIRONMENT } from '@punnet/dev/server/devSettings';
import { parseSettings, type Settings } from '@punnet/server/platform/settings';

export function createTestSettings(databaseUrl: string): Settings {
  // Media files are named by their content, so all runs share them.
  return parseSettings({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PORT: '0',
    MEDIA_DIR: '.cache/media',
  });
}
