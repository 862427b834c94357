import { formatCount } from './formatCount';

export const setupStrings = {
  spread: 'Spread',
  seeAll: 'See all',
  allSpreads: 'Choose a spread',
  deck: 'Deck',
  question: 'Question',
  questionPlaceholder: 'What would you like to know? (optional)',
  client: 'Client',
  clientPlaceholder: 'Who is it for? (optional)',
  mode: 'How will you draw?',
  modes: { shuffle: 'Shuffle', manual: 'Manual', guided: 'Guided' },
  modeDescriptions: {
    shuffle: 'The app shuffles and deals for you.',
    manual: 'Lay out your own deck, then record each card.',
    guided: 'The cards turn one at a time, with a prompt for each.',
  },
  leaveTitle: 'Leave this reading?',
  leaveMessage: 'No cards have been drawn yet, so what you typed won’t be kept.',
};

export const significatorStrings = {
  title: 'Significator',
  none: 'None',
  explanation: 'Choose the card that stands for the person or the topic.',
};

export const shuffleStrings = {
  title: 'Shuffle',
  hint: 'Hold your question in mind. Tap to shuffle.',
  shuffleDeck: 'Shuffle the deck',
  passes: 'Passes',
  cut: 'Cut the deck',
  seed: 'Seed',
  seedModes: { auto: 'Automatic', fixed: 'Number' },
  fixedSeed: 'Fixed seed',
  fixedSeedHint: 'With a fixed seed, every deal is the same.',
  seedError: 'Enter a whole number from 0 to 4294967295.',
  reversals: 'Reversals',
  reversalsValue: 'Off · Lenormand uses none',
  deal: 'Deal',
  dealFixed: 'Deal with fixed seed',
};

export const pickStrings = {
  title: 'Pick your cards',
  correctTitle: 'Correct the cards',
  position: (positionNumber: number, cardCount: number, label: string) =>
    `Position ${positionNumber} of ${cardCount} · ${label}`,
  choosePosition: 'Tap a position to change its card',
  replacing: (cardName: string) => `Tap a card to replace ${cardName}`,
  emptyPosition: (positionNumber: number) => `Position ${positionNumber}, empty`,
  filledPosition: (positionNumber: number, cardName: string) =>
    `Position ${positionNumber}, ${cardName}`,
  undo: 'Undo',
};

export const guidedStrings = {
  title: 'Guided Reading',
  step: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  previous: 'Previous position',
  skip: 'Skip to end',
  faceDown: (positionNumber: number) => `Position ${positionNumber}, face down`,
};

export const notesStrings = {
  title: 'Notes',
  subtitle: 'Kept as you type',
  notes: 'Notes',
  notesPlaceholder: 'What do the cards say?',
  notesHint: 'These appear in the PDF that you share.',
  privateNotes: 'Private notes',
  privateNotesPlaceholder: 'For your eyes only',
  privateNotesHint: 'Never included in a PDF or an image.',
  overLimitTitle: 'Too long to keep',
  overLimitMessage: 'Shorten the text, or leave and go back to the last version that fitted.',
  leaveAnyway: 'Leave anyway',
};

export const draftStrings = {
  leaveTitle: 'Save this reading?',
  leaveMessage: 'If you discard it, its cards and notes are gone for good.',
  unfinishedTitle: 'Finish this reading later?',
  unfinishedMessage: (placedCount: number) =>
    `It will wait for you on Home. Discarding loses the ${formatCount(placedCount, 'card')} you have placed.`,
  keepForLater: 'Keep for later',
  unstoredTitle: 'Your changes aren’t stored yet',
  unstoredMessage: 'Retry now, or leave without your latest changes.',
  leaveWithoutChanges: 'Leave without them',
  saved: 'Saved to your readings',
  deleteTitle: 'Delete this reading?',
  deleteMessage: (readingName: string) => `“${readingName}” and its notes will be gone for good.`,
  dailyTitle: 'Daily cards',
};
