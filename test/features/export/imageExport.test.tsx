import { fireEvent } from '@testing-library/react-native';
import { PixelRatio, Text } from 'react-native';

import { StorageFullError } from '@/domain/errors';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildReading } from '@test/factories/buildReading';
import {
  getExportImages,
  getExportTexts,
  getExportView,
  loadExportImages,
} from '@test/support/exportView';
import { flushUpdates, pressButton, renderAppWith, screen } from '@test/support/renderApp';

const IMAGE_PATH = '/readings/reading-1/image';
const READING = buildReading({
  question: 'What next?',
  clientName: 'Anna',
  notes: 'Good news travels.',
  privateNotes: 'She seemed anxious.',
});

function startExport(settings = {}) {
  return renderAppWith({ readings: [READING], settings }, IMAGE_PATH);
}

async function openPreview(settings = {}) {
  const services = await startExport(settings);
  await loadExportImages();
  return services;
}

afterEach(() => jest.restoreAllMocks());

describe('the export view', () => {
  test('shows the heading, card names and labels, and no notes of either kind', async () => {
    await startExport({ readerName: 'Marie' });

    expect(getExportTexts().join('|')).toBe(
      'Three Cards|9 January 2027 · Read by Marie|Book|Subject|Birds|Detail|Ship|Outcome',
    );
  });

  test('ignores the system font scale', async () => {
    await startExport();

    const texts = getExportView().findAllByType(Text);
    expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
  });

  test.each([
    ['normal', 2, 1502, 1048],
    ['high', 2, 2253, 1572],
    ['high', 2.625, 2253, 1572],
  ])(
    'at %s quality on a %d× screen covers %i × %i pixels',
    async (exportQuality, pixelRatio, width, height) => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
      const { captureView } = await startExport({ exportQuality });
      expect(getExportView()).toHaveStyle({
        width: width / pixelRatio,
        height: height / pixelRatio,
      });

      await loadExportImages();

      expect(captureView.mock.lastCall[1]).toEqual({ width, height, format: 'png' });
    },
  );

  test('is not captured until every image has loaded', async () => {
    const { captureView } = await startExport();

    await loadExportImages(getExportImages().slice(1));

    expect(captureView).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('draws a named placeholder for an empty slot and for an unreadable file', async () => {
    const decks = [buildCustomDeck({ cardCount: 20 })];
    const readings = [{ ...READING, deckId: 'deck-1' }];
    const { captureView } = await renderAppWith({ decks, readings }, IMAGE_PATH);

    fireEvent(getExportImages()[0], 'error');
    expect(getExportTexts().slice(2).join('|')).toBe(
      '26|Book|Book|Subject|12|Birds|Birds|Detail|Ship|Outcome',
    );
    await loadExportImages();

    expect(captureView).toHaveBeenCalledTimes(1);
  });

  test('times out on an image that never loads, and starts again on Retry', async () => {
    await startExport();
    await flushUpdates(15_000);
    expect(screen.getByText('The image couldn’t be made')).toBeOnTheScreen();

    await pressButton('Retry');
    await loadExportImages();

    expect(screen.getByLabelText('Preview of Three Cards')).toBeOnTheScreen();
  });

  test('releases the captured file', async () => {
    const { captureView } = await openPreview();

    expect(captureView.release).toHaveBeenCalledTimes(1);
  });
});

describe('the preview', () => {
  test('shares the captured PNG once after a double tap', async () => {
    const { sharing } = await openPreview();

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    await pressButton('Share');

    expect(sharing.sharedFiles).toEqual([
      {
        fileName: 'Three Cards 2027-01-09.png',
        mimeType: 'image/png',
        bytes: new Uint8Array(Buffer.from('captured image')),
      },
    ]);
  });

  test('saves one copy to Photos', async () => {
    const { photoSaver } = await openPreview();

    await pressButton('Save to Photos');
    await pressButton('Saved to Photos');

    expect(photoSaver.saveImage.mock.calls).toEqual([
      ['file:///cache/exports/1/Three%20Cards%202027-01-09.png'],
    ]);
  });

  test('still shares when Photos access is denied', async () => {
    const { photoSaver, sharing } = await openPreview();
    photoSaver.saveImage.mockResolvedValue('denied');

    await pressButton('Save to Photos');
    await pressButton('Share');

    expect(screen.getByText('Photos access is off')).toBeOnTheScreen();
    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('saves after access is allowed in the system settings', async () => {
    const { photoSaver } = await openPreview();
    photoSaver.saveImage.mockResolvedValueOnce('denied');
    await pressButton('Save to Photos');

    await pressButton('Open Settings');
    await pressButton('Save to Photos');

    expect(photoSaver.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Saved to Photos' })).toBeOnTheScreen();
    expect(screen.queryByText('Photos access is off')).toBeNull();
  });

  test('names a full disk when saving to Photos', async () => {
    const { photoSaver } = await openPreview();
    photoSaver.saveImage.mockRejectedValue(new StorageFullError());

    await pressButton('Save to Photos');

    expect(screen.getByText('Not enough space to save image')).toBeOnTheScreen();
  });

  test('shows the not-found screen for an unknown reading', async () => {
    await renderAppWith({}, IMAGE_PATH);

    expect(screen.getByText('Nothing on this table')).toBeOnTheScreen();
  });

  test('sends a reading with unpicked cards to Pick your cards', async () => {
    const readings = [buildReading({ mode: 'manual', status: 'draft', placements: [1] })];

    await renderAppWith({ readings }, IMAGE_PATH);

    expect(screen).toHavePathname('/readings/reading-1/pick');
  });
});
