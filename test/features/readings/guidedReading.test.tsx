import { buildReading } from '@test/factories/buildReading';
import {
  pressButton,
  pressByRole,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

const countFaceDownCards = () => screen.queryAllByRole('img', { name: /face down/ }).length;

function renderGuidedDraft(spreadId = 'three-cards') {
  const draft = buildReading({ spreadId, mode: 'guided', status: 'draft' });
  return renderAppWith({ readings: [draft] }, '/readings/reading-1/guided');
}

test('acceptance check 1: a guided reading reveals three positions in turn and is saved', async () => {
  await renderApp();
  await pressButton('New Reading');
  await pressByRole('radio', 'Three Cards');
  await pressByRole('radio', 'Heirloom');
  await pressByRole('radio', 'Guided');
  await pressButton('Continue');
  await pressButton('Deal');

  for (const [position, faceDownCount, action] of [
    ['1 · Subject', 2, 'Next'],
    ['2 · Detail', 1, 'Next'],
    ['3 · Outcome', 0, 'Save'],
  ]) {
    expect(screen.getByText(position)).toBeVisible();
    expect(screen.getByText('Ask yourself')).toBeVisible();
    expect(countFaceDownCards()).toBe(faceDownCount);
    await pressButton(action);
  }
  await pressButton('Back');
  await pressButton(/Saved Readings/);

  expect(screen.getByRole('button', { name: /Three Cards/ })).toBeVisible();
});

test('Back turns the current card face down again', async () => {
  await renderGuidedDraft();
  await pressButton('Next');

  await pressButton('Previous position');

  expect(countFaceDownCards()).toBe(2);
});

test('a Grand Tableau can skip to its last step', async () => {
  await renderGuidedDraft('grand-tableau-9x4');

  await pressButton('Skip to end');

  expect(screen.getByText('Step 36 of 36')).toBeVisible();
});
