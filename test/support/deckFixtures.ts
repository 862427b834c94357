import { listImageFileNames } from '@/domain/decks/imageFiles';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { storeFixtures, type Fixtures } from './storeFixtures';

/** Creates fake services with deck-1, its files, and the rights reminder ticked. */
export async function createServicesWithDeck(cardCount: number, fixtures: Fixtures = {}) {
  const services = createFakeServices();
  const deck = buildCustomDeck({ cardCount });
  const settings = { rightsAcknowledged: true, tourCompleted: true, ...fixtures.settings };
  await storeFixtures(services.database, { decks: [deck], ...fixtures, settings });
  for (const fileName of listImageFileNames(deck)) {
    services.imageStorage.files.set(fileName, Buffer.from(fileName));
  }
  return services;
}

export async function getStoredDeck({ database }) {
  const [deck] = await database.runQuery(({ decks }) => decks.list());
  return deck;
}

export async function listFilledSlots(services) {
  return Object.keys((await getStoredDeck(services)).imagesBySlot).map(Number);
}

/** Returns the slot's file as text. The imaging fake writes the URI of its source photo there. */
export async function readSlotFile(services, slot: number) {
  const { fileName } = (await getStoredDeck(services)).imagesBySlot[slot];
  return Buffer.from(await services.imageStorage.readFile(fileName)).toString();
}
