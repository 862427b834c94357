export function buildCardNote(overrides = {}) {
  return { cardNumber: 33, text: '', keywords: [], updatedAt: 1, ...overrides };
}

export function buildSavedPair(overrides = {}) {
  return {
    id: 'pair-1',
    subjectCardNumber: 27,
    modifierCardNumber: 3,
    createdAt: 1,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildPracticeRecord(overrides = {}) {
  return {
    cardNumber: 7,
    correctCount: 0,
    incorrectCount: 1,
    streakLength: 0,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildLessonCompletions(lessonIds: string[]) {
  return lessonIds.map((lessonId) => ({ lessonId, updatedAt: 1 }));
}
