import type { AppSettings } from '@/domain/entities/AppSettings';
import type { Database } from '@/domain/repositories/Database';

/** Records by repository name. Repositories are filled in key order, so list decks before readings. */
export type Fixtures = { settings?: Partial<AppSettings> } & Record<string, object>;

/** Refers to nothing outside itself, so that the end-to-end tests can run it in the browser. */
export function storeFixtures(database: Database, fixtures: Fixtures) {
  return database.runInTransaction(async (repositories) => {
    for (const [name, records] of Object.entries(fixtures)) {
      if (name === 'settings') await repositories.settings.update(records, 1);
      else for (const record of records) await repositories[name].save(record);
    }
  });
}
