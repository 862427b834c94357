import { BUILT_IN_SPREADS } from '@/content/spreads';
import { spreadFormSchema } from '@/features/spreads/services/spreadFormSchema';
import {
  BLANK_FORM_VALUES,
  toFormValues,
  toSpreadContent,
} from '@/features/spreads/services/spreadFormValues';

function buildValues(layout = {}) {
  return { ...BLANK_FORM_VALUES, name: 'Mine', layout: { ...BLANK_FORM_VALUES.layout, ...layout } };
}

test.each(BUILT_IN_SPREADS)('accepts a copy of $name', (spread) => {
  expect(spreadFormSchema.safeParse(toFormValues(spread)).success).toBe(true);
});

test.each(BUILT_IN_SPREADS.filter(({ layoutType }) => layoutType !== 'free'))(
  'copies $name without change',
  ({ id, builtIn, tagline, ...content }) => {
    expect(toSpreadContent(toFormValues(content))).toEqual(content);
  },
);

test('labels blank positions by number', () => {
  const { positions } = toSpreadContent(buildValues());

  expect(positions.map(({ label }) => label)).toEqual(['Card 1', 'Card 2', 'Card 3']);
});

test('stores only the rows and columns that the cards fill', () => {
  const values = buildValues({ layoutType: 'grid', rowCount: '9', columnCount: '12' });

  expect(toSpreadContent(values)).toMatchObject({ rows: 1, cols: 3 });
});

test.each(['', '0', '37', '2.5', '-1', 'five'])('rejects the card count "%s"', (cardCount) => {
  const { error } = spreadFormSchema.safeParse(buildValues({ cardCount }));

  expect(error.issues.map(({ message }) => message)).toEqual(['Enter a number from 1 to 36.']);
});

test('accepts a count with spaces and full-width digits', () => {
  expect(toSpreadContent(buildValues({ cardCount: ' １２ ' })).positions).toHaveLength(12);
});

test('ignores invalid rows when the layout is not a grid', () => {
  expect(spreadFormSchema.safeParse(buildValues({ rowCount: '99' })).success).toBe(true);
});

test('ignores an overlong label beyond the card count', () => {
  const positionTexts = BLANK_FORM_VALUES.positionTexts.with(3, {
    label: 'x'.repeat(25),
    prompt: '',
  });

  expect(spreadFormSchema.safeParse({ ...buildValues(), positionTexts }).success).toBe(true);
});
