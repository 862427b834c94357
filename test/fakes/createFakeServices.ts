import type { AppServices } from '@/services/AppServices';

import { createFakeClock } from './createFakeClock';
import { createFakeDatabase } from './createFakeDatabase';
import { createFakeImageStorage } from './createFakeImageStorage';
import { createFakeRandomSource } from './createFakeRandomSource';

export function createFakeServices() {
  const imageStorage = createFakeImageStorage();
  return {
    database: createFakeDatabase(),
    clock: createFakeClock(),
    random: createFakeRandomSource(),
    haptics: { play: jest.fn() },
    imageStorage,
  } satisfies AppServices;
}
