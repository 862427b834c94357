import { findReading, getBoardCardNames } from '@test/support/readingQueries';
import { enterText, pressButton, renderApp, screen } from '@test/support/renderApp';

test('today’s cards open as a reading', async () => {
  await renderApp();

  await pressButton(/Today’s cards/);

  expect(getBoardCardNames()).toEqual(['Cross', 'Rider', 'Child']);
});

test('looking at the daily draw stores nothing', async () => {
  const services = await renderApp('/daily/20270110');

  await pressButton('Back');

  expect(screen).toHavePathname('/');
  expect(await findReading(services, 'daily-20270110')).toBeNull();
});

test('a note turns the daily draw into a draft', async () => {
  const services = await renderApp('/daily/20270110');

  await pressButton('Notes');
  await enterText('Notes', 'Heavy post');

  expect(await findReading(services, 'daily-20270110')).toMatchObject({
    status: 'draft',
    notes: 'Heavy post',
  });
});

test('a saved daily draw reopens as saved', async () => {
  await renderApp('/daily/20270110');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton(/Today’s cards/);

  expect(screen.getByRole('button', { name: 'Saved' })).toBeVisible();
});

test('a deleted daily draw reopens as unsaved', async () => {
  await renderApp('/daily/20270110');
  await pressButton('Save');
  await pressButton('More actions');
  await pressButton(/Delete reading/);
  await pressButton('Delete');

  await pressButton(/Today’s cards/);

  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});
