import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { ContentCache } from './contentCache';
import type { Database } from './database/connection';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface ServerDependencies {
  settings: Settings;
  db: Database;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  jobs: JobQueue;
  contentCache: ContentCache;
}
