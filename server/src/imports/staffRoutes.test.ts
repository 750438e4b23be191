import { officeChangeRoutes, officeImportRoutes } from '@punnet/domain/office';
import { beforeEach, expect, it } from 'vitest';

import { createTestProduct } from '../../test/factories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';
import { selectProductRecords } from '../products/productRecords';

const params = { kind: 'products' };
const priceFile = Buffer.from('code;price\n4450;4,50');

const server = await setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createTestStaff(server, 'admin');
  await createTestProduct(server, { code: '4450', priceCents: 399 });
});

it('previews a change without making it', async () => {
  const { body } = await admin.call(officeImportRoutes.preview, { params, body: priceFile });

  expect(body).toMatchObject({ changedCount: 1, rows: [{ values: { priceCents: 450 } }] });
  expect(await selectProductRecords(server.db)).toMatchObject([{ priceCents: 399 }]);
});

it('logs a file once, however often it is imported', async () => {
  await admin.call(officeImportRoutes.apply, { params, body: priceFile });
  await admin.call(officeImportRoutes.apply, { params, body: priceFile });

  const { items } = (await admin.call(officeChangeRoutes.list)).body;
  expect(items).toMatchObject([{ summary: 'Imported products: 0 new, 1 changed' }]);
});

it('accepts its own template as unchanged', async () => {
  const template = await admin.call(officeImportRoutes.getTemplate, { params });

  const { body } = await admin.call(officeImportRoutes.preview, { params, body: template.body });

  expect(body).toMatchObject({ unchangedCount: 1, rows: [], errors: [] });
});
