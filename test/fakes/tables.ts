import type { CardNote } from '@/domain/entities/CardNote';
import type { CustomDeck } from '@/domain/entities/Deck';
import type { LessonCompletion } from '@/domain/entities/LessonCompletion';
import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import type { Reading } from '@/domain/entities/Reading';
import type { SavedPair } from '@/domain/entities/SavedPair';
import type { CustomSpread } from '@/domain/entities/Spread';

export function createTables() {
  return {
    settings: new Map<string, { value: unknown; updatedAt: number }>(),
    readings: new Map<string, Reading>(),
    decks: new Map<string, CustomDeck>(),
    spreads: new Map<string, CustomSpread>(),
    savedPairs: new Map<string, SavedPair>(),
    cardNotes: new Map<number, CardNote>(),
    lessonCompletions: new Map<string, LessonCompletion>(),
    practiceRecords: new Map<number, PracticeRecord>(),
  };
}

export type Tables = ReturnType<typeof createTables>;

export function copyTables(tables: Tables): Tables {
  const entries = Object.entries(tables).map(([name, rows]) => [name, new Map(rows)]);
  return Object.fromEntries(entries);
}
