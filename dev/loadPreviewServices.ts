import type { AppServices } from '@/services/AppServices';

import { browserRandomSource } from './stand-ins/browserRandomSource';
import { createPreviewDatabase } from './stand-ins/createPreviewDatabase';
import { loadImageStorage } from './stand-ins/loadImageStorage';
import { simulatedClock } from './stand-ins/simulatedClock';

export async function loadPreviewServices(): Promise<AppServices> {
  const imageStorage = await loadImageStorage();
  return {
    database: createPreviewDatabase(),
    clock: simulatedClock,
    random: browserRandomSource,
    haptics: { play: () => undefined },
    imageStorage,
  };
}
