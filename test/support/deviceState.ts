import { getReferencedFileNames } from '@/domain/backup/backupFormat';

import { storeFixtures, type Fixtures } from './storeFixtures';

/** Stores `fixtures`, and a file for each deck image whose content is its own name. */
export async function storeFixturesWithImages({ database, imageStorage }, fixtures: Fixtures) {
  await storeFixtures(database, fixtures);
  for (const fileName of getReferencedFileNames(fixtures.decks ?? [])) {
    await imageStorage.writeFile(fileName, Uint8Array.from(Buffer.from(fileName)));
  }
}

/** Returns every row and file. Refers to nothing outside itself, so that a browser can run it. */
export function readDeviceState({ database, imageStorage }) {
  return database.runQuery(async ({ settings, readings, ...repositories }) => {
    const { lastBackupAt, tourCompleted, ...portableSettings } = await settings.get();
    const state = {
      settings: portableSettings,
      readings: await readings.listAfterId('', 100_000),
      files: {},
    };
    for (const name in repositories) state[name] = await repositories[name].list();
    for (const fileName of await imageStorage.listFileNames()) {
      state.files[fileName] = new TextDecoder().decode(await imageStorage.readFile(fileName));
    }
    return state;
  });
}
