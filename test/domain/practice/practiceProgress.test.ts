import { applyAnswer, getCardWeight, isLearnt } from '@/domain/practice/practiceProgress';
import { buildPracticeRecord } from '@test/factories/buildStudyRecords';

test('starts a record with the first answer', () => {
  expect(applyAnswer([], { cardNumber: 7, isCorrect: true }, 50)).toEqual({
    cardNumber: 7,
    correctCount: 1,
    incorrectCount: 0,
    streakLength: 1,
    updatedAt: 50,
  });
});

test('ends the streak and keeps the totals after an incorrect answer', () => {
  const record = buildPracticeRecord({ correctCount: 4, incorrectCount: 1, streakLength: 3 });

  expect(applyAnswer([record], { cardNumber: 7, isCorrect: false }, 50)).toMatchObject({
    correctCount: 4,
    incorrectCount: 2,
    streakLength: 0,
  });
});

test('counts a card as learnt from a streak of 3', () => {
  const records = [2, 3].map((streakLength) => buildPracticeRecord({ streakLength }));

  expect(records.map(isLearnt)).toEqual([false, true]);
});

test('lowers the weight of a card as its streak grows', () => {
  const records = [0, 1, 2, 3, 50].map((streakLength) => buildPracticeRecord({ streakLength }));

  expect(records.map(getCardWeight)).toEqual([24, 4, 3, 1, 1]);
});
