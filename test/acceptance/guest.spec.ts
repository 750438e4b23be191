import { expect, test } from '../support/fixtures';

test('a guest finds a store, cooks, keeps a list, and joins with that list', async ({
  phone,
  page,
  server,
}) => {
  await test.step('continues as a guest', async () => {
    await phone.launch('', { email: null });
    await phone.tap('Skip');
    await phone.tap('Continue as guest');
  });

  await test.step('finds a store without being asked for a position', async () => {
    await phone.tap('Profile');
    await phone.tap('Find a store');
    await phone.fill('Postcode or city', 'st etienne');
    await phone.tap(/^Lyon Jean Macé.*km/);
    await expect(phone.getText(/^\d+ member offers in this store/)).toBeVisible();
    expect((await phone.getDevice()).locationPermission).toBe('undetermined');
  });

  await test.step("reads a product's tips after a restart", async () => {
    await phone.openLink('');
    await phone.openTab('Kitchen');
    await phone.openTab('Products');
    await phone.fill('Search products', 'banana');
    await phone.tap(/^Bananas/);
    await expect(phone.getButton('Add to list')).toBeVisible();
  });

  await test.step('plays a related recipe and lists its ingredients', async () => {
    await phone.tap(/^Banana pancakes/);
    await phone.tap('Play');
    await phone.tap('Next step');
    await expect(phone.getText(/^Step 2 of/)).toBeVisible();
    await phone.tap('Close');
    await phone.tap('Add ingredients to list');
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.openTab('List');
    await page.getByRole('checkbox', { name: 'Bananas' }).click();
  });

  await test.step('joins from Offers, and returns to them', async () => {
    await phone.openTab('Offers');
    await phone.tap('Create account');
    await phone.fill('E-mail', 'ana@example.com');
    await phone.fill('First name', 'Ana');
    await phone.fill('Postcode', '42000');
    await page.getByRole('checkbox', { name: 'I accept' }).click();
    await phone.tap('Send my code');
    await phone.fill('Six-digit code', await server.inbox.takeSignInCode('ana@example.com'));
    await expect(phone.getButton('Lyon Jean Macé. Change store')).toBeVisible();
  });

  const serverItems = server.context.db
    .selectFrom('listItem')
    .innerJoin('member', 'member.id', 'listItem.memberId')
    .select(['text', 'checked'])
    .where('email', '=', 'ana@example.com');
  await expect.poll(() => serverItems.execute()).toContainEqual({ text: 'Bananas', checked: true });
});
