import { createTestPhone, Refusal, renderApp, TEST_CARD } from '@punnet/dev/testing';
import { DAY_MS, SECOND_MS } from '@punnet/domain/calendar';
import { cardRoutes } from '@punnet/domain/card';
import { QUESTION_DURATION_MS, quizRoutes } from '@punnet/domain/quiz';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const QUIZ_ID = '3f2b8c1e-5a47-4d09-8e61-7c9d0a1b2e34';
const DRAW_ID = '9a1d4e72-0c3b-4f58-b6a9-2e7f5d8c1b30';
const question = { index: 0, text: 'Whose milk?', choices: ['Cow', 'Ewe', 'Goat', 'Buffalo'] };

let phone;
let attempt;
let handleAnswer;
let handleFinish;

function getTimestampIn(milliseconds) {
  return new Date(Date.now() + milliseconds).toISOString();
}

function getCurrentQuiz() {
  const closesAt = getTimestampIn(DAY_MS);
  const draw = { id: DRAW_ID, prize: 'Copper pan', image: null, closesAt, minimumAge: 18 };
  const terms = { weekOf: '2027-01-04', passScore: 7, rewardValueCents: null };
  return { quiz: { id: QUIZ_ID, title: 'Cheese quiz', ...terms, draw } };
}

function startAttempt() {
  attempt = {
    quizId: QUIZ_ID,
    score: 0,
    finishedAt: null,
    openQuestion: { ...question, deadline: getTimestampIn(QUESTION_DURATION_MS) },
    closedQuestions: [],
    entry: null,
    rewardId: null,
  };
}

function closeQuestion({ body: { choiceIndex } }) {
  const solution = { correctIndex: 1, explanation: 'Lacaune ewes.', product: null };
  const closedQuestions = [{ ...question, ...solution, choiceIndex }];
  attempt = { ...attempt, openQuestion: null, closedQuestions };
  return attempt;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Advances a second at a time, because React renders only when each `act` ends. */
async function advanceTimers(milliseconds) {
  for (let elapsedMs = 0; elapsedMs < milliseconds; elapsedMs += SECOND_MS) {
    await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
  }
}

async function resumeQuiz() {
  startAttempt();
  await renderApp(phone);
  await pressButton('Cheese quiz, Carry on playing');
  await advanceTimers(SECOND_MS);
}

function listSentChoices() {
  return handleAnswer.mock.calls.map(([{ body }]) => body.choiceIndex);
}

beforeEach(async () => {
  jest.clearAllMocks();
  attempt = null;
  handleAnswer = jest.fn(closeQuestion);
  handleFinish = jest.fn(() => ({ ...attempt, finishedAt: getTimestampIn(0) }));
  phone = await createTestPhone();
  phone.api.handle(quizRoutes.getCurrentQuiz, getCurrentQuiz);
  phone.api.handle(quizRoutes.getQuizAttempt, () => ({ attempt }));
  phone.api.handle(quizRoutes.answerQuizQuestion, handleAnswer);
  phone.api.handle(quizRoutes.finishQuizAttempt, handleFinish);
});

it('closes the question without a choice when its timer expires', async () => {
  await resumeQuiz();

  await advanceTimers(QUESTION_DURATION_MS);

  expect(listSentChoices()).toEqual([null]);
});

it('resends an answer that did not get through', async () => {
  handleAnswer.mockRejectedValueOnce(new Refusal(503, 'unavailable'));
  await resumeQuiz();

  await pressButton('Ewe');
  await advanceTimers(2 * SECOND_MS);

  expect(listSentChoices()).toEqual([1, 1]);
});

it('keeps the question open when the app briefly loses the foreground', async () => {
  await resumeQuiz();

  act(() => phone.device.setState({ isForeground: false }));
  await advanceTimers(2 * SECOND_MS);
  act(() => phone.device.setState({ isForeground: true }));
  await pressButton('Ewe');

  expect(listSentChoices()).toEqual([1]);
  expect(handleFinish).not.toHaveBeenCalled();
});

it('keeps the attempt when the member cancels leaving', async () => {
  await resumeQuiz();

  await pressButton('Close');
  await pressButton('Keep playing');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(handleFinish).not.toHaveBeenCalled();
});

it('shows the first question after Start', async () => {
  phone.api.handle(quizRoutes.startQuizAttempt, () => {
    startAttempt();
    return attempt;
  });
  await renderApp(phone);
  await pressButton('Cheese quiz, 10 questions');

  await pressButton('Start the quiz');

  expect(await screen.findByText('Whose milk?')).toBeOnTheScreen();
});

it('ends an attempt that was left offline once the phone reconnects', async () => {
  await resumeQuiz();
  act(() => phone.device.setState({ network: 'offline' }));
  await pressButton('Close');
  await pressButton('Leave the quiz');

  act(() => phone.device.setState({ network: 'online' }));
  await advanceTimers(6 * SECOND_MS);

  expect(handleFinish).toHaveBeenCalledTimes(1);
});

it('keeps the attempt on screen when its quiz stops being the current one', async () => {
  await resumeQuiz();
  await pressButton('Ewe');
  phone.api.handle(quizRoutes.getCurrentQuiz, () => ({ quiz: null }));

  act(() => phone.device.setState({ isForeground: false }));
  act(() => phone.device.setState({ isForeground: true }));
  await advanceTimers(SECOND_MS);

  expect(screen.getByText('Lacaune ewes.')).toBeOnTheScreen();
});

it('announces the question with its choices, then one time warning', async () => {
  await resumeQuiz();

  await advanceTimers(17 * SECOND_MS);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Whose milk? Cow. Ewe. Goat. Buffalo', { queue: true }],
  ]);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['5 seconds left']]);
});

it('disables the start for a blocked card', async () => {
  phone.api.handle(cardRoutes.getCard, () => ({ ...TEST_CARD, status: 'blocked' }));

  await renderApp(phone);
  await pressButton('Cheese quiz, 10 questions');

  expect(await screen.findByRole('button', { name: 'Start the quiz' })).toBeDisabled();
});
