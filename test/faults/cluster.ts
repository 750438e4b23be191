import { connectDatabase, type Database } from '@punnet/server/platform/database/connection';
import { createTemporaryDatabase, dropDatabase } from '@punnet/server/test/databases';
// Declares the values that `inject` provides.
import type {} from '@punnet/server/test/globalSetup';
import { type ServerProcess, startServerProcess } from '@punnet/server/test/serverProcess';
import { type SmtpInbox, startSmtpInbox } from '@punnet/server/test/smtpInbox';
import { TEST_ENVIRONMENT } from '@punnet/server/test/testServer';
import { afterAll, inject } from 'vitest';

/** Two production server processes that share a database and a mail server. */
export interface Cluster {
  databaseUrl: string;
  db: Database;
  servers: [ServerProcess, ServerProcess];
  inbox: SmtpInbox;
  killAndReplaceServer: () => Promise<void>;
  /** Stops the mail server until `run` has finished. It returns with an empty inbox. */
  runWithoutMailServer: (run: () => Promise<void>) => Promise<void>;
}

export async function setUpCluster(): Promise<Cluster> {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const inbox = await startSmtpInbox();
  const environment = { ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, SMTP_URL: inbox.url };
  const startServer = (): Promise<ServerProcess> => startServerProcess('source', environment);

  const cluster: Cluster = {
    databaseUrl,
    inbox,
    db: await connectDatabase(databaseUrl, 2),
    servers: await Promise.all([startServer(), startServer()]),

    async killAndReplaceServer() {
      await cluster.servers[0].stop('SIGKILL');
      cluster.servers[0] = await startServer();
    },

    async runWithoutMailServer(run) {
      cluster.inbox.close();
      try {
        await run();
      } finally {
        cluster.inbox = await startSmtpInbox(Number(new URL(inbox.url).port));
      }
    },
  };

  afterAll(async () => {
    await Promise.all(cluster.servers.map(server => server.stop()));
    cluster.inbox.close();
    await cluster.db.destroy();
    await dropDatabase(databaseUrl);
  });

  return cluster;
}
