import { STORAGE_PREFIX } from '@punnet/dev/phone/browserStorage';
import { listRoutes } from '@punnet/domain/list';

import { SERVER_ERROR } from '../support/phone';
import { addListItems, swipeListRow } from '../support/shoppingList';
import { expect, test } from '../support/tour';

test("a member's list", async ({ phone, inspectScreen }) => {
  await phone.launch('offers');
  await phone.tap('Add Scallops to your list');
  await expect(phone.getText('Scallops added to your list')).toBeVisible();
  await inspectScreen('list-added-from-offers');

  await phone.tap('Remove Scallops from your list');
  await expect(phone.getText('Scallops removed')).toBeVisible();
  await phone.openLink('list');
  await phone.fill('Add an item', '450 g po');
  await expect(phone.getButton('Add Potatoes to your list')).toBeVisible();
  await inspectScreen('list-suggestions');

  await phone.tap('Add Potatoes to your list');
  await phone.setDevice({ network: 'offline' });
  await swipeListRow(phone, 'Unwaxed lemons');
  await expect(phone.getButton('Delete Unwaxed lemons')).toBeVisible();
  await inspectScreen('list-offline');

  await phone.tap('Delete Unwaxed lemons');
  await expect(phone.getButton('Undo')).toBeVisible();
  await inspectScreen('list-undo');

  await phone.tap(/^Edit Clementines.*on offer/);
  await phone.fill('Name', '');
  await phone.tap('Save');
  await expect(phone.getText('Give the item a name.')).toBeVisible();
  await inspectScreen('list-edit');
});

test("a guest's list", async ({ phone, page, inspectScreen }) => {
  await phone.launch('list', { email: null });
  await expect(phone.getText('Your list is empty')).toBeVisible();
  await inspectScreen('list-empty');

  await page.evaluate(key => localStorage.setItem(key, '{'), `${STORAGE_PREFIX}list/guest`);
  await phone.openLink('list');
  await addListItems(
    phone,
    '2 tomatoes',
    '200 g tomatoes',
    '3 packs of birthday candles, the tall striped ones that Éléonore likes best',
  );
  await expect(phone.getText(/was damaged/)).toBeVisible();
  await inspectScreen('list-damaged');
});

function breakListStorage(methodName) {
  const original = Storage.prototype[methodName];
  Storage.prototype[methodName] = function (key, ...rest) {
    if (key.includes('list/')) {
      throw new Error(`${methodName} failed`);
    }
    return original.call(this, key, ...rest);
  };
}

test('a list that cannot be synced, saved or read', async ({ phone, page, inspectScreen }) => {
  await phone.stubResponse(listRoutes.syncList.path, SERVER_ERROR);
  await phone.launch('list');
  await addListItems(phone, 'Leeks');
  await expect(phone.getText(/changes are kept on this phone/)).toBeVisible();
  await inspectScreen('list-sync-failed');

  await page.evaluate(breakListStorage, 'setItem');
  await addListItems(phone, 'Milk');
  await expect(phone.getText(/couldn’t save your list/)).toBeVisible();
  await inspectScreen('list-save-failed');

  await page.addInitScript(breakListStorage, 'getItem');
  await phone.openLink('list');
  await expect(phone.getText('We couldn’t open your list')).toBeVisible();
  await inspectScreen('list-unreadable');
});
