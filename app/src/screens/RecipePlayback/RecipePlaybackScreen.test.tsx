import { createTestPhone, renderApp } from '@punnet/dev/testing';
import { MINUTE_MS, SECOND_MS } from '@punnet/domain/calendar';
import { recipeRoutes } from '@punnet/domain/recipes';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Vibration } from 'react-native';

const stepDefaults = { ingredientIndexes: [], videoId: null };
const recipe = {
  id: '3f2b8c1e-5a47-4d09-8e61-7c9d0a1b2e34',
  title: 'Plain rice',
  description: '',
  course: 'main',
  servings: 3,
  minutes: 20,
  seasonMonths: [],
  allergens: [],
  department: 'grocery',
  imageKey: null,
  image: null,
  ingredients: [{ name: 'rice', qty: 300, unit: 'g', productId: null }],
  steps: [
    { ...stepDefaults, order: 1, text: 'Simmer the rice.', timerSec: 420, timerLabel: 'Simmer' },
    { ...stepDefaults, order: 2, text: 'Let it rest.', timerSec: 600, timerLabel: 'Rest' },
  ],
};

let phone;

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Moves the clock without running the intervals in between, as when the app is suspended. */
async function advanceClock(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds - SECOND_MS);
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
}

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await createTestPhone();
  phone.api.handle(recipeRoutes.getManifest, () => ({ chunkHashes: ['0123456789ab'] }));
  phone.api.handle(recipeRoutes.getChunk, () => ({ items: [recipe] }));
  await renderApp(phone);
  await userEvent.press(screen.getByRole('button', { name: 'Kitchen' }));
  await pressButton(/^Plain rice/);
  await pressButton('Play');
});

it('keeps the screen awake until playback is closed', async () => {
  expect(phone.device.getState().isKeptAwake).toBe(true);

  await pressButton('Close');

  expect(phone.device.getState().isKeptAwake).toBe(false);
});

it('counts from the moment of the tap, not from the last render', async () => {
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Start timer' })));

  expect(screen.getByRole('timer')).toHaveTextContent(/7:00/);
});

it('reports a finished timer on another screen', async () => {
  await pressButton('Start timer');
  await pressButton('Close');

  await advanceClock(7 * MINUTE_MS + SECOND_MS);

  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it('reports a timer that finished while the app was closed', async () => {
  await pressButton('Start timer');
  screen.unmount();
  await advanceClock(8 * MINUTE_MS);

  await renderApp(phone);

  expect(await screen.findByText('Step 1 · Simmer')).toBeOnTheScreen();
});

it('reports each of two finished timers', async () => {
  await pressButton('Start timer');
  await pressButton('Next step');
  await pressButton('Start timer');
  await pressButton('Finish');
  await advanceClock(11 * MINUTE_MS);

  await pressButton('Done');

  expect(screen.getByText('Step 2 · Rest')).toBeOnTheScreen();
});

it('stops the alert for one more minute', async () => {
  await pressButton('Start timer');
  await advanceClock(8 * MINUTE_MS);

  await pressButton('1 more minute');

  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('timer')).toHaveTextContent(/1:00|0:59/);
});

it.each(['Pause timer', 'Reset timer'])('raises no alert after "%s"', async buttonName => {
  await pressButton('Start timer');
  await pressButton(buttonName);

  await advanceClock(8 * MINUTE_MS);

  expect(screen.queryByText('Time’s up')).toBeNull();
});

it('resumes at the step of a running timer', async () => {
  await pressButton('Next step');
  await pressButton('Start timer');
  await pressButton('Close');

  await pressButton('Play');

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
});
