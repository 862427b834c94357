import { getItemAt } from '@/domain/getItemAt';

const STATE_SIZE = 624;
const SHIFT_SIZE = 397;
const TWIST_MATRIX = 0x9908b0df;
const UPPER_MASK = 0x80000000;
const LOWER_MASK = 0x7fffffff;
const SEED_MULTIPLIER = 1812433253;

/** Returns the next unsigned 32-bit output. */
export type Uint32Generator = () => number;

/** Creates an MT19937 generator, seeded as the reference `init_genrand` does. */
export function createMersenneTwister(seed: number): Uint32Generator {
  const state = createState(seed);
  let index = 0;

  return () => {
    const word = twistWord(state, index);
    state[index] = word;
    index = (index + 1) % STATE_SIZE;
    return temperWord(word);
  };
}

function createState(seed: number): Uint32Array {
  const state = new Uint32Array(STATE_SIZE);
  let word = seed;
  for (let index = 0; index < STATE_SIZE; index++) {
    state[index] = word;
    word = (Math.imul(SEED_MULTIPLIER, word ^ (word >>> 30)) + index + 1) >>> 0;
  }
  return state;
}

function twistWord(state: Uint32Array, index: number): number {
  const upperBit = getItemAt(state, index) & UPPER_MASK;
  const lowerBits = getItemAt(state, (index + 1) % STATE_SIZE) & LOWER_MASK;
  const joinedWord = upperBit | lowerBits;
  const shiftedWord = getItemAt(state, (index + SHIFT_SIZE) % STATE_SIZE);
  return shiftedWord ^ (joinedWord >>> 1) ^ (joinedWord & 1 ? TWIST_MATRIX : 0);
}

function temperWord(word: number): number {
  let output = word ^ (word >>> 11);
  output ^= (output << 7) & 0x9d2c5680;
  output ^= (output << 15) & 0xefc60000;
  return (output ^ (output >>> 18)) >>> 0;
}
