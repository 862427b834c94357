export interface TextStyle {
  face: keyof typeof FACE_WIDTH_FACTORS;
  fontSize: number;
  lineHeight: number;
}

/** Serif headings set wider than the sans-serif text that `GLYPH_WIDTHS` describes. */
const FACE_WIDTH_FACTORS = { text: 1, heading: 1.18 };

/** Upper bounds of glyph advances in em, in the phones' fonts. The first match applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ ijlI.,:;'’!·]/, 0.3],
  [/[frt()-]/, 0.39],
  [/[mwæœжмфшщыюљњ]/, 0.9],
  [/[MW@%]/, 1.02],
  [/[a-z0-9à-ÿ?"“”]/, 0.6],
  [/[а-яё]/, 0.64],
  [/[!-~ά-ώ\u05D0-\u05EA\u0E01-\u0E5B]/, 0.8],
  // Latin, Greek and Cyrillic capitals, Arabic, punctuation, Chinese, Japanese and Korean.
  [/[\u00A0-\u06FF\u2000-\u2027\u3000-\uD7A3\uFF00-\uFFEF]/, 1.08],
  // Long dashes, Arabic word ligatures and cuneiform.
  [/[\u2E3A\u2E3B\uFDFA-\uFDFD\u{12000}-\u{1254F}]/u, 8],
];
/** Emoji and every other script. */
const DEFAULT_GLYPH_WIDTH = 1.4;

const widthsByCharacter = new Map<string, number>();

function getGlyphWidth(character: string): number {
  let width = widthsByCharacter.get(character);
  if (width === undefined) {
    width = GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_GLYPH_WIDTH;
    widthsByCharacter.set(character, width);
  }
  return width;
}

/** Wraps at spaces. A word wider than `lineWidth` (in em) starts a line and breaks anywhere. */
function countParagraphLines(paragraph: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(' ')) {
    const glyphWidths = Array.from(word, getGlyphWidth);
    const wordWidth = glyphWidths.reduce((sum, width) => sum + width, 0);
    const startsLine = usedWidth > 0 && usedWidth + wordWidth > lineWidth;
    if (startsLine) usedWidth = lineWidth;
    for (const glyphWidth of glyphWidths) {
      if (usedWidth + glyphWidth > lineWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      usedWidth += glyphWidth;
    }
    usedWidth += getGlyphWidth(' ');
  }
  return lineCount;
}

/**
 * Returns an upper bound of the height of `text` wrapped to `width`, without a text engine:
 * Android prints with JavaScript disabled, so the page cannot measure itself.
 */
export function measureTextHeight(text: string, width: number, style: TextStyle): number {
  const lineWidth = width / (style.fontSize * FACE_WIDTH_FACTORS[style.face]);
  const lineCount = text
    .split('\n')
    .reduce((sum, paragraph) => sum + countParagraphLines(paragraph, lineWidth), 0);
  return lineCount * style.lineHeight;
}
