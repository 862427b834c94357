export interface PracticeRecord {
  cardNumber: number;
  correctCount: number;
  incorrectCount: number;
  /** Number of correct answers since the last incorrect one. */
  streakLength: number;
  updatedAt: number;
}
