import type { PracticeRecord } from '@/domain/entities/PracticeRecord';

/** The number of consecutive correct answers after which a card counts as learnt. */
export const LEARNT_STREAK_LENGTH = 3;

const UNSEEN_WEIGHT = 4;
const LEARNT_WEIGHT = 1;
/** By streak length. A streak of 0 means that the last answer was incorrect. */
const LEARNING_WEIGHTS = [24, 4, 3];

export function findRecord(records: PracticeRecord[], cardNumber: number) {
  return records.find((record) => record.cardNumber === cardNumber);
}

/** Returns the relative chance that a card is asked. */
export function getCardWeight(record: PracticeRecord | undefined): number {
  return record ? (LEARNING_WEIGHTS[record.streakLength] ?? LEARNT_WEIGHT) : UNSEEN_WEIGHT;
}

export function isLearnt(record: PracticeRecord): boolean {
  return record.streakLength >= LEARNT_STREAK_LENGTH;
}

export function isMissed(record: PracticeRecord): boolean {
  return record.streakLength === 0;
}

/** Returns the record of `cardNumber` after one more answer. */
export function applyAnswer(
  records: PracticeRecord[],
  { cardNumber, isCorrect }: { cardNumber: number; isCorrect: boolean },
  updatedAt: number,
): PracticeRecord {
  const {
    correctCount = 0,
    incorrectCount = 0,
    streakLength = 0,
  } = findRecord(records, cardNumber) ?? {};
  return {
    cardNumber,
    correctCount: correctCount + (isCorrect ? 1 : 0),
    incorrectCount: incorrectCount + (isCorrect ? 0 : 1),
    streakLength: isCorrect ? streakLength + 1 : 0,
    updatedAt,
  };
}
