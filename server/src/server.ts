import type { FastifyInstance } from 'fastify';

import { createMemberAuthenticator } from './auth/sessions';
import { features } from './features';
import { createContentCache } from './platform/contentCache';
import type { ServerContext, ServerDependencies } from './platform/context';
import { type Authenticators, readBearerToken } from './platform/http/callers';
import { createHttpServer } from './platform/http/httpServer';
import { createRouter } from './platform/http/router';
import { startJobQueue } from './platform/jobs/jobQueue';
import { createScheduler, type Scheduler } from './platform/jobs/scheduler';
import { authenticateStaff } from './staff/staffSessions';
import { authenticateTill } from './till/tillKeys';

export interface Server {
  http: FastifyInstance;
  context: ServerContext;
  scheduler: Scheduler;
  /** Drains requests, tasks and jobs. The database stays open for whoever handed it in. */
  close: () => Promise<void>;
}

export async function createServerContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const jobs = await startJobQueue(dependencies.settings.databaseUrl, dependencies.logger);
  return { ...dependencies, jobs, contentCache: createContentCache() };
}

export function createAuthenticators(context: ServerContext): Authenticators {
  const authenticateMember = createMemberAuthenticator(context);
  return {
    member: request => authenticateMember(readBearerToken(request)),
    till: request => authenticateTill(context, readBearerToken(request)),
    editor: request => authenticateStaff(context, request, 'editor'),
    admin: request => authenticateStaff(context, request, 'admin'),
  };
}

/** Builds the server on a migrated database. The caller starts the listener and the scheduler. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const context = await createServerContext(dependencies);
  const { jobs } = context;

  const http = await createHttpServer(context);
  const router = createRouter(http, createAuthenticators(context));
  for (const feature of features) {
    feature.registerRoutes?.(router, context);
  }

  for (const job of features.flatMap(feature => feature.jobs ?? [])) {
    await jobs.startWorker(job.name, id => job.run(context, id));
  }

  const scheduledTasks = features.flatMap(feature => feature.scheduledTasks ?? []);
  const scheduler = createScheduler(context, scheduledTasks);

  async function close(): Promise<void> {
    await http.close();
    await scheduler.stop();
    await jobs.stop();
  }

  return { http, context, scheduler, close };
}
