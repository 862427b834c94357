interface SampleReading {
  ageInDays: number;
  spreadId: string;
  deckId: string;
  question: string;
  clientName?: string;
  notes?: string;
  privateNotes?: string;
}

export const SAMPLE_READINGS: SampleReading[] = [
  {
    ageInDays: 0,
    spreadId: 'grand-tableau-8x4',
    deckId: 'heirloom',
    question: 'What do the next three months hold?',
    clientName: 'Anna',
    notes: 'A busy start, then a quieter stretch at home. We spent most of the hour on work.',
    privateNotes: 'Ask about the Lisbon trip next time.',
  },
  {
    ageInDays: 2,
    spreadId: 'five-cards',
    deckId: 'carnival',
    question: 'Is the flat on Mill Road right for us?',
    notes: 'See it once more in daylight before deciding.',
  },
  {
    ageInDays: 3,
    spreadId: 'three-cards',
    deckId: 'nocturne',
    question: 'What needs my attention this week?',
  },
  {
    ageInDays: 7,
    spreadId: 'box-of-nine',
    deckId: 'heirloom',
    question: 'How do I ask for the new role?',
    clientName: 'Tom',
    notes: 'Put it in writing first, then talk.',
  },
  {
    ageInDays: 9,
    spreadId: 'past-present-future',
    deckId: 'carnival',
    question: 'What is ending, and what begins?',
  },
  {
    ageInDays: 16,
    spreadId: 'relationship',
    deckId: 'nocturne',
    question: 'Where do my sister and I stand?',
    clientName: 'Zoë',
    notes: 'Both are waiting for the other to ring.',
  },
  {
    ageInDays: 24,
    spreadId: 'two-paths',
    deckId: 'heirloom',
    question: 'Stay in Leeds or move to the coast?',
    clientName: 'Anna',
    privateNotes: 'She had half decided before we began.',
  },
  { ageInDays: 38, spreadId: 'week-ahead', deckId: 'nocturne', question: '' },
  {
    ageInDays: 45,
    spreadId: 'grand-tableau-9x4',
    deckId: 'carnival',
    question: 'A birthday reading for the year ahead',
    clientName: 'Siobhán',
    notes: 'Friends and travel stand out.',
  },
  {
    ageInDays: 71,
    spreadId: 'single-card',
    deckId: 'heirloom',
    question: 'A theme for the first day of term',
  },
];
