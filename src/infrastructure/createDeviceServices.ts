import { openDatabaseAsync } from 'expo-sqlite';

import type { AppServices } from '@/services/AppServices';

import { createSqliteDatabase } from './database/createSqliteDatabase';
import { deviceHaptics } from './device/deviceHaptics';
import { deviceRandomSource } from './device/deviceRandomSource';
import { createImageStorage } from './filesystem/createImageStorage';

export function createDeviceServices(): AppServices {
  return {
    database: createSqliteDatabase(() => openDatabaseAsync('clover-and-key.db')),
    clock: { getNow: () => new Date() },
    random: deviceRandomSource,
    haptics: deviceHaptics,
    imageStorage: createImageStorage(),
  };
}
