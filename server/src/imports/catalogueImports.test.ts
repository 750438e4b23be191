import { describe, expect, test } from 'vitest';

import { createTestOffer, createTestProduct, createTestStore } from '../../test/factories';
import { importFile } from '../../test/importFiles';
import { setUpTestServer } from '../../test/testServer';
import { selectProductRecords } from '../products/productRecords';
import { selectStores } from '../stores/stores';
import { createImportTemplate } from './templates';

const server = await setUpTestServer();

describe('products', () => {
  const HEADER = 'code,name,department,unit,price,alternate_codes,till_labels';
  const importProducts = (...lines: string[]) => importFile(server, 'products', lines);

  test('a till label of only punctuation is refused', async () => {
    const { errors } = await importProducts(HEADER, '0042,Figs,Produce,kg,6.50,,FIGUE|-');

    expect(errors).toMatchObject([{ row: 2, column: 'till_labels' }]);
  });

  test('a new product is saved with its codes and labels', async () => {
    await importProducts(HEADER, '0042,Figs,Produce,Kg.,6.50,942|943,FIGUE NOIRE');

    expect(await selectProductRecords(server.db)).toMatchObject([
      {
        code: '0042',
        department: 'produce',
        portionLabel: '1 kg',
        portionValueCents: 650,
        alternateCodes: ['942', '943'],
        tillLabels: ['figue noire'],
      },
    ]);
  });

  test('absent columns and the picture are kept', async () => {
    await createTestProduct(server, {
      code: '4450',
      imageKey: `photo-${'a'.repeat(24)}`,
      advice: { choose: 'Heavy ones', store: '', freeze: '', cook: '', useUp: '' },
      alternateCodes: ['94450'],
      tillLabels: ['CLEM'],
    });
    const [original] = await selectProductRecords(server.db);
    await importProducts('code,price,advice_cook', '4450,4.50,Candy the peel');

    expect(await selectProductRecords(server.db)).toEqual([
      { ...original, priceCents: 450, advice: { ...original?.advice, cook: 'Candy the peel' } },
    ]);
  });

  test('an empty cell clears an optional field', async () => {
    await createTestProduct(server, { code: '4450', origin: 'Corsica' });
    await importProducts('code,origin', '4450,');

    expect(await selectProductRecords(server.db)).toMatchObject([{ origin: '' }]);
  });

  test('a new product names each value that it lacks', async () => {
    const { errors } = await importProducts('code,name', '42,Figs');

    expect(errors.map(({ column }) => column)).toEqual(['department', 'unit', 'price']);
  });

  test('a repeated code names both rows', async () => {
    const row = '42,Figs,produce,kg,6.50,,';
    const { errors } = await importProducts(HEADER, row, row);

    expect(errors).toEqual([{ row: 3, column: 'code', message: expect.stringContaining('Row 2') }]);
  });

  test('another product’s label is refused', async () => {
    await createTestProduct(server, { tillLabels: ['FRUIT'] });
    const { errors } = await importProducts(HEADER, '42,Figs,produce,kg,6.50,,Fruit');

    expect(errors).toMatchObject([{ row: 2, column: 'till_labels' }]);
  });

  test('a file larger than one SQL statement is saved whole', async () => {
    const rows = Array.from({ length: 4000 }, (_, index) => `P${index},Figs,produce,kg,6.50,,`);
    await importProducts(HEADER, ...rows);

    expect(await selectProductRecords(server.db)).toHaveLength(4000);
  });
});

describe('stores', () => {
  test('a new store gets its hours and the chain’s time zone', async () => {
    await importFile(server, 'stores', [
      'code;name;address;postcode;city;lat;lng;hours',
      'bou1;Bourg;Halles|2, rue Neuve;01000;Bourg-en-Bresse;46,205;5,225;Sa 9h-19h',
    ]);

    expect(await selectStores(server.db)).toMatchObject([
      {
        code: 'BOU1',
        addressLines: ['Halles', '2, rue Neuve'],
        postcode: '01000',
        lat: 46.205,
        timeZone: 'Europe/Paris',
        hours: [{ day: 6, open: '09:00', close: '19:00' }],
      },
    ]);
  });

  test('absent columns and special days are kept', async () => {
    const store = await createTestStore(server, {
      hours: [{ day: 1, open: '09:00', close: '19:00' }],
      exceptions: [{ date: '2027-12-25', label: 'Christmas', ranges: [] }],
    });
    await importFile(server, 'stores', ['code,name', `${store.code},Renamed`]);

    expect(await selectStores(server.db)).toEqual([{ ...store, name: 'Renamed' }]);
  });
});

describe('postcodes', () => {
  const ROW = 'FR\t01000\tBourg-en-Bresse\t\t\tAin\t01\t\t\t46.2\t5.2\t';
  const importPostcodes = (...lines: string[]) => importFile(server, 'postcodes', lines);
  const selectPostcodes = () => server.db.selectFrom('postcode').selectAll().execute();

  test('a repeated place is saved once', async () => {
    await importPostcodes(ROW, '', ROW);

    expect(await selectPostcodes()).toMatchObject([{ code: '01000', lat: 46.2, lng: 5.2 }]);
  });

  test('a newer file corrects a position', async () => {
    await importPostcodes(ROW);
    await importPostcodes(ROW.replace('46.2', '46.3'));

    expect(await selectPostcodes()).toMatchObject([{ lat: 46.3 }]);
  });

  test('a missing latitude is an error, not zero', async () => {
    const { errors } = await importPostcodes(ROW, ROW.replace('46.2', ''));

    expect(errors).toMatchObject([{ row: 2, column: 'lat' }]);
  });
});

test.each(['products', 'stores', 'offers'] as const)(
  'the %s template imports as unchanged, with leading zeros and formula-like text',
  async kind => {
    const product = await createTestProduct(server, {
      code: '000123',
      name: '=1+1',
      seasonMonths: [12, 1],
      advice: { choose: '', store: '', freeze: '', cook: 'Peel.\n\nSimmer.', useUp: '' },
      tillLabels: ['CLEM', 'CLEM CORSE'],
    });
    const store = await createTestStore(server, {
      postcode: '01000',
      hours: [{ day: 5, open: '18:00', close: '01:00' }],
    });
    await createTestOffer(server, { productId: product.id, title: '-30%', storeIds: [store.id] });
    const template = await createImportTemplate(server.context, kind);

    expect(await importFile(server, kind, template)).toMatchObject({
      rows: [{ status: 'unchanged' }],
      errors: [],
      ignoredColumns: [],
    });
  },
);
