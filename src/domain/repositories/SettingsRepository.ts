import type { AppSettings } from '@/domain/entities/AppSettings';

export interface SettingsRepository {
  /** Returns the stored values, with defaults for the keys that were never set. */
  get(): Promise<AppSettings>;
  update(changes: Partial<AppSettings>, updatedAt: number): Promise<void>;
  /** Returns when each key was last set. Keys that were never set are absent. */
  getUpdateTimes(): Promise<Partial<Record<keyof AppSettings, number>>>;
}
