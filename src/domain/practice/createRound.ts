import { CARD_NUMBERS } from '@/domain/entities/Card';
import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import { getItemAt } from '@/domain/getItemAt';
import {
  createMersenneTwister,
  type Uint32Generator,
} from '@/domain/shuffle/createMersenneTwister';
import { shuffleItems } from '@/domain/shuffle/shuffleItems';

import { areCardsSimilar } from './areCardsSimilar';
import { findRecord, getCardWeight } from './practiceProgress';

export const QUESTION_COUNT = 10;
const DISTRACTOR_COUNT = 3;
const QUESTION_KINDS = ['cardToKeywords', 'keywordsToCard', 'pairToMeaning'] as const;

export type QuestionKind = (typeof QUESTION_KINDS)[number];

export interface Question {
  kind: QuestionKind;
  /** The card whose record the answer changes: the only card, or the subject of the pair. */
  cardNumber: number;
  /** The card numbers of each choice: one, or a subject and a modifier. */
  choices: number[][];
  correctIndex: number;
}

/** Returns ten questions on ten different cards, with the three kinds in turn. */
export function createRound(records: PracticeRecord[], seed: number): Question[] {
  const nextUint32 = createMersenneTwister(seed);
  // With one copy of a card for each unit of weight, heavier cards tend to appear earlier.
  const weightedCardNumbers = CARD_NUMBERS.flatMap((cardNumber) =>
    Array<number>(getCardWeight(findRecord(records, cardNumber))).fill(cardNumber),
  );
  return [...new Set(shuffleItems(weightedCardNumbers, nextUint32))]
    .slice(0, QUESTION_COUNT)
    .map((cardNumber, index) => {
      const kind = getItemAt(QUESTION_KINDS, index % QUESTION_KINDS.length);
      return createQuestion(kind, cardNumber, nextUint32);
    });
}

/** No distractor holds a card of the answer or a similar one, so only one choice can be correct. */
function createQuestion(
  kind: QuestionKind,
  cardNumber: number,
  nextUint32: Uint32Generator,
): Question {
  const otherCardNumbers = CARD_NUMBERS.filter((candidate) => candidate !== cardNumber);
  const answer =
    kind === 'pairToMeaning'
      ? [cardNumber, getItemAt(shuffleItems(otherCardNumbers, nextUint32), 0)]
      : [cardNumber];

  const candidates = shuffleItems(CARD_NUMBERS, nextUint32).filter((candidate) =>
    answer.every((answerCardNumber) => !areCardsSimilar(candidate, answerCardNumber)),
  );
  const distractors = Array.from({ length: DISTRACTOR_COUNT }, (_, index) =>
    candidates.slice(index * answer.length, (index + 1) * answer.length),
  );

  const choices = shuffleItems([answer, ...distractors], nextUint32);
  return { kind, cardNumber, choices, correctIndex: choices.indexOf(answer) };
}
