import { FALLBACK_DECK_ID, type CustomDeck } from '@/domain/entities/Deck';
import type { Repositories } from '@/domain/repositories/Database';

import type { DeckServices } from './DeckServices';
import { deleteImageFiles, listImageFileNames } from './imageFiles';

const DECK_SETTING_KEYS = ['defaultDeckId', 'widgetDeckId'] as const;

/** Stores an empty deck and resolves to it. */
export async function createDeck(services: DeckServices, name: string): Promise<CustomDeck> {
  const createdAt = services.clock.getNow().getTime();
  const deck: CustomDeck = {
    id: services.random.createId(),
    name,
    builtIn: false,
    artStyle: 'custom',
    imagesBySlot: {},
    createdAt,
    updatedAt: createdAt,
  };
  await services.database.runInTransaction(({ decks }) => decks.save(deck));
  return deck;
}

/** Applies `getChanges` to the deck's current row, then deletes the files that it replaced. */
export async function updateDeck(
  { database, clock, imageStorage }: DeckServices,
  deckId: string,
  getChanges: (deck: CustomDeck) => Partial<Pick<CustomDeck, 'name' | 'imagesBySlot'>>,
): Promise<void> {
  const replacedFileNames = await database.runInTransaction(async (repositories) => {
    const deck = await getStoredDeck(repositories, deckId);
    const changedDeck = { ...deck, ...getChanges(deck), updatedAt: clock.getNow().getTime() };
    await repositories.decks.save(changedDeck);
    const keptFileNames = new Set(listImageFileNames(changedDeck));
    return listImageFileNames(deck).filter((fileName) => !keptFileNames.has(fileName));
  });
  await deleteImageFiles(imageStorage, replacedFileNames);
}

/** Rejects and deletes nothing when readings use the deck, unless `includesReadings` is true. */
export async function deleteDeck(
  { database, clock, imageStorage }: DeckServices,
  deckId: string,
  { includesReadings }: { includesReadings: boolean },
): Promise<void> {
  const fileNames = await database.runInTransaction(async (repositories) => {
    const { decks, readings, settings } = repositories;
    const deck = await getStoredDeck(repositories, deckId);
    if (includesReadings) await readings.deleteDependents({ deckId });
    await decks.delete(deckId);

    const storedSettings = await settings.get();
    for (const key of DECK_SETTING_KEYS.filter((key) => storedSettings[key] === deckId)) {
      await settings.update({ [key]: FALLBACK_DECK_ID }, clock.getNow().getTime());
    }
    return listImageFileNames(deck);
  });
  await deleteImageFiles(imageStorage, fileNames);
}

async function getStoredDeck({ decks }: Repositories, deckId: string): Promise<CustomDeck> {
  const deck = (await decks.list()).find(({ id }) => id === deckId);
  if (!deck) throw new Error(`No custom deck has deckId ${deckId}.`);
  return deck;
}
