import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { test as base } from '@playwright/test';
import { DEV_ENVIRONMENT } from '@punnet/dev/server/devSettings';
import { serveBuiltApp } from '@punnet/dev/server/workbenchServer';
import { resolveProjectPath } from '@punnet/server/platform/paths';
import { createTemporaryDatabase, dropDatabase } from '@punnet/server/test/databases';
import type { Inbox } from '@punnet/server/test/inbox';
import { startServerProcess } from '@punnet/server/test/serverProcess';
import { startSmtpInbox } from '@punnet/server/test/smtpInbox';

interface Deployment {
  officeUrl: string;
  appUrl: string;
  inbox: Inbox;
  /** Runs a shell command in the project's root, with the server's settings. */
  runCommand: (command: string) => Promise<unknown>;
}

export const test = base.extend<{
  /** The built server on an empty database, with the system clock and mail over SMTP. */
  deployment: Deployment;
}>({
  // Playwright requires a destructuring pattern here.
  // eslint-disable-next-line no-empty-pattern
  async deployment({}, use, testInfo) {
    const inbox = await startSmtpInbox();
    const environment = {
      ...DEV_ENVIRONMENT,
      DATABASE_URL: await createTemporaryDatabase(),
      SMTP_URL: inbox.url,
      MEDIA_DIR: testInfo.outputPath('media'),
    };
    const runCommand: Deployment['runCommand'] = command =>
      promisify(exec)(command, {
        cwd: resolveProjectPath(),
        env: { ...process.env, ...environment },
      });

    await runCommand('npm run build -w server');
    const server = await startServerProcess('build', environment);
    const app = await serveBuiltApp(server.url);

    await use({ officeUrl: `${server.url}/office`, appUrl: `${app.url}/app/`, inbox, runCommand });

    await app.close();
    await server.stop();
    inbox.close();
    await dropDatabase(environment.DATABASE_URL);
  },
});
