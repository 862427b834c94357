import { createMersenneTwister } from '@/domain/shuffle/createMersenneTwister';

test('starts with the reference outputs for seed 5489', () => {
  const nextUint32 = createMersenneTwister(5489);

  expect(Array.from({ length: 5 }, nextUint32)).toEqual([
    3499211612, 581869302, 3890346734, 3586334585, 545404204,
  ]);
});

test('gives the reference 10,000th output for seed 5489', () => {
  const nextUint32 = createMersenneTwister(5489);

  expect(Array.from({ length: 10_000 }, nextUint32).at(-1)).toBe(4123659995);
});
