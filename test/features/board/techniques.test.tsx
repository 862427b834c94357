import { buildReading } from '@test/factories/buildReading';
import { findReading, getHighlightedPositions } from '@test/support/readingQueries';
import { pressButton, pressByRole, renderAppWith, screen } from '@test/support/renderApp';

async function renderTechnique(spreadId: string, techniqueName: string, overrides = {}) {
  const readings = [buildReading({ spreadId, ...overrides })];
  const services = await renderAppWith({ readings }, '/readings/reading-1');
  await pressByRole('radio', techniqueName);
  return services;
}

const getToolbarNames = () =>
  screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel);

test.each([
  ['grand-tableau-9x4', [12, 20]],
  ['grand-tableau-8x4', [11, 18]],
])(
  'acceptance check 4: Knighting from position 1 of %s highlights only %j',
  async (spreadId, expectedPositions) => {
    await renderTechnique(spreadId, 'Knighting');

    await pressButton(/^Position 1, /);

    expect(getHighlightedPositions()).toEqual(expectedPositions);
  },
);

test('the toolbar offers only what the layout supports and the spread allows', async () => {
  const spread = { ...buildReading().spread, allowedTechniques: ['pairs', 'knighting'] };

  await renderTechnique('three-cards', 'Cards', { spread });

  expect(getToolbarNames()).toEqual(['Cards', 'Pairs']);
});

test('Pairs lists the written combination', async () => {
  await renderTechnique('three-cards', 'Pairs');

  expect(screen.getByRole('button', { name: /Book \+ Birds/ })).toHaveTextContent(
    /A secret being talked about\./,
  );
});

test('an empty result says why', async () => {
  await renderTechnique('box-of-nine', 'Knighting');

  await pressButton(/^Position 5, /);

  expect(
    screen.getByRole('heading', { name: 'Moon has no knight’s move from here.' }),
  ).toBeVisible();
});

test('Mirroring switches from the opposite card to the row', async () => {
  await renderTechnique('box-of-nine', 'Mirroring');
  await pressButton(/^Position 1, /);

  await pressByRole('radio', 'Row');

  expect(getHighlightedPositions()).toEqual([3]);
});

test('a technique starts from the significator', async () => {
  await renderTechnique('box-of-nine', 'Diagonals', { significator: 3 });

  expect(getHighlightedPositions()).toEqual([5, 7]);
});

test('Houses lists each card with its house', async () => {
  await renderTechnique('grand-tableau-9x4', 'Houses');

  expect(screen.getByText('Book in the house of Rider')).toBeVisible();
});

test('Houses marks a card in its own house', async () => {
  await renderTechnique('grand-tableau-9x4', 'Houses');

  expect(
    screen.getByRole('button', { name: 'Position 3, Ship, house of Ship, highlighted' }),
  ).toBeVisible();
});

test('a significator chosen on the board is stored', async () => {
  const services = await renderTechnique('box-of-nine', 'Significator');

  await pressButton('Choose a significator');
  await pressButton('Moon');

  expect(await findReading(services)).toMatchObject({ significator: 32 });
});

test('an absent significator is named', async () => {
  await renderTechnique('box-of-nine', 'Significator', { significator: 29 });

  expect(screen.getByRole('heading', { name: 'Woman is not in this spread' })).toBeVisible();
});

test('a result row opens the meaning of its card', async () => {
  await renderTechnique('box-of-nine', 'Knighting', { significator: 26 });

  await pressButton(/Book \+ Clouds/);

  expect(screen.getByRole('heading', { name: 'Clouds' })).toBeVisible();
});

test('Add to notes appends the result', async () => {
  const services = await renderTechnique('five-cards', 'Significator', {
    significator: 12,
    notes: 'Earlier\n',
  });

  await pressButton('Add to notes');

  expect((await findReading(services)).notes.split('\n').slice(0, 5)).toEqual([
    'Earlier',
    '',
    'Around Birds',
    'Book + Birds: A secret being talked about.',
    'Birds + Ship: Talk of a journey; a call from far away.',
  ]);
});

test('a result that does not fit in the notes is refused', async () => {
  const services = await renderTechnique('three-cards', 'Pairs', { notes: 'x'.repeat(4990) });

  await pressButton('Add to notes');

  expect(screen.getByText(/That won’t fit/)).toBeVisible();
  expect((await findReading(services)).notes).toHaveLength(4990);
});
