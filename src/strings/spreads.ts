import { formatCount } from './formatCount';

export const spreadStrings = {
  title: 'Spreads',
  layoutCount: (count: number) => formatCount(count, 'layout'),
  customSection: 'Your spreads',
  builtInSection: 'Built in',
  newSpread: 'New Spread',
  layoutTypes: { line: 'Line', grid: 'Grid', free: 'Freeform' },
  preview: (cardCount: number) => `Layout of ${formatCount(cardCount, 'card')}`,
  positions: 'Positions',
  techniques: 'Techniques',
  noTechniques: 'None. The cards are read on their own.',
  startReading: 'Start reading',
  duplicate: 'Duplicate',
  edit: 'Edit',
  deleteSpread: 'Delete spread',
  deleteTitle: 'Delete this spread?',
  deleteMessage: (name: string) => `“${name}” and its positions will be gone for good.`,
  inUseTitle: 'This spread is in use',
  inUseMessage: (name: string, count: number) =>
    `“${name}” is used by ${formatCount(count, 'reading')}. Deleting it also deletes ${count === 1 ? 'that reading and its' : 'those readings and their'} notes for good.`,
  countFailed: 'We couldn’t check which readings use this spread.',
  deleteReadingsToo: 'Delete readings too',
  keepSpread: 'Keep spread',
  deleted: 'Spread deleted',
};

export const wizardStrings = {
  editTitle: 'Edit Spread',
  stepNames: {
    name: 'Name',
    layout: 'Layout',
    positions: 'Positions',
    techniques: 'Techniques',
    review: 'Preview',
  },
  step: (stepNumber: number, stepCount: number, stepName: string) =>
    `Step ${stepNumber} of ${stepCount} · ${stepName}`,
  close: 'Close the wizard',
  copyName: (name: string) => `${name} copy`,

  name: 'Name',
  namePlaceholder: 'Stay or go',
  nameRequired: 'Give your spread a name.',
  purpose: 'Purpose',
  purposePlaceholder: 'When would you reach for it? (optional)',

  cardCount: 'Cards',
  rowCount: 'Rows',
  columnCount: 'Columns',
  decrease: (label: string) => `Fewer ${label.toLowerCase()}`,
  increase: (label: string) => `More ${label.toLowerCase()}`,
  outOfRange: (maximum: number) => `Enter a number from 1 to ${maximum}.`,
  gridTooSmall: (rowCount: number, columnCount: number, cardCount: number) =>
    `${rowCount} × ${columnCount} holds only ${formatCount(rowCount * columnCount, 'card')}. Add rows or columns to fit ${cardCount}.`,
  layout: 'Layout',
  layoutHints: {
    line: 'Read left to right. A line wraps after 12 cards.',
    grid: 'Cards fill row by row, and a short last row is centred.',
    free: 'Drag a card, or choose it and use the arrows.',
  },
  previewUnavailable: 'The preview returns once the numbers fit.',
  canvasCard: (cardNumber: number, columnNumber: number, rowNumber: number) =>
    `Card ${cardNumber}, column ${columnNumber}, row ${rowNumber}`,
  previousCard: 'Previous card',
  nextCard: 'Next card',
  moves: {
    moveLeft: 'Move left',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveRight: 'Move right',
  },

  positionsHint: 'A label sits under its card. Its prompt appears in Guided Reading.',
  positionLabel: (positionNumber: number) => `Label ${positionNumber}`,
  positionPrompt: (positionNumber: number) => `Prompt ${positionNumber}`,
  defaultLabel: (positionNumber: number) => `Card ${positionNumber}`,
  promptPlaceholder: 'What should the reader ask? (optional)',

  techniquesHint: 'Choose what the board offers for this spread.',
  needsGrid: 'With a grid layout',
  needsTableau: 'With all 36 cards',

  editHint: 'Readings you have already made keep the old version.',
  save: 'Save spread',
  saved: 'Spread saved',
  leaveTitle: 'Leave without saving?',
  leaveMessage: 'Your changes to this spread won’t be kept.',
};
