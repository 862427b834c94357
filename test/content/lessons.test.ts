import { LESSON_COUNT } from '@/constants/course';
import cards from '@assets/content/cards.json';
import lessons from '@assets/content/lessons.json';
import spreads from '@assets/content/spreads.json';

const BLOCK_FIELDS = {
  heading: ['type', 'text'],
  paragraph: ['type', 'text'],
  tip: ['type', 'text'],
  cards: ['type', 'cards', 'caption'],
  board: ['type', 'spreadId', 'placements', 'highlightedPositions', 'caption'],
  technique: ['type', 'spreadId', 'placements', 'technique', 'originPosition', 'caption'],
};
const ORIGIN_TECHNIQUES = [
  'knighting',
  'mirroring',
  'diagonals',
  'rowAndColumn',
  'nearAndFar',
  'houseChain',
  'counting',
];

const cardNumbers = cards.map((card) => card.number);
const spreadsById = new Map(spreads.map((spread) => [spread.id, spread]));

function getBlockText(block) {
  return block.text ?? block.caption;
}

function findBlocks(...types) {
  return lessons.flatMap((lesson) =>
    lesson.body
      .map((block, index) => ({ ...block, location: `${lesson.id}[${index}]` }))
      .filter((block) => types.includes(block.type)),
  );
}

function expectDistinctCardNumbers(numbers) {
  expect(numbers).toEqual([...new Set(numbers)]);
  expect(cardNumbers).toEqual(expect.arrayContaining(numbers));
}

describe('lessons.json', () => {
  it('orders 12 lessons from 1', () => {
    expect(lessons.map((lesson) => lesson.order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it('has as many lessons as LESSON_COUNT', () => {
    expect(lessons).toHaveLength(LESSON_COUNT);
  });

  it.each(['id', 'title', 'summary', 'coverCard'] as const)(
    'has 12 distinct values of %s',
    (field) => {
      expect(new Set(lessons.map((lesson) => lesson[field])).size).toBe(12);
    },
  );

  it('links most lessons to a guided reading', () => {
    expect(lessons.filter((lesson) => lesson.guidedSpreadId).length).toBeGreaterThan(6);
  });

  describe.each(lessons)('$id', (lesson) => {
    const lessonText = lesson.body.map(getBlockText).join(' ');

    it('has a slug as its id', () => {
      expect(lesson.id).toMatch(/^[a-z]+(-[a-z]+)*$/);
    });

    it('has a one-line summary of at most 70 characters', () => {
      expect(lesson.summary).toMatch(/^.{1,70}$/);
    });

    it('references an existing cover card', () => {
      expect(cardNumbers).toContain(lesson.coverCard);
    });

    it('references an existing guided spread or null', () => {
      expect([...spreadsById.keys(), null]).toContain(lesson.guidedSpreadId);
    });

    it('has 400 to 700 words', () => {
      const wordCount = lessonText.split(' ').length;

      expect(wordCount).toBeGreaterThanOrEqual(400);
      expect(wordCount).toBeLessThanOrEqual(700);
    });

    it('contains no Markdown markup', () => {
      expect(lessonText).not.toMatch(/[*_#`[\]\n]/);
    });

    it('gives each block the fields of its type', () => {
      expect(lesson.body.map((block) => Object.keys(block))).toEqual(
        lesson.body.map((block) => BLOCK_FIELDS[block.type]),
      );
    });

    it('has at least two illustrations', () => {
      expect(lesson.body.filter((block) => 'caption' in block).length).toBeGreaterThanOrEqual(2);
    });
  });

  it.each(findBlocks('cards'))('shows 1 to 5 distinct cards in $location', (block) => {
    expectDistinctCardNumbers(block.cards);
    expect([1, 2, 3, 4, 5]).toContain(block.cards.length);
  });

  it.each(findBlocks('board', 'technique'))(
    'fills each position with a distinct card in $location',
    (block) => {
      expectDistinctCardNumbers(block.placements);
      expect(block.placements).toHaveLength(spreadsById.get(block.spreadId).positions.length);
    },
  );

  it.each(findBlocks('board', 'technique'))(
    'references only positions of the spread in $location',
    (block) => {
      const positions = block.placements.map((_, index) => index + 1);

      expect(positions).toEqual(
        expect.arrayContaining(block.highlightedPositions ?? [block.originPosition]),
      );
    },
  );

  it.each(findBlocks('technique'))(
    'uses an origin-based technique that the spread allows in $location',
    (block) => {
      expect(ORIGIN_TECHNIQUES).toContain(block.technique);
      expect(spreadsById.get(block.spreadId).allowedTechniques).toContain(block.technique);
    },
  );
});
