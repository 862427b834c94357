import { CARDS } from '@/content/cards';
import { areCardsSimilar } from '@/domain/practice/areCardsSimilar';
import { createRound } from '@/domain/practice/createRound';
import { buildPracticeRecord } from '@test/factories/buildStudyRecords';

const SEEDS = Array.from({ length: 200 }, (_, seed) => seed);
const rounds = SEEDS.map((seed) => createRound([], seed));
const questions = rounds.flat();

function countRoundsWithCard(cardNumber: number, records) {
  return SEEDS.filter((seed) =>
    createRound(records, seed).some((question) => question.cardNumber === cardNumber),
  ).length;
}

test('asks about ten different cards in every round', () => {
  const cardCounts = rounds.map((round) => new Set(round.map(({ cardNumber }) => cardNumber)).size);

  expect(new Set(cardCounts)).toEqual(new Set([10]));
});

test('takes the three kinds of question in turn', () => {
  expect(rounds[0].slice(0, 4).map(({ kind }) => kind)).toEqual([
    'cardToKeywords',
    'keywordsToCard',
    'pairToMeaning',
    'cardToKeywords',
  ]);
});

test('offers four choices with no card in common, so B + A never stands beside A + B', () => {
  for (const { kind, choices } of questions) {
    expect(choices).toHaveLength(4);
    expect(new Set(choices.flat()).size).toBe(kind === 'pairToMeaning' ? 8 : 4);
  }
});

test('offers no distractor that is similar to a card of the answer', () => {
  const ambiguousQuestions = questions.filter(({ choices, correctIndex }) => {
    const distractorCards = choices.filter((_, index) => index !== correctIndex).flat();
    return distractorCards.some((distractorCard) =>
      choices[correctIndex].some((answerCard) => areCardsSimilar(answerCard, distractorCard)),
    );
  });

  expect(ambiguousQuestions).toEqual([]);
});

test('treats cards that share a keyword as similar, each card with itself included', () => {
  const overlookedPairs = CARDS.flatMap((left) =>
    CARDS.filter((right) => right.keywords.some((keyword) => left.keywords.includes(keyword)))
      .filter((right) => !areCardsSimilar(left.number, right.number))
      .map((right) => [left.name, right.name]),
  );

  expect(overlookedPairs).toEqual([]);
});

test.each([0, 1, 2, 3])('puts about a quarter of the answers at index %i', (index) => {
  const answerCount = questions.filter(({ correctIndex }) => correctIndex === index).length;

  expect(answerCount / questions.length).toBeCloseTo(0.25, 1);
});

test('brings a missed card back in over 150 of 200 rounds', () => {
  expect(countRoundsWithCard(7, [buildPracticeRecord()])).toBeGreaterThan(150);
});

test('brings a learnt card back in under 30 of 200 rounds', () => {
  expect(countRoundsWithCard(7, [buildPracticeRecord({ streakLength: 3 })])).toBeLessThan(30);
});
