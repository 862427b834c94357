import { fireEvent } from '@testing-library/react-native';

import { LESSONS } from '@/content/lessons';
import { StorageFullError } from '@/domain/errors';
import { buildLessonCompletions } from '@test/factories/buildStudyRecords';
import {
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

async function layOutLesson({ viewportHeight, bodyHeight }) {
  const createEvent = (height: number) => ({ nativeEvent: { layout: { height } } });
  fireEvent(screen.getByTestId('lesson-viewport'), 'layout', createEvent(viewportHeight));
  fireEvent(screen.getByTestId('lesson-body'), 'layout', createEvent(bodyHeight));
  await flushUpdates();
}

async function scrollLesson(y: number) {
  fireEvent.scroll(screen.getByTestId('lesson-viewport'), {
    nativeEvent: { contentOffset: { y } },
  });
  await flushUpdates();
}

async function listCompletedIds({ database }) {
  const completions = await database.runQuery(({ lessonCompletions }) => lessonCompletions.list());
  return completions.map(({ lessonId }) => lessonId);
}

test('continues with the first lesson that is not done', async () => {
  const lessonCompletions = buildLessonCompletions(['meet-the-deck', 'reading-pairs']);
  await renderAppWith({ lessonCompletions }, '/course');

  await pressButton('Continue with lesson 2');

  expect(screen.getByRole('heading', { name: 'Getting to know the cards' })).toBeVisible();
});

test('offers practice once every lesson is done', async () => {
  const lessonCompletions = buildLessonCompletions(LESSONS.map(({ id }) => id));
  await renderAppWith({ lessonCompletions }, '/course');

  await pressButton('Practise the cards');

  expect(screen).toHavePathname('/practice');
});

test('leaves a lesson incomplete before its end', async () => {
  const services = await renderApp('/course/meet-the-deck');
  await layOutLesson({ viewportHeight: 700, bodyHeight: 3000 });

  await scrollLesson(2200);

  expect(await listCompletedIds(services)).toEqual([]);
});

test('shows a lesson as done in the list after scrolling to its end', async () => {
  await renderApp('/course');
  await pressButton('Start the course');
  await layOutLesson({ viewportHeight: 700, bodyHeight: 3000 });

  await scrollLesson(2300);
  await pressButton('Back');

  expect(screen.getByText('Lesson 1 · Done')).toBeVisible();
  expect(screen.getByText('1 of 12 lessons done')).toBeVisible();
});

test('completes a lesson that fits without scrolling', async () => {
  const services = await renderApp('/course/meet-the-deck');

  await layOutLesson({ viewportHeight: 1300, bodyHeight: 1200 });

  expect(await listCompletedIds(services)).toEqual(['meet-the-deck']);
});

test('does not carry the scroll position into the next lesson', async () => {
  const services = await renderApp('/course/meet-the-deck');
  await layOutLesson({ viewportHeight: 700, bodyHeight: 3000 });
  await scrollLesson(2500);

  await pressButton('Next: Getting to know the cards');
  await layOutLesson({ viewportHeight: 700, bodyHeight: 2800 });

  expect(await listCompletedIds(services)).toEqual(['meet-the-deck']);
});

test('completes a lesson on Retry after a failed write', async () => {
  const { database } = await renderApp('/course/meet-the-deck');
  database.writeError = new StorageFullError();
  await layOutLesson({ viewportHeight: 1300, bodyHeight: 1200 });
  expect(screen.queryByText('Lesson complete')).toBeNull();
  database.writeError = null;

  await pressButton('Retry');

  expect(screen.getByText('Lesson complete')).toBeVisible();
});

test('sets up the matching Guided Reading', async () => {
  await renderApp('/course/box-of-nine');

  await pressButton('Guided Reading: Box of Nine');

  expect(screen.getByRole('radio', { name: 'Guided' })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Box of Nine/ })).toBeChecked();
});

test('opens the meaning of a card in an illustration', async () => {
  await renderApp('/course/meet-the-deck');

  await pressButton('Clover');

  expect(screen.getByText(/^A small piece of luck/)).toBeVisible();
});

test('applies the technique to a tapped card', async () => {
  await renderApp('/course/knighting-and-mirroring');

  fireEvent.press(screen.getAllByRole('button', { name: /^Position 9, Tower/ })[0]);

  expect(screen.getByText('Tower knights to 2 cards')).toBeVisible();
  expect(screen.getByText('Birds, Whip')).toBeVisible();
});

test.each([
  ['Opposite', 'Dog'],
  ['Row', 'Bouquet'],
  ['Column', 'Whip'],
])('shows the %s mirror of the Birds as the %s', async (optionName, expectedName) => {
  await renderApp('/course/knighting-and-mirroring');

  await pressByRole('radio', optionName);

  expect(screen.getByText(expectedName)).toBeVisible();
});

test('counts every 7th card at first', async () => {
  await renderApp('/course/grand-tableau');

  expect(screen.getByText('Mountain, Moon, Ship, Whip, Birds')).toBeVisible();
});

test.each(LESSONS)('renders lesson $order', async ({ id, title }) => {
  await renderApp(`/course/${id}`);

  expect(screen.getAllByRole('heading')[1]).toHaveTextContent(title);
});

test('shows the not-found screen for an unknown lesson', async () => {
  await renderApp('/course/tarot');

  expect(screen.getByText('Nothing on this table')).toBeVisible();
});
