import { systemClock } from '@punnet/server/platform/clock';
import { createLogger } from '@punnet/server/platform/logger';
import { runCommand } from '@punnet/server/platform/operatorError';
import { createServerContext } from '@punnet/server/server';
import { createInbox } from '@punnet/server/test/inbox';

import { loadDemoContent } from './demo/loadDemo';
import { openSeedDatabase } from './server/demoDatabase';
import { loadDevSettings } from './server/devSettings';

await runCommand(async () => {
  const settings = loadDevSettings();
  const db = await openSeedDatabase(settings.databaseUrl);

  const logger = createLogger(settings.logLevel);
  const context = await createServerContext({
    settings,
    db,
    logger,
    mailer: createInbox(),
    clock: systemClock,
  });
  await loadDemoContent(context);
  await context.jobs.stop();
  await db.destroy();
  console.log(`Loaded the demo content, with its pictures in ${settings.mediaDirectory}.`);
});
