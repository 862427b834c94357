import { createFakeDatabase } from '@test/fakes/createFakeDatabase';
import { createSqlJsDatabase } from '@test/support/createSqlJsDatabase';

/** Every contract runs against both implementations. */
export const DATABASE_FACTORIES = [
  ['SQLite', createSqlJsDatabase],
  ['the in-memory fake', createFakeDatabase],
] as const;
