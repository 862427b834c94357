import { fireEvent } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { buildPracticeRecord } from '@test/factories/buildStudyRecords';
import { pressButton, renderApp, renderAppWith, screen } from '@test/support/renderApp';

/** The answers to the round that seed 1001 deals to a new learner. */
const CORRECT_CHOICES = [
  'growth, wellbeing, roots',
  'Clouds',
  /^Disciplined practice/,
  'news, arrival, speed',
  'Garden',
  /^Money changes hands/,
  'a choice, alternatives, hesitation',
  'Sun',
  /^In one important conversation/,
  'peace, maturity, wisdom',
];
const INCORRECT_FIRST_CHOICE = 'news, arrival, speed';

function listRecords({ database }) {
  return database.runQuery(({ practiceRecords }) => practiceRecords.list());
}

async function answerQuestions(choices: (string | RegExp)[]) {
  for (const choice of choices) {
    await pressButton(choice);
    await pressButton(/^(Next|See how you did)$/);
  }
}

test('starts a round from the Course', async () => {
  await renderApp('/course');

  await pressButton(/Ten quick questions/);
  await pressButton('Start a round');

  expect(screen.getByText('Which keywords belong to the Tree?')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('confirms and stores a correct answer', async () => {
  const services = await renderApp('/practice/round');

  await pressButton(CORRECT_CHOICES[0]);

  expect(screen.getByText('That’s right.')).toBeVisible();
  expect(await listRecords(services)).toMatchObject([{ cardNumber: 5, streakLength: 1 }]);
});

test('shows the right answer after an incorrect one', async () => {
  await renderApp('/practice/round');

  await pressButton(INCORRECT_FIRST_CHOICE);

  expect(screen.getByText('Not quite. The answer: growth, wellbeing, roots')).toBeVisible();
});

test('counts only the first tap on a question', async () => {
  const services = await renderApp('/practice/round');

  fireEvent.press(screen.getByRole('button', { name: INCORRECT_FIRST_CHOICE }));
  await pressButton(/^growth, wellbeing, roots/);

  expect(await listRecords(services)).toMatchObject([{ correctCount: 0, incorrectCount: 1 }]);
});

test('ends after ten questions with the score and the missed cards', async () => {
  await renderApp('/practice/round');

  await answerQuestions([INCORRECT_FIRST_CHOICE, ...CORRECT_CHOICES.slice(1)]);

  expect(screen.getByText('9 of 10 right')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Tree/ })).toBeVisible();
});

test('starts another round from the summary', async () => {
  await renderApp('/practice/round');
  await answerQuestions(CORRECT_CHOICES);

  await pressButton('Another round');

  expect(screen.getByText('Question 1 of 10')).toBeVisible();
});

test('stores an answer whose write failed together with the next answer', async () => {
  const services = await renderApp('/practice/round');
  services.database.writeError = new StorageFullError();
  await answerQuestions(CORRECT_CHOICES.slice(0, 1));
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  services.database.writeError = null;

  await pressButton(CORRECT_CHOICES[1]);

  expect(await listRecords(services)).toMatchObject([
    { cardNumber: 5, correctCount: 1 },
    { cardNumber: 6, correctCount: 1 },
  ]);
});

test('shows the stored progress', async () => {
  const learntRecord = buildPracticeRecord({ cardNumber: 1, correctCount: 3, streakLength: 3 });

  await renderAppWith({ practiceRecords: [learntRecord, buildPracticeRecord()] }, '/practice');

  expect(screen.getByText('1 of 36 cards learnt')).toBeVisible();
  expect(screen.getByText('3 of 5')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Snake/ })).toBeVisible();
});
