import { officeProductRoutes, officeUnmatchedLineRoutes } from '@punnet/domain/office';
import { productRoutes } from '@punnet/domain/products';
import { receiptRoutes } from '@punnet/domain/receipts';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestMember, createTestProduct, createTestTill } from '../../test/factories';
import { postTestReceipt } from '../../test/saleFactories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();
let editor, member, product;

beforeEach(async () => {
  editor = await createTestStaff(server);
  member = await createTestMember(server);
  product = await createTestProduct(server, { code: '4450' });
});

async function postLines(lines) {
  await postTestReceipt(await createTestTill(server), member, { lines });
}

async function getReceiptProductId() {
  const [{ id }] = (await member.call(receiptRoutes.listReceipts)).body.items;
  const { body } = await member.call(receiptRoutes.getReceipt, { params: { id } });
  return body.lines[0].productId;
}

async function updateProduct(changes) {
  const params = { id: product.id };
  const { body } = await editor.call(officeProductRoutes.get, { params });
  return editor.call(officeProductRoutes.update, { params, body: { ...body, ...changes } });
}

it.each([
  [{}, ['Brie', 'Clementines', 'Quinces']],
  [{ status: 'onSale' }, ['Brie', 'Clementines']],
  [{ status: 'archived' }, ['Quinces']],
  [{ department: 'cheese' }, ['Brie']],
  [{ q: '4450' }, ['Clementines']],
])('lists the products that match %j', async (query, expectedNames) => {
  await createTestProduct(server, { name: 'Quinces', isArchived: true });
  await createTestProduct(server, { name: 'Brie', department: 'cheese' });

  const { items } = (await editor.call(officeProductRoutes.list, { query })).body;

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});

it('takes an archived product out of the catalogue', async () => {
  await updateProduct({ isArchived: true });

  expect((await server.guest.call(productRoutes.listProducts)).body.items).toEqual([]);
});

it.each([{ isArchived: true }, { code: '4451' }])(
  'keeps a product on receipts after %j',
  async changes => {
    await postLines([{ code: '4450' }]);

    expect((await updateProduct(changes)).body).toMatchObject(changes);

    expect(await getReceiptProductId()).toBe(product.id);
  },
);

it('names the product that already has a till label', async () => {
  await createTestProduct(server, { name: 'Leeks', tillLabels: ['POIREAU'] });

  const response = await updateProduct({ tillLabels: ['Poireau'] });

  expect(response.body).toMatchObject({
    field: 'tillLabels',
    message: '“poireau” already belongs to Leeks.',
  });
});

describe('tips coverage', () => {
  async function listUnmatchedLines() {
    const query = { order: 'desc' };
    return (await editor.call(officeUnmatchedLineRoutes.list, { query })).body.items;
  }

  it('lists the items that match no product, most frequent first', async () => {
    const kale = { code: '77', label: 'KALE' };
    await postLines([
      { label: 'BAG' },
      kale,
      kale,
      { code: '4450' },
      { kind: 'deposit', label: 'JAR' },
    ]);

    expect(await listUnmatchedLines()).toMatchObject([
      { ...kale, lineCount: 2 },
      { code: null, label: 'BAG', lineCount: 1 },
    ]);
  });

  it('keeps the whole codes of fixed barcodes that share their first digits', async () => {
    const lines = [
      { code: '2000000000015', label: 'BAGUETTE' },
      { code: '2000000000022', label: 'SAC' },
    ];
    await postLines(lines);

    expect(await listUnmatchedLines()).toEqual(
      expect.arrayContaining(lines.map(line => expect.objectContaining(line))),
    );
  });

  it('offers no code that different items share', async () => {
    await postLines([
      { code: '9999', label: 'KALE' },
      { code: '9999', label: 'JUICE' },
    ]);

    expect(await listUnmatchedLines()).toMatchObject([{ code: null }, { code: null }]);
  });

  it('groups scale barcodes by their item digits', async () => {
    await postLines([
      { code: '2123456001234', label: 'BRIE' },
      { code: '2123456004567', label: 'BRIE' },
    ]);

    expect(await listUnmatchedLines()).toMatchObject([{ code: '2123456', lineCount: 2 }]);
  });

  it.each([
    ['code', '77'],
    ['label', 'CLÉM. CORSE'],
  ])('fixes past receipts by %s', async (kind, value) => {
    await postLines([{ code: '77', label: 'CLÉM. CORSE' }]);

    await editor.call(officeUnmatchedLineRoutes.link, {
      body: { productId: product.id, kind, value },
    });

    expect(await getReceiptProductId()).toBe(product.id);
    expect(await listUnmatchedLines()).toEqual([]);
  });
});
