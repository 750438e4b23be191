import closeWithGrace from 'close-with-grace';

import { systemClock } from './platform/clock';
import { connectDatabase } from './platform/database/connection';
import { migrateDatabase } from './platform/database/migrate';
import { startListening } from './platform/http/httpServer';
import { createLogger } from './platform/logger';
import { createSmtpMailer } from './platform/mail/smtpMailer';
import { runCommand } from './platform/operatorError';
import { loadEnvironment, parseSettings } from './platform/settings';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const settings = parseSettings(loadEnvironment());
  const db = await connectDatabase(settings.databaseUrl, settings.databasePoolSize);
  await migrateDatabase(db);

  const logger = createLogger(settings.logLevel);
  const mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom);
  const server = await createServer({ settings, db, mailer, clock: systemClock, logger });
  await startListening(server.http, settings);
  server.scheduler.start();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) {
      logger.error({ err }, 'uncaught error');
    }
    await server.close();
    mailer.close();
    await db.destroy();
  });
});
