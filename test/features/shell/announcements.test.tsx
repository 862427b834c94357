import { AccessibilityInfo } from 'react-native';

import { buildReading } from '@test/factories/buildReading';
import { enterText, pressButton, renderApp, renderAppWith } from '@test/support/renderApp';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

test('a screen reader hears the title of a sheet that opens', async () => {
  await renderApp('/new-reading');

  await pressButton('See all');

  expect(announce).toHaveBeenLastCalledWith('Choose a spread');
});

test('a screen reader hears the error of a field', async () => {
  await renderAppWith({ readings: [buildReading()] }, '/readings/reading-1/notes');

  await enterText('Private notes', 'a'.repeat(100_000));

  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Keep this to/));
});

test('a screen reader hears the name of the next card', async () => {
  await renderApp('/meanings/1');

  await pressButton('Next card');

  expect(announce).toHaveBeenLastCalledWith('Clover');
});
