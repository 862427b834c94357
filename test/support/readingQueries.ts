import { screen } from '@testing-library/react-native';

/** Returns the accessible names of the board's cards, such as "Position 1, Book, Subject". */
export function getBoardCardLabels(pattern = /^Position \d+, /): string[] {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map((card) => card.props.accessibilityLabel);
}

export function getBoardCardNames(): string[] {
  return getBoardCardLabels().map((label) => label.split(', ')[1]);
}

export function getHighlightedPositions(): number[] {
  return getBoardCardLabels(/, highlighted$/).map((label) => Number(label.match(/\d+/)[0]));
}

export function findReading({ database }, readingId = 'reading-1') {
  return database.runQuery(({ readings }) => readings.findById(readingId));
}

export function listDrafts({ database }) {
  return database.runQuery(({ readings }) => readings.listDrafts());
}
