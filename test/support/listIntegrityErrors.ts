import { BUILT_IN_DECKS } from '@/content/decks';
import { BUILT_IN_SPREADS } from '@/content/spreads';
import { listImageFileNames } from '@/domain/decks/imageFiles';

import { readDeviceState } from './deviceState';

/** Describes each repeated card, dangling reference, missing file and orphan file. */
export async function listIntegrityErrors(services): Promise<string[]> {
  const { settings, readings, decks, spreads, files } = await readDeviceState(services);
  const deckIds = [...BUILT_IN_DECKS, ...decks].map(({ id }) => id);
  const spreadIds = [...BUILT_IN_SPREADS, ...spreads].map(({ id }) => id);
  const referencedFileNames = decks.flatMap(listImageFileNames);
  const storedFileNames = Object.keys(files);
  const errors: string[] = [];

  for (const { id, deckId, spreadId, placements } of readings) {
    if (new Set(placements).size < placements.length) errors.push(`Repeated card in ${id}`);
    if (!deckIds.includes(deckId)) errors.push(`Dangling deckId in ${id}`);
    if (!spreadIds.includes(spreadId)) errors.push(`Dangling spreadId in ${id}`);
  }
  for (const key of ['defaultDeckId', 'widgetDeckId']) {
    if (!deckIds.includes(settings[key])) errors.push(`Dangling ${key}`);
  }
  for (const fileName of referencedFileNames) {
    if (!storedFileNames.includes(fileName)) errors.push(`Missing file ${fileName}`);
  }
  for (const fileName of storedFileNames) {
    if (!referencedFileNames.includes(fileName)) errors.push(`Orphan file ${fileName}`);
  }
  return errors;
}
