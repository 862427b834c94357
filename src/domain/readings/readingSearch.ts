import type { Reading } from '@/domain/entities/Reading';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

/** Returns the normalized text that search terms are matched against. */
export function createSearchText(reading: Reading, cardNames: string[]): string {
  const { question, clientName, notes, privateNotes } = reading;
  return normalizeSearchText([question, clientName, ...cardNames, notes, privateNotes].join(' '));
}

/** Returns the distinct normalized words of `searchText`. A reading must contain all of them. */
export function parseSearchTerms(searchText: string): string[] {
  return [...new Set(normalizeSearchText(searchText).split(' '))].filter(Boolean);
}

/** Returns the same key for client names that differ only in case, accents or white space. */
export function getClientKey(clientName: string): string {
  return normalizeSearchText(clientName).replaceAll(' ', '');
}
