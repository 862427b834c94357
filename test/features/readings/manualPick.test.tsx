import { buildReading } from '@test/factories/buildReading';
import { findReading, getBoardCardNames, listDrafts } from '@test/support/readingQueries';
import {
  pressButton,
  pressByRole,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

function renderManualDraft(placements: number[]) {
  const draft = buildReading({ mode: 'manual', shuffle: null, status: 'draft', placements });
  return renderAppWith({ readings: [draft] }, '/readings/reading-1/pick');
}

test('acceptance check 3: tapping Rider again is ignored', async () => {
  await renderApp('/new-reading');
  await pressByRole('radio', 'Manual');
  await pressButton('Continue');
  await pressButton('Rider');

  await pressButton('Rider, already placed');

  expect(getBoardCardNames()).toEqual(['Rider', 'empty', 'empty']);
});

test('an ignored tap has its own haptic', async () => {
  const { haptics } = await renderManualDraft([1]);

  await pressButton('Rider, already placed');

  expect(haptics.play.mock.calls).toEqual([['ignoredTap']]);
});

test('a pick survives a restart', async () => {
  const services = await renderManualDraft([1]);
  await pressButton('Ship');
  screen.unmount();

  await renderApp('/', services);
  await pressButton(/Continue your draft/);

  expect(getBoardCardNames()).toEqual(['Rider', 'Ship', 'empty']);
});

test('the last pick opens the board', async () => {
  await renderManualDraft([1, 2]);

  await pressButton('Key');

  expect(screen).toHavePathname('/readings/reading-1');
});

test('Undo removes the last card of a resumed draft', async () => {
  await renderManualDraft([1, 2]);

  await pressButton('Undo');

  expect(getBoardCardNames()).toEqual(['Rider', 'empty', 'empty']);
});

test('a filled position can take another card', async () => {
  await renderManualDraft([1, 2]);

  await pressButton('Position 1, Rider');
  await pressButton('Key');

  expect(getBoardCardNames()).toEqual(['Key', 'Clover', 'empty']);
});

test('two filled positions can swap their cards', async () => {
  await renderManualDraft([1, 2]);

  await pressButton('Position 1, Rider');
  await pressButton('Position 2, Clover');

  expect(getBoardCardNames()).toEqual(['Clover', 'Rider', 'empty']);
});

test('Undo reverts a replacement', async () => {
  await renderManualDraft([1, 2]);
  await pressButton('Position 1, Rider');
  await pressButton('Key');

  await pressButton('Undo');

  expect(getBoardCardNames()).toEqual(['Rider', 'Clover', 'empty']);
});

test('Keep for later leaves the draft on Home', async () => {
  await renderManualDraft([1, 2]);

  await pressButton('Back');
  await pressButton('Keep for later');

  expect(screen.getByText('Three Cards · 2 of 3 placed')).toBeVisible();
});

test('Discard deletes an unfinished draft', async () => {
  const services = await renderManualDraft([1, 2]);

  await pressButton('Back');
  await pressButton('Discard');

  expect(await listDrafts(services)).toEqual([]);
});

test('a saved manual reading can be corrected', async () => {
  const reading = buildReading({ mode: 'manual', shuffle: null, placements: [1, 2, 3] });
  const services = await renderAppWith({ readings: [reading] }, '/readings/reading-1');
  await pressButton('More actions');
  await pressButton(/Correct the cards/);

  await pressButton('Position 2, Clover');
  await pressButton('Key');
  await pressButton('Done');

  expect(await findReading(services)).toMatchObject({ status: 'saved', placements: [1, 33, 3] });
});

test('a link cannot change the cards of a shuffled reading', async () => {
  await renderAppWith({ readings: [buildReading()] }, '/readings/reading-1/pick');

  expect(screen.getByText('Nothing on this table')).toBeVisible();
});
