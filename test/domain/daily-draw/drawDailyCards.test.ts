import { drawDailyCards } from '@/domain/daily-draw/drawDailyCards';

// Computed with numpy.random.RandomState.
const EXPECTED_DRAWS = [
  { date: '20270110', seed: 2258972642, cards: [36, 1, 13] },
  { date: '20270111', seed: 2275750261, cards: [10, 4, 5] },
  { date: '20271231', seed: 1395659315, cards: [7, 20, 11] },
  { date: '20280101', seed: 247371413, cards: [8, 29, 36] },
  { date: '20280229', seed: 2838742666, cards: [25, 11, 19] },
];

test.each(EXPECTED_DRAWS)('draws $cards on $date', ({ date, seed, cards }) => {
  expect(drawDailyCards(date)).toEqual({ seed, cards });
});
