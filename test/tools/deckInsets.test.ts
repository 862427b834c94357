import { CARDS } from '../../tools/deck-art/cards';
import { getPipPositions } from '../../tools/deck-art/heirloom/pipLayouts';

test('the renderer reads the traditional playing card of each card', () => {
  expect(CARDS.map(({ rank, suit }) => rank + suit).join(' ')).toBe(
    '9♥ 6♦ 10♠ K♥ 7♥ K♣ Q♣ 9♦ Q♠ J♦ J♣ 7♦ J♠ 9♣ 10♣ 6♥ Q♥ 10♥ ' +
      '6♠ 8♠ 8♣ Q♦ 7♣ J♥ A♣ 10♦ 7♠ A♥ A♠ K♠ A♦ 8♥ 8♦ K♦ 9♠ 6♣',
  );
});

test.each([
  ['A', 1],
  ['6', 6],
  ['7', 7],
  ['8', 8],
  ['9', 9],
  ['10', 10],
])('an inset of rank %s has %i distinct pips', (rank, pipCount) => {
  expect(new Set(getPipPositions(rank).map(String)).size).toBe(pipCount);
});

test('a rank outside the 36-card pack is rejected', () => {
  expect(() => getPipPositions('5')).toThrow('rank must be A or 6 to 10; received "5".');
});
