import closeWithGrace from 'close-with-grace';

import { systemClock } from './platform/clock';
import { connectDatabase } from './platform/database/connection';
import { migrateDatabase } from './platform/database/migrate';
import { startListening } from './platform/http/httpServer';
import { createBufferedOutput, createLogger } from './platform/logger';
import { createSmtpMailer } from './platform/mail/smtpMailer';
import { serveMetrics } from './platform/metrics';
import { runCommand } from './platform/operatorError';
import { loadEnvironment, parseSettings } from './platform/settings';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const settings = parseSettings(loadEnvironment());
  const { databaseUrl, databasePoolSize, statementTimeoutMs } = settings;

  // Migrations have a connection of their own, without the statement timeout.
  const migrationDb = await connectDatabase(databaseUrl, 1);
  await migrateDatabase(migrationDb);
  await migrationDb.destroy();

  const db = await connectDatabase(databaseUrl, databasePoolSize, statementTimeoutMs);
  const logger = createLogger(settings.logLevel, createBufferedOutput());
  const mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom);
  const server = await createServer({ settings, db, mailer, clock: systemClock, logger });
  if (settings.metricsPort !== undefined) {
    await serveMetrics(server.http, server.context.jobs, {
      host: settings.metricsHost,
      port: settings.metricsPort,
    });
  }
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
