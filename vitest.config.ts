import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: 'unit', include: ['{brand,domain}/src/**/*.test.ts'], isolate: false },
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
    ],
  },
});
