import { randomUUID } from 'node:crypto';

import { productRoutes } from '@punnet/domain/products';
import { expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../test/testServer';
import { serveMetrics } from './metrics';

const server = await setUpTestServer({ HOST: '0.0.0.0' });
const { jobs, settings } = server.context;
const metricsUrl = await serveMetrics(server.http, jobs, { host: '127.0.0.1', port: 0 });

async function fetchMetrics() {
  return (await fetch(`${metricsUrl}/metrics`)).text();
}

it('defaults to no metrics port and to loopback, whatever HOST is', () => {
  expect(settings).toMatchObject({ metricsPort: undefined, metricsHost: '127.0.0.1' });
});

it('serves no metrics on the public listener', async () => {
  expect((await server.http.inject('/metrics')).statusCode).toBe(404);
});

it('counts requests by route pattern', async () => {
  await server.guest.call(productRoutes.getProduct, { params: { id: randomUUID() } });
  await server.guest.call(productRoutes.getProduct, { params: { id: randomUUID() } });

  expect(await fetchMetrics()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/products/:id",status="404"} 2',
  );
});

it('counts the jobs that wait for a retry', async () => {
  await jobs.startWorker('failing-job', () => Promise.reject(new Error('Simulated failure')));

  await jobs.enqueue(server.db, { name: 'failing-job' }, [randomUUID(), randomUUID()]);

  await expect
    .poll(fetchMetrics, { timeout: 10_000 })
    .toContain('punnet_jobs_waiting{queue="failing-job"} 2');
});

it('serves the process metrics while the database is unavailable', async () => {
  vi.spyOn(jobs, 'countWaitingJobs').mockRejectedValue(new Error('Simulated outage'));

  expect(await fetchMetrics()).toContain('process_resident_memory_bytes');
});
