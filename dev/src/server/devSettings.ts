import {
  type Environment,
  loadEnvironment,
  parseSettings,
  type Settings,
} from '@punnet/server/platform/settings';
import { getDevelopmentDatabaseUrl } from '@punnet/server/test/databases';

/** Values for the settings that `npm start` requires. Mail goes to the inbox, never to SMTP_URL. */
export const DEV_ENVIRONMENT: Environment = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Punnet <hello@example.com>',
  PUBLIC_URL: 'http://localhost:4000',
  APP_SECRET: 'a-secret-that-only-development-uses',
  LOG_LEVEL: 'warn',
};

export function loadDevSettings(): Settings {
  return parseSettings({
    ...DEV_ENVIRONMENT,
    ...loadEnvironment(),
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
}
