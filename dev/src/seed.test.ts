import { SHARED_MEDIA_ENVIRONMENT } from '@punnet/server/test/sharedMedia';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { resolveProjectPath } from '@punnet/server/platform/paths';
import { createTestMember, createTestStore } from '@punnet/server/test/factories';
import { setUpTestServer } from '@punnet/server/test/testServer';
import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';

import { loadDemoStores } from './demo/loadCatalogue';
import { openSeedDatabase, resetDemoDatabase } from './server/demoDatabase';

const REFUSAL = { code: 1, stderr: expect.stringContaining('content that is not the demo') };

const server = await setUpTestServer();
const { databaseUrl } = server.context.settings;

beforeEach(async () => {
  await sql`drop schema if exists demo cascade`.execute(server.db);
  // Deleting the previous test's content has written a revision.
  await server.db.deleteFrom('contentRevision').execute();
});

function runSeed() {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/src/seed.ts'], {
    cwd: resolveProjectPath(),
    env: { DATABASE_URL: databaseUrl, ...SHARED_MEDIA_ENVIRONMENT },
  });
}

function selectRows(tableName) {
  return server.db.selectFrom(tableName).selectAll().execute();
}

it('loads content, and no member, staff or till key', { timeout: 600_000 }, async () => {
  await runSeed();

  expect(await selectRows('offer')).not.toEqual([]);
  expect(await selectRows('member')).toEqual([]);
  expect(await selectRows('staff')).toEqual([]);
  expect(await selectRows('tillKey')).toEqual([]);
});

it('accepts a seeded database that holds only the demo', async () => {
  await (await openSeedDatabase(databaseUrl)).destroy();
  await loadDemoStores(server.context);

  const db = await openSeedDatabase(databaseUrl);

  expect(await db.selectFrom('store').select('id').execute()).not.toEqual([]);
  await db.destroy();
});

it('refuses a database that holds a member', async () => {
  await createTestMember(server);

  await expect(runSeed()).rejects.toMatchObject(REFUSAL);

  expect(await selectRows('product')).toEqual([]);
});

it('refuses a seeded database to which an editor has added a store', async () => {
  await (await openSeedDatabase(databaseUrl)).destroy();
  await createTestStore(server);

  await expect(runSeed()).rejects.toMatchObject(REFUSAL);

  expect(await selectRows('product')).toEqual([]);
});

it('does not let `dev --reset` drop a seeded database that members have joined', async () => {
  await (await openSeedDatabase(databaseUrl)).destroy();
  await createTestMember(server);

  await expect(resetDemoDatabase(databaseUrl)).rejects.toThrow('content that is not the demo');

  expect(await selectRows('member')).toHaveLength(1);
});
