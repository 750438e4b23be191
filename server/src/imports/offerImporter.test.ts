import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { createTestOffer, createTestProduct, createTestStore } from '../../test/factories';
import { importFile, OFFER_HEADER } from '../../test/importFiles';
import { setUpTestServer } from '../../test/testServer';
import { saveOffers } from '../offers/offerWrites';
import { applyImport, previewImport } from './imports';

const server = await setUpTestServer();
const ROW = '4450,Clementines,2.79,3.99,2027-01-04,2027-01-10,';

const importOffers = (...rows: string[]) => importFile(server, 'offers', [OFFER_HEADER, ...rows]);
const selectOffers = () => server.db.selectFrom('offer').selectAll().execute();

beforeEach(async () => {
  await createTestProduct(server, { code: '4450', alternateCodes: ['94450'] });
  await createTestStore(server, { code: 'LYO1' });
  await createTestStore(server, { code: 'PAR1' });
});

test('a preview shows each row as understood and writes nothing', async () => {
  const bytes = Buffer.from(`${OFFER_HEADER}\n${ROW}par1 lyo1`);
  const { chain } = server.context.settings;
  const { rows } = await previewImport(server.db, { kind: 'offers', bytes, chain });

  expect(rows).toMatchObject([
    { row: 2, status: 'new', values: { code: '4450', priceCents: 279, stores: ['LYO1', 'PAR1'] } },
  ]);
  expect(await selectOffers()).toEqual([]);
});

test('importing twice changes nothing, even concurrently', async () => {
  const previews = await Promise.all([importOffers(ROW), importOffers(ROW)]);

  expect(previews.map(({ rows }) => rows[0]?.status).sort()).toEqual(['new', 'unchanged']);
  expect(await selectOffers()).toHaveLength(1);
});

test('a product import waits for an offer import in progress', async () => {
  const { chain } = server.context.settings;
  const offerBytes = Buffer.from(`${OFFER_HEADER}\n${ROW}`);
  const productBytes = Buffer.from('code,name,department,unit,price\n42,Figs,produce,kg,6.50');

  await server.db.transaction().execute(async offerTransaction => {
    await applyImport(offerTransaction, { kind: 'offers', bytes: offerBytes, chain });

    const productImport = server.db.transaction().execute(async transaction => {
      await sql`set local lock_timeout = '50ms'`.execute(transaction);
      await applyImport(transaction, { kind: 'products', bytes: productBytes, chain });
    });

    await expect(productImport).rejects.toThrow('lock timeout');
  });
});

test('a corrected price updates the offer', async () => {
  await importOffers(ROW);
  const { rows } = await importOffers(ROW.replace('2.79', '2.49'));

  expect(rows).toMatchObject([{ status: 'changed', previousValues: { priceCents: 279 } }]);
  expect(await selectOffers()).toMatchObject([{ priceCents: 249 }]);
});

test('an alternate code names its product', async () => {
  const { rows } = await importOffers(`9${ROW}`);

  expect(rows).toMatchObject([{ values: { code: '4450' } }]);
});

test.each([
  ['code', '9999,Figs,2.79,3.99,2027-02-01,2027-02-07,'],
  ['title', '4450,,2.79,3.99,2027-02-01,2027-02-07,'],
  ['title', '4450,#N/A,2.79,3.99,2027-02-01,2027-02-07,'],
  ['price', '4450,Figs,"4,204",5.99,2027-02-01,2027-02-07,'],
  ['price', '4450,Figs,3.99,3.99,2027-02-01,2027-02-07,'],
  ['valid_to', '4450,Figs,2.79,3.99,2027-02-07,2027-02-01,'],
  ['stores', '4450,Figs,2.79,3.99,2027-02-01,2027-02-07,NICE'],
])('an error in %s is located and nothing is imported: %s', async (column, invalidRow) => {
  const { errors } = await importOffers(ROW, invalidRow);

  expect(errors).toMatchObject([{ row: 3, column }]);
  expect(await selectOffers()).toEqual([]);
});

test('an overlap within the file names both rows', async () => {
  const { errors } = await importOffers(ROW, `${ROW}LYO1`);

  expect(errors).toMatchObject([{ row: 3, message: expect.stringContaining('overlaps row 2') }]);
});

test('an overlap with a published offer names that offer', async () => {
  await importOffers(ROW);
  const { errors } = await importOffers('4450,Late,2.79,3.99,2027-01-10,2027-01-17,LYO1');

  expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining('“Clementines”') }]);
});

test('different stores may have offers on the same product and day', async () => {
  await importOffers(`${ROW}LYO1`, `${ROW}PAR1`);

  expect(await selectOffers()).toHaveLength(2);
});

test('one file can shorten an offer and fill the freed days', async () => {
  await importOffers(ROW);
  await importOffers('4450,Weekend,1.99,3.99,2027-01-09,2027-01-10,', ROW.replace('-10', '-08'));

  expect(await selectOffers()).toHaveLength(2);
});

test('an archived product gets no new offer', async () => {
  await server.db.updateTable('product').set({ isArchived: true }).execute();
  const { errors } = await importOffers(ROW);

  expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining('archived') }]);
});

test('saveOffers refuses an overlap with a 409', async () => {
  const duplicate = { ...(await createTestOffer(server)), id: randomUUID() };
  const saving = server.db.transaction().execute(db => saveOffers(db, [duplicate]));

  await expect(saving).rejects.toMatchObject({ statusCode: 409, code: 'offer_overlap' });
});
