import type { QuestionKind } from '@/domain/practice/createRound';

export const practiceStrings = {
  title: 'Practice',
  heroTitle: 'Know the cards by heart',
  progress: (learntCount: number, cardCount: number) =>
    `${learntCount} of ${cardCount} cards learnt`,
  explanation: (streakLength: number) =>
    `A round is ten questions. A card is learnt after ${streakLength} right answers in a row, and one you miss comes back sooner.`,
  kinds: {
    cardToKeywords: {
      title: 'Card to keywords',
      description: 'See a card, and pick what it means.',
    },
    keywordsToCard: {
      title: 'Keywords to card',
      description: 'Read three keywords, and find their card.',
    },
    pairToMeaning: { title: 'Pair to meaning', description: 'Read two cards together, in order.' },
  },
  cardsMet: 'Cards met so far',
  rightAnswers: 'Right answers',
  fraction: (count: number, totalCount: number) => `${count} of ${totalCount}`,
  missedCards: 'Worth another look',
  start: 'Start a round',
  questionNumber: (questionNumber: number, questionCount: number) =>
    `Question ${questionNumber} of ${questionCount}`,
  prompts: {
    cardToKeywords: (cardName) => `Which keywords belong to the ${cardName}?`,
    keywordsToCard: (keywords) => `Which card means ${keywords}?`,
    pairToMeaning: (pairTitle) => `How would you read ${pairTitle}?`,
  } satisfies Record<QuestionKind, (subject: string) => string>,
  choices: 'Answers',
  correct: 'That’s right.',
  incorrect: (answer: string) => `Not quite. The answer: ${answer}`,
  correctChoice: (choice: string) => `${choice}, right answer`,
  incorrectChoice: (choice: string) => `${choice}, your answer, wrong`,
  seeResults: 'See how you did',
  roundComplete: 'Round complete',
  perfectRound: 'Every one right',
  score: (correctCount: number, questionCount: number) =>
    `${correctCount} of ${questionCount} right`,
  anotherRound: 'Another round',
};
