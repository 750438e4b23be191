import type { Database } from '@punnet/server/platform/database/connection';
import { startListening } from '@punnet/server/platform/http/httpServer';
import { createLogger } from '@punnet/server/platform/logger';
import type { Settings } from '@punnet/server/platform/settings';
import { createServer, type Server } from '@punnet/server/server';
import { createInbox, type Inbox } from '@punnet/server/test/inbox';

import { loadDemoAccounts, loadDemoContent } from '../demo/loadDemo';
import { type DevClock, loadDevClock } from './devClock';

/** The real server, handed an inbox and a movable clock. */
export interface DevServer extends Server {
  apiUrl: string;
  clock: DevClock;
  inbox: Inbox;
  /** Moves the clock forward, tops up the demo and runs whatever has fallen due. */
  advanceClock: (milliseconds: number) => Promise<void>;
}

interface DevServerOptions {
  settings: Settings;
  db: Database;
  /** False for a copy of a database that has just been loaded. */
  shouldLoadDemo: boolean;
}

export async function startDevServer({
  settings,
  db,
  shouldLoadDemo,
}: DevServerOptions): Promise<DevServer> {
  const clock = await loadDevClock(db);
  const inbox = createInbox();
  const logger = createLogger(settings.logLevel);
  const server = await createServer({ settings, db, mailer: inbox, clock, logger });

  async function catchUpWithClock(): Promise<void> {
    await loadDemoContent(server.context);
    await loadDemoAccounts(server.context);
    await server.scheduler.runDueTasks();
    server.context.contentCache.clear();
  }

  async function advanceClock(milliseconds: number): Promise<void> {
    await clock.advance(milliseconds);
    await catchUpWithClock();
  }

  if (shouldLoadDemo) {
    await catchUpWithClock();
  }
  const apiUrl = await startListening(server.http, settings);
  return { ...server, apiUrl, clock, inbox, advanceClock };
}
