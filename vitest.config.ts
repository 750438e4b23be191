import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // More than two cores' worth, since these tests mostly wait for PostgreSQL and the job queue.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{brand,domain}/src/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'database',
          include: ['{server,dev}/src/**/*.test.ts'],
          globalSetup: 'server/test/globalSetup.ts',
          // Each file has its own database, so a worker can keep its loaded modules.
          isolate: false,
          restoreMocks: true,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['test/faults/*.test.ts'],
          globalSetup: 'server/test/globalSetup.ts',
          // Last, because the load that these tests make would slow the others towards a timeout.
          sequence: { groupOrder: 1 },
          testTimeout: 600_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 120_000, interval: 100 } },
        },
      },
    ],
  },
});
