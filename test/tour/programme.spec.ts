import { getDemoDrawId } from '@punnet/dev/demo/loadDraws';
import { quizRoutes } from '@punnet/domain/quiz';
import { createTestMember } from '@punnet/server/test/factories';

import { expect, test } from '../support/office';

const RESOURCE_NAMES = ['recipes', 'quizzes', 'gift-campaigns'];

function clickRole(scope, role, name) {
  return scope.getByRole(role, { name, exact: true }).first().click();
}

async function openFirstRow(office) {
  await office.getByRole('table').getByRole('link').first().click();
  await expect(office.getByRole('button', { name: 'Save' })).toBeVisible();
}

test('recipes, quizzes, the game and gifts in the back office', async ({
  office,
  server,
  inspectOfficePage,
}) => {
  for (const name of RESOURCE_NAMES) {
    await office.goto(`/office/#/${name}`);
    await expect(office.getByRole('table')).toBeVisible();
    await inspectOfficePage(name);
    await openFirstRow(office);
    await inspectOfficePage(`${name}-form`);
  }

  const member = await createTestMember(server);
  const { id } = (await member.call(quizRoutes.getCurrentQuiz)).body.quiz;
  await member.call(quizRoutes.startQuizAttempt, { params: { id } });
  await office.goto(`/office/#/quizzes/${id}`);
  await expect(office.getByText('Members have played this quiz')).toBeVisible();
  await inspectOfficePage('quizzes-played');
  await clickRole(office, 'button', 'Stop the voucher');
  await inspectOfficePage('quizzes-stop-voucher');
  await clickRole(office, 'button', 'Stop it');
  await expect(office.getByText('A pass no longer earns a voucher')).toBeVisible();

  await office.goto('/office/#/game');
  await office.getByLabel('Odds of winning: 1 in').fill('12');
  await clickRole(office, 'button', 'Save');
  await expect(office.getByText('It applies from the next play')).toBeVisible();
  await inspectOfficePage('game');

  for (const name of RESOURCE_NAMES) {
    await office.goto(`/office/#/${name}/create`);
    await office.getByRole('textbox').first().fill('Spring');
    await clickRole(office, 'button', 'Save');
    await expect(office.locator('[aria-invalid=true]').first()).toBeVisible();
    await inspectOfficePage(`${name}-errors`);
    // A full navigation discards the unsaved form.
    await office.goto('about:blank');
  }
});

test('draws in the back office', async ({ office, inspectOfficePage }) => {
  await office.goto('/office/#/draws');
  await expect(office.getByRole('table')).toBeVisible();
  await inspectOfficePage('draws');

  await clickRole(office, 'link', 'Picking lists');
  await expect(office.getByRole('button', { name: 'Print' })).toBeVisible();
  await inspectOfficePage('draws-picking-lists');
  await office.emulateMedia({ media: 'print' });
  await expect(office.getByRole('navigation')).toBeHidden();
  await inspectOfficePage('draws-picking-lists-print');
  await office.emulateMedia({ media: 'screen' });

  await office.goto(`/office/#/draws/${getDemoDrawId('basket', '2026-12-28')}/show`);
  for (const tab of ['Winners', 'Entries', 'Terms', 'Public record']) {
    await clickRole(office, 'tab', tab);
    await inspectOfficePage(`draws-${tab.toLowerCase().replace(' ', '-')}`);
  }

  await office.goto(`/office/#/draws/${getDemoDrawId('basket', '2027-01-11')}/show`);
  await clickRole(office, 'link', 'Edit draw');
  await expect(office.getByText('8 picked')).toBeVisible();
  await inspectOfficePage('draws-form');
});

test('members in the back office', async ({ office, inspectOfficePage }) => {
  await office.goto('/office/#/members');
  await expect(office.getByText('Find a member')).toBeVisible();
  await inspectOfficePage('members');
  await office.getByLabel('Card number or e-mail').fill('cam');
  await expect(office.getByRole('table')).toBeVisible();
  await inspectOfficePage('members-search');
  await clickRole(office, 'link', 'Camille');

  const dialog = office.getByRole('dialog');
  await office.getByRole('table', { name: 'Receipts' }).getByRole('button').first().click();
  await inspectOfficePage('members-receipt');
  await clickRole(dialog, 'button', 'Close');

  await clickRole(office, 'button', 'Give a reward');
  await clickRole(dialog, 'button', 'Give a reward');
  await expect(dialog.getByText('Give a reason.')).toBeVisible();
  await inspectOfficePage('members-give-reward');
  await clickRole(dialog, 'button', 'Cancel');

  await clickRole(office, 'button', 'Adjust points');
  await dialog.getByRole('spinbutton').fill('-20');
  await dialog.getByLabel('Reason').fill('Counted twice on 2 January');
  await inspectOfficePage('members-adjust-points');
  await clickRole(dialog, 'button', 'Adjust points');

  for (const action of ['Replace card', 'Block card']) {
    await clickRole(office, 'button', action);
    await dialog.getByLabel('Reason').fill('Phone stolen');
    await clickRole(dialog, 'button', action);
  }
  await expect(office.getByRole('button', { name: 'Unblock card' })).toBeVisible();
  for (const tab of ['Receipts', 'Points', 'Rewards', 'Staff changes']) {
    await clickRole(office, 'tab', tab);
    await inspectOfficePage(`members-${tab.toLowerCase().replace(' ', '-')}`);
  }
});
