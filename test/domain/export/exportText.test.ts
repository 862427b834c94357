import { splitNoteColumns } from '@/domain/export/measurePdfText';
import { measureTextHeight } from '@/domain/export/measureText';
import { normalizeExportText } from '@/domain/export/normalizeExportText';

describe('normalizeExportText', () => {
  test('turns every kind of line break into a newline', () => {
    expect(normalizeExportText('a\r\nb\rc\u2028d\fe')).toBe('a\nb\nc\nd\ne');
  });

  test('keeps one blank line between paragraphs and none at the ends', () => {
    expect(normalizeExportText('\n\na\n \n\t\n\nb\n\n')).toBe('a\n\nb');
  });

  test('replaces tabs and control characters with one space', () => {
    expect(normalizeExportText('a\t\t b\u0000c')).toBe('a b c');
  });

  test('keeps a joined emoji whole', () => {
    expect(normalizeExportText('👩‍👩‍👧')).toBe('👩‍👩‍👧');
  });
});

describe('measureTextHeight', () => {
  const countLines = (text: string) =>
    measureTextHeight(text, 100, { face: 'text', fontSize: 10, lineHeight: 1 });

  test.each([
    ['a short line', 'Book', 1],
    ['a blank line', 'a\n\nb', 3],
    ['words that move whole to the next line', 'abandoned abandoned abandoned', 3],
    ['a word wider than the line', 'a'.repeat(33), 3],
    ['a long word after a short one', `a ${'a'.repeat(17)}`, 3],
    ['Chinese without spaces', '花'.repeat(10), 2],
    ['emoji', '🍀'.repeat(15), 3],
    ['combining accents', 'e\u0301'.repeat(16), 1],
  ])('counts the lines of %s', (_, text, expectedLineCount) => {
    expect(countLines(text)).toBe(expectedLineCount);
  });
});

describe('splitNoteColumns', () => {
  test.each([
    [60, [60]],
    [61, [31, 30]],
    [2500, [500, 500, 500, 500, 500]],
  ])('splits %i lines into columns of %j', (lineCount, expectedLineCounts) => {
    const columns = splitNoteColumns(Array(lineCount).fill('a').join('\n'));

    expect(columns.map((column) => column.split('\n').length)).toEqual(expectedLineCounts);
  });
});
