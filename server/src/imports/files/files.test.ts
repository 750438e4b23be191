import { strFromU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { createTestProduct } from '../../../test/factories';
import { importFile, OFFER_HEADER } from '../../../test/importFiles';
import { setUpTestServer } from '../../../test/testServer';

const server = await setUpTestServer();
const ROW = '000123,Comté,4.20,5.00,2027-01-04,2027-01-10,';
const CLEAN_FILE = `${OFFER_HEADER}\n${ROW}\n`;
const SHEET_ROWS = [
  OFFER_HEADER.split(','),
  [
    { value: 123, format: '000000' },
    'Comté',
    1.4 * 3,
    5,
    { value: new Date('2027-01-04'), format: 'dd/mm/yyyy' },
    { value: new Date('2027-01-10'), format: 'dd/mm/yyyy' },
  ],
];
const EXPECTED_VALUES = {
  code: '000123',
  title: 'Comté',
  priceCents: 420,
  regularPriceCents: 500,
  validFrom: '2027-01-04',
  validTo: '2027-01-10',
  stores: [],
};

async function importValues(bytes: Buffer) {
  const { rows } = await importFile(server, 'offers', bytes);
  return rows.map(({ values }) => values);
}

async function getErrorMessage(bytes: Buffer) {
  const { errors } = await importFile(server, 'offers', bytes);
  return errors[0]?.message;
}

beforeEach(async () => {
  await createTestProduct(server, { code: '000123' });
});

test.each([
  ['a clean file', CLEAN_FILE],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['quoted cells', CLEAN_FILE.replace(/[^,\n]+/g, '"$&"')],
  ['a title and empty rows', `"Offers; week 1, 2027"\n\n${OFFER_HEADER}\n,,,,,,\n${ROW}\n\n`],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  [
    'French Excel’s CSV',
    '\uFEFFCode;Title; Price ;Regular price;VALID FROM;Valid to;Stores\r\n' +
      '123;Comté;4,20;5,00\u00A0€;04/01/2027;10/01/2027;\r\n',
  ],
])('reads %s', async (_name, text) => {
  expect(await importValues(Buffer.from(text))).toEqual([EXPECTED_VALUES]);
});

test('row numbers count titles and empty rows, and a multi-line cell once', async () => {
  const lines = ['"Offers\nweek 1"', '', OFFER_HEADER, '', ROW.replace('4.20', 'free')];
  const { errors } = await importFile(server, 'offers', lines);

  expect(errors).toMatchObject([{ row: 5, column: 'price' }]);
});

test('a line break in a one-line field becomes a space', async () => {
  const bytes = Buffer.from(CLEAN_FILE.replace('Comté', '"Comté\r\n18 months"'));

  expect(await importValues(bytes)).toMatchObject([{ title: 'Comté 18 months' }]);
});

test('unknown columns are reported', async () => {
  const preview = await importFile(server, 'offers', [`${OFFER_HEADER},Buyer`, `${ROW},Ana`]);

  expect(preview).toMatchObject({ errors: [], ignoredColumns: ['Buyer'] });
});

test.each([
  ['Latin-1', Buffer.from(CLEAN_FILE, 'latin1'), 'isn’t UTF-8'],
  ['an empty file', Buffer.alloc(0), 'No header row'],
  ['a missing column', Buffer.from(CLEAN_FILE.replace('stores', 'shops')), 'columns: stores'],
  ['a repeated column', Buffer.from(`${OFFER_HEADER},Price`), 'Two columns are named price'],
  ['an unclosed quote', Buffer.from(`${CLEAN_FILE}"4450`), 'isn’t closed'],
  ['an extra cell', Buffer.from(`${OFFER_HEADER}\n${ROW},LYO1`), 'more cells than the header'],
  [
    'a price split at its comma',
    Buffer.from(CLEAN_FILE.replace('4.20', '4,20')),
    'more cells than the header',
  ],
  ['20,001 rows', Buffer.from(CLEAN_FILE + '1\n'.repeat(20_000)), 'more than 20,000 rows'],
  ['a million empty rows', Buffer.from(CLEAN_FILE + ',,,,,,\n'.repeat(1e6)), 'empty rows included'],
  ['11 MB', Buffer.alloc(11 * 2 ** 20), 'larger than 10 MB'],
  ['a truncated workbook', Buffer.from('PK\x03\x04'), 'isn’t a readable workbook'],
])('refuses %s', async (_name, bytes, message) => {
  expect(await getErrorMessage(bytes)).toContain(message);
});

test('reads a workbook’s dates, floats and padded codes from the sheet with the header', async () => {
  const bytes = await writeExcelFile([
    { sheet: 'Notes', data: [['Week 1']] },
    { sheet: 'Offers', data: SHEET_ROWS },
  ]).toBuffer();

  expect(await importValues(bytes)).toEqual([EXPECTED_VALUES]);
});

test('a workbook’s error cell is not read as empty', async () => {
  const rows = [SHEET_ROWS[0], [...SHEET_ROWS[1], true]];
  const entries = unzipSync(await writeExcelFile(rows).toBuffer());
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const sheetXml = strFromU8(entries[sheetPath]).replace('t="b"><v>1', 't="e"><v>#N/A');
  const archive = zipSync({ ...entries, [sheetPath]: Buffer.from(sheetXml) });

  expect(await getErrorMessage(Buffer.from(archive))).toContain('“#N/A” is a formula’s error');
});

test('refuses a workbook with two sheets of offers', async () => {
  const sheets = ['Week 1', 'Week 2'].map(sheet => ({ sheet, data: SHEET_ROWS }));
  const bytes = await writeExcelFile(sheets).toBuffer();

  expect(await getErrorMessage(bytes)).toContain('Week 1, Week 2');
});

test('refuses a new product whose leading zeros are only a number format', async () => {
  const bytes = await writeExcelFile([
    ['code', 'name', 'department', 'unit', 'price'],
    [{ value: 77, format: '000000' }, 'Figs', 'produce', 'kg', 6],
  ]).toBuffer();
  const { errors } = await importFile(server, 'products', bytes);

  expect(errors).toEqual([
    { row: 2, column: 'code', message: expect.stringContaining('leading zeros') },
  ]);
});

test('refuses a workbook that unpacks to more than 100 MB', async () => {
  const archive = zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 });

  expect(await getErrorMessage(Buffer.from(archive))).toContain('unpacks to more than 100 MB');
});

test('refuses a workbook with a value far outside the table', async () => {
  const distantRow = [...Array(16_383).fill(null), 1];
  const bytes = await writeExcelFile([...Array(199).fill([]), distantRow]).toBuffer();

  expect(await getErrorMessage(bytes)).toContain('XFD200');
});

test('a code in a Text cell is taken as written', async () => {
  const bytes = await writeExcelFile([
    ['code', 'name', 'department', 'unit', 'price'],
    ['123', 'Figs', 'produce', 'kg', 6.5],
  ]).toBuffer();

  const { rows } = await importFile(server, 'products', bytes);

  expect(rows).toMatchObject([{ status: 'new', values: { code: '123' } }]);
});

test('reads whole prices in a row that ends with a surplus semicolon', async () => {
  const text = `${OFFER_HEADER}\n000123,Comté,4,20,2027-01-04,2027-01-10,,`.replaceAll(',', ';');

  expect(await importValues(Buffer.from(text))).toMatchObject([
    { priceCents: 400, regularPriceCents: 2000 },
  ]);
});
