import { deleteDeck } from '@/domain/decks/deckRecords';
import { deleteOrphanedImages } from '@/domain/decks/imageFiles';
import { clearSlot, storeSlotImage } from '@/domain/decks/slotImages';
import { StorageFullError } from '@/domain/errors';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildReading } from '@test/factories/buildReading';
import { createServicesWithDeck, listFilledSlots, readSlotFile } from '@test/support/deckFixtures';

const IMAGE = { imageBytes: Buffer.from('new'), thumbnailBytes: Buffer.from('new') };
const ORIGINAL_FILE_NAMES = ['deck-1-1.jpg', 'deck-1-1-thumbnail.jpg'];

function storeImage(services, slot: number) {
  return storeSlotImage(services, { deckId: 'deck-1', slot }, IMAGE, 'imported');
}

test('deletes the replaced files after storing a new image', async () => {
  const services = await createServicesWithDeck(1);

  await storeImage(services, 1);

  expect(await services.imageStorage.listFileNames()).toEqual(['id-1.jpg', 'id-1-thumbnail.jpg']);
});

test('leaves no partial file when the disk fills between the image and its thumbnail', async () => {
  const services = await createServicesWithDeck(1);
  const { writeFile } = services.imageStorage;
  jest
    .spyOn(services.imageStorage, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new StorageFullError());

  await expect(storeImage(services, 1)).rejects.toThrow(StorageFullError);

  expect(await services.imageStorage.listFileNames()).toEqual(ORIGINAL_FILE_NAMES);
});

test('keeps the previous image when the row cannot be committed', async () => {
  const services = await createServicesWithDeck(1);
  services.database.writeError = new StorageFullError();

  await expect(storeImage(services, 1)).rejects.toThrow(StorageFullError);

  expect(await readSlotFile(services, 1)).toBe('deck-1-1.jpg');
  expect(await services.imageStorage.listFileNames()).toEqual(ORIGINAL_FILE_NAMES);
});

test('keeps every change when slots are changed concurrently', async () => {
  const services = await createServicesWithDeck(1);

  await Promise.all([
    storeImage(services, 2),
    clearSlot(services, { deckId: 'deck-1', slot: 1 }),
    storeImage(services, 3),
  ]);

  expect(await listFilledSlots(services)).toEqual([2, 3]);
});

test('leaves no file when the deck is deleted before the row is committed', async () => {
  const services = await createServicesWithDeck(1);
  await deleteDeck(services, 'deck-1', { includesReadings: false });

  await expect(storeImage(services, 2)).rejects.toThrow('No custom deck has deckId deck-1.');

  expect(await services.imageStorage.listFileNames()).toEqual([]);
});

test('keeps the files of a deck whose deletion is blocked by a reading', async () => {
  const readings = [buildReading({ deckId: 'deck-1' })];
  const services = await createServicesWithDeck(1, { readings });

  await expect(deleteDeck(services, 'deck-1', { includesReadings: false })).rejects.toThrow();

  expect(await services.imageStorage.listFileNames()).toEqual(ORIGINAL_FILE_NAMES);
});

test('deletes no orphan after a failed read', async () => {
  const services = await createServicesWithDeck(1);
  services.database.readError = new Error('disk I/O error');

  await expect(deleteOrphanedImages(services)).rejects.toThrow('disk I/O error');

  expect(await services.imageStorage.listFileNames()).toEqual(ORIGINAL_FILE_NAMES);
});

test('keeps the files of a restore whose transaction is under way', async () => {
  const services = await createServicesWithDeck(0);
  let cleanup;

  await services.database.runInTransaction(async ({ decks }) => {
    await services.imageStorage.writeFile('deck-1-1.jpg', Buffer.from('restored'));
    cleanup = deleteOrphanedImages(services);
    await new Promise(setImmediate);
    await decks.save(buildCustomDeck({ cardCount: 1 }));
  });
  await cleanup;

  expect(await readSlotFile(services, 1)).toBe('restored');
});

test('keeps the files of a write that is under way while orphans are deleted', async () => {
  const services = await createServicesWithDeck(0);
  const { writeFile } = services.imageStorage;
  let cleanup;
  jest.spyOn(services.imageStorage, 'writeFile').mockImplementationOnce(async (name, bytes) => {
    await writeFile(name, bytes);
    cleanup = deleteOrphanedImages(services);
    await new Promise(setImmediate);
  });

  await storeImage(services, 1);
  await cleanup;

  expect(await readSlotFile(services, 1)).toBe('new');
});
