import { getDemoDrawId } from '@punnet/dev/demo/loadDraws';
import { DAY_MS, MINUTE_MS } from '@punnet/domain/calendar';

import { SERVER_ERROR } from '../support/phone';
import { expect, test } from '../support/tour';

const CONTEST_PATH = `draws/${getDemoDrawId('basket', '2027-01-04')}`;
const WEEKLY_DRAW_PATH = `draws/${getDemoDrawId('weekly', '2027-01-04')}`;

async function addSuggestions(phone, suggestionCount) {
  for (let index = 0; index < suggestionCount; index += 1) {
    await phone.tap('Add');
  }
}

test('Filling a basket', async ({ phone, inspectScreen }) => {
  await phone.launch('draws');
  await expect(phone.getText('Up next')).toBeVisible();
  await inspectScreen('draws');

  await phone.tap(/^Fill a basket/);
  await inspectScreen('draw-contest');

  await phone.tap('Fill my basket');
  await addSuggestions(phone, 5);
  await inspectScreen('basket-deck');

  await phone.openTab('Browse all');
  await inspectScreen('basket-browse');

  await phone.openTab('For you');
  await addSuggestions(phone, 3);
  await inspectScreen('basket-full');

  await phone.tap('Enter with this basket');
  await expect(phone.getButton('Entered')).toBeVisible();
  await inspectScreen('draw-entered');

  await phone.tap(/Rules and how/);
  await inspectScreen('draw-rules');
});

test('Results of a draw', async ({ phone, inspectScreen }) => {
  await phone.launch(WEEKLY_DRAW_PATH);
  await phone.tap('Enter');
  await expect(phone.getButton('Entered')).toBeVisible();
  await phone.openLink(CONTEST_PATH);
  await phone.tap('Enter');
  await expect(phone.getButton('Entered')).toBeVisible();
  await phone.advanceClock(5 * DAY_MS);
  // The app may have asked just before the draw was made, and asks again each minute.
  await phone.advanceClock(2 * MINUTE_MS);
  await expect(phone.getText('You won!')).toBeVisible();
  await inspectScreen('draw-won');

  await phone.tap('Claim your prize');
  await expect(phone.getButton(/^Collect from/)).toBeVisible();
  await inspectScreen('draw-claim');

  await phone.tap(/^Collect from/);
  await phone.getButton('Add my basket to the list').scrollIntoViewIfNeeded();
  await inspectScreen('draw-claimed');

  await phone.advanceClock(8 * DAY_MS);
  await phone.openLink('draws');
  await phone.openTab('Past');
  await expect(phone.getButton(/Not claimed/)).toBeVisible();
  await inspectScreen('draws-past');

  await phone
    .getButton(/^Basket contest.*Not this time/)
    .first()
    .click();
  await inspectScreen('draw-lost');

  await phone.tap(/Rules and how/);
  await phone.getButton('Share the public record').scrollIntoViewIfNeeded();
  await inspectScreen('draw-record');
});

test('A draw for a guest and offline', async ({ phone, inspectScreen }) => {
  await phone.launch(WEEKLY_DRAW_PATH, { email: null });
  await expect(phone.getButton('Join free to enter')).toBeVisible();
  await inspectScreen('draw-guest');

  await phone.launch(WEEKLY_DRAW_PATH);
  await expect(phone.getButton('Enter')).toBeEnabled();
  await phone.setDevice({ network: 'offline' });
  await expect(phone.getButton('Enter')).toBeDisabled();
  await expect(phone.getText(/Entering needs a connection/)).toBeVisible();
  await inspectScreen('draw-offline');
});

test('Draws without data', async ({ phone, page, inspectScreen }) => {
  await phone.launch('draws', { network: 'hanging' });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await inspectScreen('draws-loading');

  await phone.stubResponse('/draws', SERVER_ERROR);
  await phone.launch('draws');
  await expect(phone.getText('That didn’t load')).toBeVisible();
  await inspectScreen('draws-error');

  await phone.stubResponse('/draws', { status: 200, json: { items: [] } });
  await phone.openLink('draws');
  await expect(phone.getText('No draw is open')).toBeVisible();
  await inspectScreen('draws-empty');
});

test('An upcoming draw', async ({ phone, inspectScreen }) => {
  await phone.launch(`draws/${getDemoDrawId('weekly', '2027-01-11')}`);
  await expect(phone.getText('until it opens')).toBeVisible();
  await inspectScreen('draw-upcoming');
});
