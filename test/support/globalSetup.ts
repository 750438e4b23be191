import { buildServedPages } from '@punnet/dev/server/buildPages';
import { openDemoDatabase } from '@punnet/dev/server/demoDatabase';
import { setDevClockTime } from '@punnet/dev/server/devClock';
import { startDevServer } from '@punnet/dev/server/devServer';
import { createViteConfig } from '@punnet/dev/server/viteConfig';
import { createTemporaryDatabase, dropDatabase } from '@punnet/server/test/databases';
import { TEST_START_TIME } from '@punnet/server/test/testClock';
import { build } from 'vite';

import { createTestSettings } from './testSettings';

async function loadDemoAtStartTime(databaseUrl: string): Promise<void> {
  const db = await openDemoDatabase(databaseUrl);
  await setDevClockTime(db, Date.parse(TEST_START_TIME));
  const server = await startDevServer({
    settings: createTestSettings(databaseUrl),
    db,
    shouldLoadDemo: true,
  });
  await server.close();
  await db.destroy();
}

/** Builds the app for the browser, and loads the demo into a database that each test clones. */
export default async function prepareBrowserTests(): Promise<() => Promise<void>> {
  const templateUrl = await createTemporaryDatabase();
  await Promise.all([
    build(createViteConfig()),
    buildServedPages(),
    loadDemoAtStartTime(templateUrl),
  ]);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
