import { parseDateKey, toDateKey } from '@/domain/daily-draw/dateKey';

test('formats the local date until its last millisecond', () => {
  expect(toDateKey(new Date(2027, 0, 9, 23, 59, 59, 999))).toBe('20270109');
});

test('parses a leap day to local midnight', () => {
  expect(parseDateKey('20280229')).toEqual(new Date(2028, 1, 29));
});

test.each(['20270229', '20271301', '20270100', '00000101', '2027011', '2027-01-10', ''])(
  'rejects %j',
  (dateKey) => {
    expect(parseDateKey(dateKey)).toBeNull();
  },
);
