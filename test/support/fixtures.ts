import { test as base, expect } from '@playwright/test';
import { DEMO_STORE_CODE, getDemoId } from '@punnet/dev/demo/demoIds';
import { setDevClockTime } from '@punnet/dev/server/devClock';
import { type DevServer, startDevServer } from '@punnet/dev/server/devServer';
import { serveBuiltWorkbench } from '@punnet/dev/server/workbenchServer';
import { connectDatabase } from '@punnet/server/platform/database/connection';
import { createTemporaryDatabase, dropDatabase } from '@punnet/server/test/databases';
import { createTestTill, type TestTill } from '@punnet/server/test/factories';
import { TEST_START_TIME } from '@punnet/server/test/testClock';

import { Phone } from './phone';
import { createTestSettings } from './testSettings';

/** Later than anything that loading the demo has stamped. */
const CLOCK_START_DELAY_MS = 5 * 60_000;

interface Fixtures {
  /** The real server on its own copy of the demo. Its clock starts on Wednesday 6 January 2027. */
  server: DevServer;
  phone: Phone;
  /** A till of the demo store. */
  till: TestTill;
}

export const test = base.extend<Fixtures>({
  // Playwright requires a destructuring pattern here.
  // eslint-disable-next-line no-empty-pattern
  async server({}, use) {
    const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
    const db = await connectDatabase(databaseUrl);
    await setDevClockTime(db, Date.parse(TEST_START_TIME) + CLOCK_START_DELAY_MS);
    const server = await startDevServer({
      settings: createTestSettings(databaseUrl),
      db,
      shouldLoadDemo: false,
    });
    await use(server);
    await server.close();
    await db.destroy();
    await dropDatabase(databaseUrl);
  },

  async baseURL({ server }, use) {
    const workbench = await serveBuiltWorkbench(server);
    await use(workbench.url);
    await workbench.close();
  },

  async page({ page }, use) {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.stack ?? error.message));
    // React logs each error that an error boundary catches.
    page.on('console', message => {
      if (message.type() === 'error' && /^\w*Error: /.test(message.text())) {
        errorMessages.push(message.text());
      }
    });
    await use(page);
    expect(errorMessages).toEqual([]);
  },

  async phone({ page, server }, use) {
    await use(new Phone(page, server));
  },

  async till({ server }, use) {
    await use(await createTestTill(server, getDemoId('store', DEMO_STORE_CODE)));
  },
});

export { expect };
