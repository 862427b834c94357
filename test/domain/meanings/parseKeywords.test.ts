import { parseKeywords } from '@/domain/meanings/parseKeywords';

test('splits on commas, semicolons and line breaks', () => {
  expect(parseKeywords('yes, fate; karma\nan answer，鍵')).toEqual([
    'yes',
    'fate',
    'karma',
    'an answer',
    '鍵',
  ]);
});

test('drops blank entries and extra spaces', () => {
  expect(parseKeywords(' ,  open   door ,, ')).toEqual(['open door']);
});

test('keeps the first of keywords that differ only in case or accents', () => {
  expect(parseKeywords('Café, cafe, CAFÉ')).toEqual(['Café']);
});
