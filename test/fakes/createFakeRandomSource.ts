/** Returns the seeds 1001, 1002, … and the ids id-1, id-2, … */
export function createFakeRandomSource() {
  let lastSeed = 1000;
  let lastId = 0;
  return { createSeed: () => ++lastSeed, createId: () => `id-${++lastId}` };
}
