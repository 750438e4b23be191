import { addListHandlers, createTestPhone, Refusal, renderApp } from '@punnet/dev/testing';
import { SECOND_MS } from '@punnet/domain/calendar';
import { listRoutes } from '@punnet/domain/list';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { LIST_SYNC_INTERVAL_MS } from '../../features/list/useListSync';

let phone, serverItems;

beforeEach(async () => {
  phone = await createTestPhone();
  serverItems = addListHandlers(phone.api);
  await renderApp(phone);
  await userEvent.press(screen.getByRole('button', { name: 'List' }));
});

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function addItem(text) {
  fireEvent.changeText(screen.getByLabelText('Add an item'), text);
  await pressButton('Add');
}

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

it('redraws only the ticked row, also when the sync returns', async () => {
  await addItem('Eggs');
  await addItem('Milk');
  await advanceTime(SECOND_MS);
  // A render gives an element a new props object.
  const milkProps = screen.getByText('Milk').props;

  await userEvent.press(screen.getByRole('checkbox', { name: 'Eggs' }));
  await advanceTime(SECOND_MS);

  expect(screen.getByRole('checkbox', { name: 'Eggs' })).toBeChecked();
  expect(screen.getByText('Milk').props).toBe(milkProps);
});

it('undoes a deletion that the server already has', async () => {
  await addItem('Eggs');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Eggs' }));
  await pressButton('Clear ticked');
  await advanceTime(SECOND_MS);
  expect([...serverItems.values()]).toMatchObject([{ deleted: true }]);

  await pressButton('Undo');
  await advanceTime(SECOND_MS);

  expect([...serverItems.values()]).toMatchObject([{ text: 'Eggs', deleted: false }]);
});

it('keeps Undo on screen for longer with a screen reader', async () => {
  await act(async () => phone.device.setState({ isScreenReaderEnabled: true }));
  await addItem('Eggs');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Eggs' }));
  await pressButton('Clear ticked');

  await advanceTime(20 * SECOND_MS);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('refuses 121 characters and keeps them in the field', async () => {
  const text = 'x'.repeat(121);

  await addItem(text);

  expect(screen.getByText('An item takes 1 to 120 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue(text);
});

it('asks before closing an edit that is not saved', async () => {
  await addItem('Eggs');
  await pressButton('Edit Eggs');
  await userEvent.type(screen.getByLabelText('Amount'), '6');

  await pressButton('Close');

  expect(screen.getByText('Save your changes before closing?')).toBeOnTheScreen();
});

it('retries a failed sync from another tab', async () => {
  phone.api.handle(listRoutes.syncList, () => {
    throw new Refusal(500, 'server_error');
  });
  await addItem('Eggs');
  await advanceTime(SECOND_MS);
  await userEvent.press(screen.getByRole('button', { name: 'Card' }));

  serverItems = addListHandlers(phone.api);
  await advanceTime(LIST_SYNC_INTERVAL_MS);

  expect([...serverItems.values()]).toMatchObject([{ text: 'Eggs' }]);
});
