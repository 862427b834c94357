/**
 * Returns `placements` with `cardNumber` at `index`. A card that is already placed swaps with the
 * card at `index`, and is ignored when `index` is still empty, so no card can appear twice.
 */
export function placeCard(placements: number[], index: number, cardNumber: number): number[] {
  const replacedCardNumber = placements[index];
  if (replacedCardNumber === undefined) {
    return placements.includes(cardNumber) ? placements : [...placements, cardNumber];
  }
  return placements.map((placedCardNumber) => {
    if (placedCardNumber === replacedCardNumber) return cardNumber;
    return placedCardNumber === cardNumber ? replacedCardNumber : placedCardNumber;
  });
}
