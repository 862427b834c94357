import { getClientKey } from '@/domain/readings/readingSearch';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the first `clientNames` that contain `typedName`, except for an exact match. */
export function suggestClientNames(clientNames: string[], typedName: string): string[] {
  const typedKey = getClientKey(typedName);
  return clientNames
    .filter((name) => name !== typedName.trim() && getClientKey(name).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
