import { interpolate } from './math';

/** Returns the next value in [minimum, maximum). */
export type Random = (minimum?: number, maximum?: number) => number;

/** Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = Math.imul(Math.round(seed), 0x9e3779b1);
  return (minimum = 0, maximum = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return interpolate(minimum, maximum, ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32);
  };
}

const LATTICE_SIZE = 512;
const latticeRandom = createRandom(1);
const LATTICE = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => latticeRandom(-1, 1));

function getLatticeValue(column: number, row: number): number {
  return LATTICE[(row & (LATTICE_SIZE - 1)) * LATTICE_SIZE + (column & (LATTICE_SIZE - 1))] ?? 0;
}

/** Smooth value noise in [-1, 1] with a feature size of 1. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const blendX = (x - column) ** 2 * (3 - 2 * (x - column));
  const blendY = (y - row) ** 2 * (3 - 2 * (y - row));
  return interpolate(
    interpolate(getLatticeValue(column, row), getLatticeValue(column + 1, row), blendX),
    interpolate(getLatticeValue(column, row + 1), getLatticeValue(column + 1, row + 1), blendX),
    blendY,
  );
}

/** Three octaves of `sampleNoise`, in [-1, 1]. */
export function sampleFractalNoise(x: number, y: number): number {
  return (
    0.57 * sampleNoise(x, y) +
    0.29 * sampleNoise(x * 2.1 + 31, y * 2.1 + 17) +
    0.14 * sampleNoise(x * 4.3 + 73, y * 4.3 + 59)
  );
}
