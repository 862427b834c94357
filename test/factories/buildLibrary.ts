import { buildCustomDeck } from './buildCustomDeck';
import { buildCustomSpread } from './buildCustomSpread';
import { buildReading } from './buildReading';

/** Builds fixtures with every kind of record, as untidy as the app can store them. */
export function buildLibrary() {
  const spread = buildCustomSpread();
  const { name, layoutType, allowedTechniques, positions } = spread;
  return {
    settings: { readerName: ' Zoë 🔮', shuffle: { passes: 3, cut: false, fixedSeed: 4294967295 } },
    decks: [buildCustomDeck({ cardCount: 2 })],
    spreads: [spread],
    readings: [
      buildReading({
        deckId: 'deck-1',
        spreadId: 'spread-1',
        spread: { name, layoutType, allowedTechniques, positions },
        placements: [26, 12],
        question: '  Stay, or go? ',
        clientName: 'Анна',
        notes: 'Line one\n"two" 100% 🍀 钥匙\n',
        privateNotes: 'Ask about the lease.',
        significator: 29,
      }),
      buildReading({ id: 'daily-20270109' }),
      buildReading({
        id: 'draft-1',
        spreadId: 'grand-tableau-9x4',
        status: 'draft',
        mode: 'manual',
        shuffle: null,
        placements: [4, 9],
      }),
    ],
    savedPairs: [
      { id: 'pair-1', subjectCardNumber: 2, modifierCardNumber: 33, createdAt: 5, updatedAt: 5 },
    ],
    cardNotes: [{ cardNumber: 33, text: 'Gran’s card', keywords: ['yes', 'déjà'], updatedAt: 6 }],
    lessonCompletions: [{ lessonId: 'lesson-1', updatedAt: 7 }],
    practiceRecords: [
      { cardNumber: 1, correctCount: 4, incorrectCount: 1, streakLength: 2, updatedAt: 8 },
    ],
  };
}
