import cards from '@assets/content/cards.json';

describe('cards.json', () => {
  it('numbers 36 cards in order from 1', () => {
    expect(cards.map((card) => card.number)).toEqual(
      Array.from({ length: 36 }, (_, index) => index + 1),
    );
  });

  it('uses each name or alias once', () => {
    const names = cards.flatMap((card) => [card.name, ...card.aliases]);

    expect(names).toEqual([...new Set(names)]);
  });

  it("shares none of a card's first three keywords with another's first three", () => {
    const primaryKeywords = cards.flatMap((card) => card.keywords.slice(0, 3));

    expect(new Set(primaryKeywords).size).toBe(108);
  });

  it.each(['summary', 'meaning', 'playingCard'] as const)(
    'has 36 distinct values of %s',
    (field) => {
      expect(new Set(cards.map((card) => card[field])).size).toBe(36);
    },
  );

  describe.each(cards)('$name', (card) => {
    it('has 6 to 8 distinct keywords', () => {
      expect(card.keywords).toEqual([...new Set(card.keywords)]);
      expect(card.keywords.length).toBeGreaterThanOrEqual(6);
      expect(card.keywords.length).toBeLessThanOrEqual(8);
    });

    it('has lower-case keywords of at most 20 characters', () => {
      expect(card.keywords.filter((keyword) => !/^[a-z -]{1,20}$/.test(keyword))).toEqual([]);
    });

    it('has a summary of 1 to 3 lower-case words', () => {
      expect(card.summary).toMatch(/^[a-z]+( [a-z]+){0,2}$/);
    });

    it('has a meaning of 60 to 100 words', () => {
      const wordCount = card.meaning.split(' ').length;

      expect(wordCount).toBeGreaterThanOrEqual(60);
      expect(wordCount).toBeLessThanOrEqual(100);
    });

    it('has a playing card from six to ace', () => {
      expect(card.playingCard).toMatch(/^([6-9JQKA]|10)[♥♦♣♠]$/);
    });

    it('has a capitalised timing of at most 45 characters', () => {
      expect(card.timing).toMatch(/^[A-Z].{1,44}$/);
    });
  });
});
