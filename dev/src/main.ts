import { parseArgs } from 'node:util';

import { runCommand } from '@punnet/server/platform/operatorError';
import closeWithGrace from 'close-with-grace';

import { buildServedPages } from './server/buildPages';
import { openDemoDatabase, resetDemoDatabase } from './server/demoDatabase';
import { startDevServer } from './server/devServer';
import { loadDevSettings } from './server/devSettings';
import { serveWorkbench } from './server/workbenchServer';

const DEFAULT_WORKBENCH_PORT = 5173;

await runCommand(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const settings = loadDevSettings();
  if (values.reset) {
    await resetDemoDatabase(settings.databaseUrl);
  }

  const db = await openDemoDatabase(settings.databaseUrl);
  console.log('Building the back office and the game…');
  await buildServedPages();
  console.log('Loading the demo content…');
  const devServer = await startDevServer({ settings, db, shouldLoadDemo: true });
  devServer.scheduler.start();
  const workbench = await serveWorkbench(
    devServer,
    Number(process.env.WORKBENCH_PORT ?? DEFAULT_WORKBENCH_PORT),
  );

  console.log(`
  Workbench   ${workbench.url}/
  App alone   ${workbench.url}/app/
  Back office ${devServer.apiUrl}/office/
  API docs    ${devServer.apiUrl}/docs
`);

  closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await workbench.close();
    await devServer.close();
    await db.destroy();
  });
});
