import { fastify } from 'fastify';
import { expect, it, onTestFinished } from 'vitest';

import { getDevelopmentDatabaseUrl, replaceDatabaseName } from '../../test/databases';
import { connectDatabase } from './database/connection';
import { startListening } from './http/httpServer';
import { parseSettings } from './settings';

const HOST = '127.0.0.1';

async function listenOnFreePort() {
  const http = fastify();
  const url = await startListening(http, { host: HOST, port: 0 });
  return { http, port: Number(new URL(url).port) };
}

it('names every missing setting at once', () => {
  expect(() => parseSettings({})).toThrow(
    /DATABASE_URL is missing.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL.*APP_SECRET is missing/s,
  );
});

it('names an invalid setting and its expected form', () => {
  expect(() => parseSettings({ TIME_ZONE: 'Paris' })).toThrow(
    'TIME_ZONE must be an IANA time zone',
  );
});

it('refuses a CONTACT_EMAIL that is not an address', () => {
  expect(() => parseSettings({ CONTACT_EMAIL: 'privacy' })).toThrow(
    'CONTACT_EMAIL must be an e-mail address',
  );
});

it('explains an unreachable database', async () => {
  const { http, port } = await listenOnFreePort();
  await http.close();

  await expect(connectDatabase(`postgres://${HOST}:${port}/punnet`)).rejects.toThrow(
    `Cannot connect to PostgreSQL at ${HOST}:${port} (ECONNREFUSED). Start PostgreSQL`,
  );
});

it('explains a refused login', async () => {
  const databaseUrl = new URL(getDevelopmentDatabaseUrl());
  databaseUrl.username = 'unknown_role';

  await expect(connectDatabase(databaseUrl.href)).rejects.toThrow(
    'refused the login of "unknown_role"',
  );
});

it('explains a missing database', async () => {
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), 'punnet_missing');

  await expect(connectDatabase(databaseUrl)).rejects.toThrow('createdb punnet_missing');
});

it('explains a busy port', async () => {
  const { http, port } = await listenOnFreePort();
  onTestFinished(() => http.close());

  await expect(startListening(fastify(), { host: HOST, port })).rejects.toThrow(
    `Port ${port} is in use`,
  );
});
