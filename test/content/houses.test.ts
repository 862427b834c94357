import cards from '@assets/content/cards.json';
import houses from '@assets/content/houses.json';

describe('houses.json', () => {
  it('has one entry for each card number', () => {
    expect(Object.keys(houses)).toEqual(cards.map((card) => String(card.number)));
  });

  it('has 36 distinct texts', () => {
    expect(new Set(Object.values(houses)).size).toBe(36);
  });

  it.each(Object.entries(houses))('describes house %s in 12 to 30 words', (_, text) => {
    const wordCount = text.split(' ').length;

    expect(wordCount).toBeGreaterThanOrEqual(12);
    expect(wordCount).toBeLessThanOrEqual(30);
  });
});
