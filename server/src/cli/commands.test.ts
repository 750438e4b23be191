import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, expect, it, vi } from 'vitest';

import { createTestProduct, createTestStore } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';
import { importCommand } from './importCommand';
import { staffCommand } from './staffCommand';
import { tillKeyCommand } from './tillKeyCommand';

const server = await setUpTestServer();

beforeEach(() => {
  vi.spyOn(console, 'log').mockReturnValue();
  vi.spyOn(console, 'error').mockReturnValue();
});

function runCommand(command, ...args) {
  return command.run(args, run => run(server.context));
}

function selectChanges() {
  return server.db.selectFrom('staffChange').selectAll().execute();
}

it('logs a granted role', async () => {
  await runCommand(staffCommand, 'ana@example.com', 'admin');

  expect(await selectChanges()).toMatchObject([
    { staffEmail: 'Admin command', summary: 'Made ana@example.com an admin' },
  ]);
});

it('logs a new till key', async () => {
  await runCommand(tillKeyCommand, (await createTestStore(server)).code);

  expect(await selectChanges()).toMatchObject([{ resource: 'till-keys' }]);
});

it('logs only the import that changes something', async () => {
  await createTestProduct(server, { code: '4450' });
  const filePath = path.join(server.context.settings.mediaDirectory, 'products.csv');
  await writeFile(filePath, 'code,price\n4450,1.99');

  await runCommand(importCommand, 'products', filePath, '--dry-run');
  await runCommand(importCommand, 'products', filePath);
  await runCommand(importCommand, 'products', filePath);

  expect(await selectChanges()).toMatchObject([
    { summary: 'Imported products: 0 new, 1 changed, 0 unchanged' },
  ]);
});
