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
  vi.spyOn(console, 'log').mockClear().mockReturnValue();
  vi.spyOn(console, 'error').mockReturnValue();
});

function runCommand(command, ...args) {
  return command.run(args, run => run(server.context));
}

async function writePriceChangeFile() {
  await createTestProduct(server, { code: '4450' });
  const filePath = path.join(server.context.settings.mediaDirectory, 'products.csv');
  await writeFile(filePath, 'code,price\n4450,1.99');
  return filePath;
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

it('prints only the key on the standard output of till-key', async () => {
  await runCommand(tillKeyCommand, (await createTestStore(server)).code);

  expect(console.log.mock.calls).toEqual([[expect.stringMatching(/^till_\S+$/)]]);
});

it('prints one JSON object for each row of a dry run', async () => {
  await runCommand(importCommand, 'products', await writePriceChangeFile(), '--dry-run');

  expect(console.log.mock.calls.map(([line]) => JSON.parse(line))).toMatchObject([
    { row: 2, status: 'changed', priceCents: 199 },
  ]);
});

it('logs only the import that changes something', async () => {
  const filePath = await writePriceChangeFile();

  await runCommand(importCommand, 'products', filePath, '--dry-run');
  await runCommand(importCommand, 'products', filePath);
  await runCommand(importCommand, 'products', filePath);

  expect(await selectChanges()).toMatchObject([
    { summary: 'Imported products: 0 new, 1 changed, 0 unchanged' },
  ]);
});
