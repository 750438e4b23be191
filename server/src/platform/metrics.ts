import { SECOND_MS } from '@punnet/domain/calendar';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { startListening } from './http/httpServer';
import type { JobQueue } from './jobs/jobQueue';

function collectRequestMetrics(registry: Registry, http: FastifyInstance): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

function collectJobMetrics(registry: Registry, jobs: JobQueue): void {
  new Gauge({
    name: 'punnet_jobs_waiting',
    help: 'Jobs that are queued or waiting for a retry, across all processes.',
    labelNames: ['queue'],
    registers: [registry],
    async collect() {
      // During a database outage this gauge is absent, and the other metrics are still served.
      const countsByName = await jobs.countWaitingJobs().catch(() => []);
      this.reset();
      for (const [queue, jobCount] of countsByName) {
        this.set({ queue }, jobCount);
      }
    },
  });
}

/**
 * Serves `/metrics` on a listener of its own, which closes with `http`, and resolves to that
 * listener's URL. Call it before `http` starts listening.
 */
export function serveMetrics(
  http: FastifyInstance,
  jobs: JobQueue,
  address: { host: string; port: number },
): Promise<string> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  collectRequestMetrics(registry, http);
  collectJobMetrics(registry, jobs);

  const metricsHttp = fastify({ forceCloseConnections: true });
  metricsHttp.get('/metrics', (_request, reply) => {
    void reply.type(registry.contentType);
    return registry.metrics();
  });
  http.addHook('onClose', () => metricsHttp.close());
  return startListening(metricsHttp, address, 'METRICS_');
}
