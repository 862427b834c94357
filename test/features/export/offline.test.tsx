import { onlineManager } from '@tanstack/react-query';

import { buildPickedPhotos } from '@test/factories/buildPickedPhoto';
import { loadExportImages } from '@test/support/exportView';
import { enterText, pressButton, pressByRole, renderApp, screen } from '@test/support/renderApp';

afterEach(() => onlineManager.setOnline(true));

test('acceptance check 11: a reading, an image export and a new deck all work offline', async () => {
  onlineManager.setOnline(false);
  const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('Network is down.'));
  const { database, photoPicker, sharing } = await renderApp();
  photoPicker.photos = buildPickedPhotos(36);

  for (const name of ['New Reading', 'Continue', 'Deal', 'Save', 'Export', /Export Image/]) {
    await pressButton(name);
  }
  await loadExportImages();
  for (const name of ['Share', 'Back', 'Back', /^Decks/, 'New Deck']) await pressButton(name);
  await enterText('Deck name', 'Attic find');
  await pressButton('Import');
  await pressByRole('checkbox', 'I have permission for the images I add');
  await pressButton('Continue');

  const [deck] = await database.runQuery(({ decks }) => decks.list());
  expect(Object.keys(deck.imagesBySlot)).toHaveLength(36);
  expect(sharing.sharedFiles).toMatchObject([{ fileName: 'Three Cards 2027-01-10.png' }]);
  expect(screen.getByText('1 reading', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
