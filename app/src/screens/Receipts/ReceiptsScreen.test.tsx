import { randomUUID } from 'node:crypto';

import { createTestPhone, Refusal, renderApp } from '@punnet/dev/testing';
import { receiptRoutes } from '@punnet/domain/receipts';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

const NOW = '2027-01-06T10:00:00.000Z';

const PRAWNS = {
  id: randomUUID(),
  name: 'King prawns',
  department: 'fish',
  origin: '',
  unit: 'kg',
  imageKey: null,
  image: null,
  tips: '',
  shelfLifeDays: 1,
  freezerMonths: 3,
};

let phone;

function createReceipt(overrides = {}) {
  const id = randomUUID();
  const purchasedOn = '2027-01-06';
  return {
    id,
    memberId: randomUUID(),
    reference: 'T1',
    storeId: randomUUID(),
    storeName: 'Lyon',
    timeZone: 'Europe/Paris',
    purchasedAt: NOW,
    purchasedOn,
    receivedAt: NOW,
    totalCents: 714,
    savedCents: 0,
    pointsEarned: 7,
    itemCount: 1,
    lines: [],
    products: [
      { receiptId: id, product: PRAWNS, purchasedOn, bestBy: '2027-01-07', state: 'unused' },
    ],
    ...overrides,
  };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openReceipts() {
  await renderApp(phone);
  await userEvent.press(screen.getByRole('button', { name: 'Card' }));
  await pressButton(/^Receipts/);
}

async function freezePrawns() {
  await openReceipts();
  await pressButton(/^Lyon/);
  await pressButton('King prawns, 1 day left');
  await pressButton('Mark as frozen');
}

beforeEach(async () => {
  const receipt = createReceipt();
  phone = await createTestPhone();
  phone.api.clock.offsetMs = Date.parse(NOW) - Date.now();
  phone.api.handle(receiptRoutes.listReceipts, () => ({ items: [receipt] }));
  phone.api.handle(receiptRoutes.getReceipt, () => receipt);
});

it('lists a deposit return as money back', async () => {
  const items = [createReceipt({ totalCents: -250, itemCount: 0 })];
  phone.api.handle(receiptRoutes.listReceipts, () => ({ items }));

  await openReceipts();

  expect(await screen.findByRole('button', { name: /Money back, −€2.50/ })).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  const [first, second] = [createReceipt(), createReceipt({ storeName: 'Paris' })];
  phone.api.handle(receiptRoutes.listReceipts, ({ query }) =>
    query.cursor === first.id ? { items: [second] } : { items: [first], nextCursor: first.id },
  );
  await openReceipts();

  fireEvent(screen.UNSAFE_getByType(FlashList.type), 'endReached');

  expect(await screen.findByRole('button', { name: /^Paris/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Lyon/ })).toBeOnTheScreen();
});

it('sends an undo to the server after its mark', async () => {
  const saveState = jest.fn(() => ({}));
  phone.api.handle(receiptRoutes.setUsageState, ({ body }) => saveState(body.state));
  await freezePrawns();

  await pressButton('Undo');

  await waitFor(() => expect(saveState.mock.calls).toEqual([['frozen'], ['unused']]));
});

it('shows a product again after an undo', async () => {
  phone.api.handle(receiptRoutes.setUsageState, () => ({}));
  await freezePrawns();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'King prawns, 1 day left' })).toBeOnTheScreen();
});

it('restores a product and says why when its mark cannot be saved', async () => {
  phone.api.handle(receiptRoutes.setUsageState, () => {
    throw new Refusal(500, 'server_error');
  });

  await freezePrawns();

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'King prawns, 1 day left' })).toBeOnTheScreen();
});
