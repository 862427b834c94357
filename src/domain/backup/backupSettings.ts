import { z } from 'zod';

import {
  APPEARANCES,
  MAX_READER_NAME_LENGTH,
  type AppSettings,
} from '@/domain/entities/AppSettings';
import type { SettingsRepository } from '@/domain/repositories/SettingsRepository';

import { idSchema, passesSchema, seedSchema, timestampSchema } from './fieldSchemas';

/** Settings that describe one installation, and so stay out of a backup. */
type DeviceSettingKey = 'lastBackupAt' | 'rightsAcknowledged' | 'tourCompleted';

function createSettingSchema<Value>(valueSchema: z.ZodType<Value>) {
  return z.object({ value: valueSchema, updatedAt: timestampSchema }).optional();
}

/** A new setting fails to compile until it is listed here or in `DeviceSettingKey`. */
export const settingsSchema = z.object({
  appearance: createSettingSchema(z.enum(APPEARANCES)),
  defaultDeckId: createSettingSchema(idSchema),
  widgetDeckId: createSettingSchema(idSchema),
  shuffle: createSettingSchema(
    z.object({ passes: passesSchema, cut: z.boolean(), fixedSeed: seedSchema.nullable() }),
  ),
  exportQuality: createSettingSchema(z.enum(['normal', 'high'])),
  paperSize: createSettingSchema(z.enum(['a4', 'letter'])),
  readerName: createSettingSchema(z.string().max(MAX_READER_NAME_LENGTH)),
} satisfies {
  [Key in Exclude<keyof AppSettings, DeviceSettingKey>]: z.ZodType<
    { value: AppSettings[Key] } | undefined
  >;
});

type BackupSettings = z.infer<typeof settingsSchema>;

const SETTING_KEYS = settingsSchema.keyof().options;

/** Returns the settings that the user has changed from their defaults. */
export async function readBackupSettings(repository: SettingsRepository): Promise<BackupSettings> {
  const values = await repository.get();
  const updateTimes = await repository.getUpdateTimes();
  const storedKeys = SETTING_KEYS.filter((key) => key in updateTimes);
  return Object.fromEntries(
    storedKeys.map((key) => [key, { value: values[key], updatedAt: updateTimes[key] }]),
  );
}

export function listSettingRecords(settings: BackupSettings) {
  return SETTING_KEYS.flatMap((key) => {
    const setting = settings[key];
    return setting ? [{ key, ...setting }] : [];
  });
}
