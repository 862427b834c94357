import combinations from '@assets/content/combinations.json';

const CARD_NUMBERS = Array.from({ length: 36 }, (_, index) => String(index + 1));

const FORBIDDEN_PREDICTIONS = [
  ['death', /\b(deaths?|die[sd]?|dying|fatal|funerals?|bereave\w*|widow\w*)\b/i],
  ['illness', /\b(ill|illness\w*|sick\w*|diseases?|cancer|diagnos\w*|surgery|injur\w*|cured?)\b/i],
  ['pregnancy', /\b(pregnan\w*|births?|bab(y|ies)|conceiv\w*|miscarr\w*|(in)?fertil\w*)\b/i],
  ['a verdict', /\b(verdicts?|convicted|acquit\w*|sentenced|prison|jail|lawsuits?)\b/i],
  ['financial gain', /\b(windfalls?|jackpot|lottery|inheritance|riches|wealth\w*|pay rise)\b/i],
] as const;

const entries = Object.entries(combinations).flatMap(([subject, textsByModifier]) =>
  Object.entries(textsByModifier).map(([modifier, text]) => ({ subject, modifier, text })),
);

function splitWords(text: string) {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\s]/gu, '')
    .split(/\s+/);
}

function serializeWordSet(text: string) {
  return [...new Set(splitWords(text))].sort().join(' ');
}

describe('combinations.json', () => {
  it('contains 1,260 ordered pairs', () => {
    expect(entries).toHaveLength(1260);
  });

  it('uses only the card numbers 1 to 36 as keys', () => {
    const keys = entries.flatMap(({ subject, modifier }) => [subject, modifier]);

    expect(new Set(keys)).toEqual(new Set(CARD_NUMBERS));
  });

  it('pairs no card with itself', () => {
    expect(entries.filter(({ subject, modifier }) => subject === modifier)).toEqual([]);
  });

  it('keeps every text between 4 and 16 words', () => {
    const outOfRangeEntries = entries.filter(({ text }) => {
      const wordCount = splitWords(text).length;
      return wordCount < 4 || wordCount > 16;
    });

    expect(outOfRangeEntries).toEqual([]);
  });

  it('starts every text with a capital letter and ends it with a full stop', () => {
    expect(entries.filter(({ text }) => !/^[A-Z].*\.$/.test(text))).toEqual([]);
  });

  it('has no duplicate text, ignoring case and punctuation', () => {
    const normalizedTexts = entries.map(({ text }) => splitWords(text).join(' '));
    const duplicates = normalizedTexts.filter(
      (text, index) => normalizedTexts.indexOf(text) !== index,
    );

    expect(duplicates).toEqual([]);
  });

  it('uses a different set of words when subject and modifier are swapped', () => {
    const wordSetsByPair = new Map(
      entries.map(({ subject, modifier, text }) => [
        `${subject}+${modifier}`,
        serializeWordSet(text),
      ]),
    );
    const symmetricEntries = entries.filter(
      ({ subject, modifier, text }) =>
        wordSetsByPair.get(`${modifier}+${subject}`) === serializeWordSet(text),
    );

    expect(symmetricEntries).toEqual([]);
  });

  it('indexes by subject first and modifier second', () => {
    expect(combinations['27']['3']).toBe('A message from abroad; travel papers.');
  });

  it.each(FORBIDDEN_PREDICTIONS)('contains no term that predicts %s', (_topic, pattern) => {
    expect(entries.filter(({ text }) => pattern.test(text))).toEqual([]);
  });
});
