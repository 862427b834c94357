import { cardStrings } from '@/strings/cards';
import { buildReading } from '@test/factories/buildReading';
import { pressButton, pressByRole, renderApp, renderAppWith } from '@test/support/renderApp';

// A board card builds its accessible name once a render, so these calls count its renders.
const positionNumberSpy = jest.spyOn(cardStrings, 'positionNumber');
const getRenderedPositions = () => positionNumberSpy.mock.calls.map(([position]) => position);

test('a 36-card deal renders each card once', async () => {
  await renderApp('/new-reading?spreadId=grand-tableau-9x4');
  await pressButton('Continue');
  positionNumberSpy.mockClear();

  await pressButton('Deal');

  expect(getRenderedPositions()).toEqual(Array.from({ length: 36 }, (_, index) => index + 1));
});

test('choosing another card renders only the cards whose highlight changes', async () => {
  const readings = [buildReading({ spreadId: 'grand-tableau-9x4' })];
  await renderAppWith({ readings }, '/readings/reading-1');
  await pressByRole('radio', 'Knighting');
  await pressButton(/^Position 1, /);
  positionNumberSpy.mockClear();

  await pressButton(/^Position 36, /);

  expect(getRenderedPositions()).toEqual([1, 12, 17, 20, 25, 36]);
});
