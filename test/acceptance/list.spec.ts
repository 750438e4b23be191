import { randomUUID } from 'node:crypto';

import { getDemoId } from '@punnet/dev/demo/demoIds';
import { listRoutes, MAX_LIST_ITEMS } from '@punnet/domain/list';
import { createTestMember } from '@punnet/server/test/factories';
import { TEST_START_TIME } from '@punnet/server/test/testClock';

import { expect, test } from '../support/fixtures';
import { addListItems, getListCheckbox, swipeListRow } from '../support/shoppingList';

async function launchWithItems(phone, server, texts) {
  const member = await createTestMember(server);
  const items = texts.map(text => ({
    id: randomUUID(),
    text,
    checked: false,
    updatedAt: TEST_START_TIME,
  }));
  await member.call(listRoutes.syncList, { body: { items } });
  await phone.launch('list', { email: member.email });
  await getListCheckbox(phone, texts[0]).waitFor();
  return member;
}

async function fetchServerItems(member) {
  const { body } = await member.call(listRoutes.syncList, { body: { items: [] } });
  return body.items.toSorted((first, second) => first.text.localeCompare(second.text));
}

test('offline changes survive a restart and reach the server', async ({ phone, server, page }) => {
  const member = await launchWithItems(phone, server, ['Bread', 'Milk']);
  await phone.setDevice({ network: 'offline' });

  await addListItems(phone, 'Leeks');
  await getListCheckbox(phone, 'Leeks').click();
  await swipeListRow(phone, 'Milk');
  await phone.tap('Delete Milk');
  await phone.openLink('list');
  await expect(getListCheckbox(phone, 'Leeks')).toBeChecked();
  expect(await fetchServerItems(member)).toMatchObject([{ text: 'Bread' }, { text: 'Milk' }]);
  await phone.setDevice({ network: 'online' });

  await expect
    .poll(() => fetchServerItems(member))
    .toMatchObject([
      { text: 'Bread', checked: false },
      { text: 'Leeks', checked: true },
    ]);
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveCount(2);
  await expect(getListCheckbox(phone, 'Bread')).not.toBeChecked();
  await expect(getListCheckbox(phone, 'Leeks')).toBeChecked();
});

test('a tap on a swiped row closes it without opening the editor', async ({
  phone,
  server,
  page,
}) => {
  await launchWithItems(phone, server, ['Milk']);
  await swipeListRow(phone, 'Milk');
  await expect(phone.getButton('Delete Milk')).toBeVisible();

  await phone.getButton('Edit Milk').click({ force: true });

  await expect(phone.getButton('Delete Milk')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeHidden();
});

test('a cold start shows the list before any hanging request times out', async ({
  phone,
  server,
}) => {
  await launchWithItems(phone, server, ['Milk']);

  await phone.setDevice({ network: 'hanging' });
  await phone.openLink('list');

  await expect(getListCheckbox(phone, 'Milk')).toBeVisible({ timeout: 8000 });
});

test("a guest's list joins the member's", async ({ phone, server }) => {
  const member = await createTestMember(server);
  await phone.launch('list', { email: null });
  await addListItems(phone, '500 g flour', '1 kg flour');

  await phone.launch('list', { email: member.email });

  await expect(phone.getButton('Edit Flour, 1.5 kg')).toBeVisible();
  await expect
    .poll(() => fetchServerItems(member))
    .toMatchObject([{ text: 'Flour', qty: '1.5 kg' }]);
});

test("a product's page adds it to the list, under its department", async ({ phone }) => {
  await phone.launch(`products/${getDemoId('product', '4450')}`, { email: null });

  await phone.tap('Add to list');
  await phone.tap('On your list');

  await expect(getListCheckbox(phone, 'Clementines')).toBeVisible();
  await expect(phone.getText('Fruit & veg')).toBeVisible();
});

test('a list of 500 items scrolls to its end with few rows mounted', async ({
  phone,
  server,
  page,
}) => {
  const texts = Array.from({ length: MAX_LIST_ITEMS }, (_, index) => `Item ${1000 + index}`);
  await launchWithItems(phone, server, texts);
  await getListCheckbox(phone, texts[0]).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(getListCheckbox(phone, texts.at(-1))).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});
