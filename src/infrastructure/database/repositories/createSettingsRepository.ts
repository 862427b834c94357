import { DEFAULT_SETTINGS } from '@/domain/entities/AppSettings';
import type { SettingsRepository } from '@/domain/repositories/SettingsRepository';

import type { SqliteConnection } from '../SqliteConnection';
import { upsertRow } from '../sqlStatements';

interface SettingRow {
  key: string;
  value_json: string;
  updated_at: number;
}

export function createSettingsRepository(connection: SqliteConnection): SettingsRepository {
  const selectRows = () => connection.getAllAsync<SettingRow>('SELECT * FROM settings', []);

  return {
    async get() {
      const entries = (await selectRows()).map((row) => [row.key, JSON.parse(row.value_json)]);
      return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
    },

    async update(changes, updatedAt) {
      for (const [key, value] of Object.entries(changes)) {
        await upsertRow<SettingRow>(connection, 'settings', {
          key,
          value_json: JSON.stringify(value),
          updated_at: updatedAt,
        });
      }
    },

    async getUpdateTimes() {
      return Object.fromEntries((await selectRows()).map((row) => [row.key, row.updated_at]));
    },
  };
}
