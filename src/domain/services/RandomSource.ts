export interface RandomSource {
  /** Returns an unsigned 32-bit integer from the secure random source. */
  createSeed(): number;
  createId(): string;
}
