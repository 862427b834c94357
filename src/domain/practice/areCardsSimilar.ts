/** Cards whose meanings overlap enough that the text of one could pass for another's. */
const CARD_NUMBERS_BY_THEME = {
  communication: [1, 12, 27],
  documents: [25, 26, 27],
  movement: [1, 3, 17, 22],
  goodFortune: [2, 9, 16, 31, 33],
  stability: [4, 5, 30, 35],
  worry: [6, 12, 23],
  indecision: [6, 7, 22],
  deceit: [7, 14, 23, 26],
  endings: [8, 10, 23],
  hardship: [8, 21, 36],
  conflict: [7, 10, 11],
  newness: [2, 13, 17],
  authority: [15, 19, 30],
  isolation: [19, 21],
  money: [3, 15, 34],
  work: [14, 32, 34, 35],
  affection: [9, 18, 24, 25],
  feelings: [16, 24, 32],
  acclaim: [20, 31, 32],
  company: [12, 18, 20],
  people: [13, 28, 29],
};

/** A card is also similar to itself. */
export function areCardsSimilar(leftCardNumber: number, rightCardNumber: number): boolean {
  return Object.values(CARD_NUMBERS_BY_THEME).some(
    (cardNumbers) => cardNumbers.includes(leftCardNumber) && cardNumbers.includes(rightCardNumber),
  );
}
