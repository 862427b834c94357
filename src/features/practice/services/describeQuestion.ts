import { getCard } from '@/content/cards';
import { getCombinationText } from '@/content/combinations';
import { getItemAt } from '@/domain/getItemAt';
import type { Question, QuestionKind } from '@/domain/practice/createRound';
import { cardStrings } from '@/strings/cards';
import { practiceStrings } from '@/strings/practice';

const KEYWORD_COUNT = 3;

type TextGetter = (cardNumbers: number[]) => string;

const getCardAt = (cardNumbers: number[], index: number) => getCard(getItemAt(cardNumbers, index));

const getName: TextGetter = (cardNumbers) => getCardAt(cardNumbers, 0).name;
const getKeywords: TextGetter = (cardNumbers) =>
  listMainKeywords(getItemAt(cardNumbers, 0)).join(', ');
const getPairName: TextGetter = (cardNumbers) =>
  cardStrings.pair(getCardAt(cardNumbers, 0).name, getCardAt(cardNumbers, 1).name);
const getMeaning: TextGetter = (cardNumbers) =>
  getCombinationText(getItemAt(cardNumbers, 0), getItemAt(cardNumbers, 1));

const TEXT_GETTERS: Record<QuestionKind, { getClue: TextGetter; getChoice: TextGetter }> = {
  cardToKeywords: { getClue: getName, getChoice: getKeywords },
  keywordsToCard: { getClue: getKeywords, getChoice: getName },
  pairToMeaning: { getClue: getPairName, getChoice: getMeaning },
};

export function listMainKeywords(cardNumber: number): string[] {
  return getCard(cardNumber).keywords.slice(0, KEYWORD_COUNT);
}

export function describeQuestion({ kind, choices, correctIndex }: Question) {
  const { getClue, getChoice } = TEXT_GETTERS[kind];
  const answer = getItemAt(choices, correctIndex);
  return {
    prompt: practiceStrings.prompts[kind](getClue(answer)),
    choiceTexts: choices.map(getChoice),
    answerText: getChoice(answer),
  };
}
