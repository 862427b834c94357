import { CARD_HEIGHT, CARD_WIDTH, PIXEL_COUNT } from './canvas';

const ITERATION_COUNT = 200;
const SMOOTHING_ITERATION_COUNT = 10;
const RELAXATION_FACTOR = 1.94;
/** Boundary weight of an occluding neighbour: near 0, so a surface continues below its occluder. */
const OCCLUDER_WEIGHT = 0.04;

const NEIGHBOR_OFFSETS = [-1, 1, -CARD_WIDTH, CARD_WIDTH];

/** Lists the unknowns of the linear system, with four neighbour indices and a diagonal each. */
function buildSystem(shapeIndices: Int32Array, isCurved: boolean[]) {
  const pixelIndices: number[] = [];
  const neighbors: number[] = [];
  const diagonals: number[] = [];
  for (let pixel = CARD_WIDTH; pixel < CARD_WIDTH * (CARD_HEIGHT - 1); pixel++) {
    const shapeIndex = shapeIndices[pixel] ?? -1;
    if (shapeIndex < 0 || !isCurved[shapeIndex]) continue;
    let diagonal = 0;
    for (const offset of NEIGHBOR_OFFSETS) {
      const neighborShapeIndex = shapeIndices[pixel + offset] ?? -1;
      // Pixel 0 is never an unknown, so it supplies the boundary value of 0.
      neighbors.push(neighborShapeIndex === shapeIndex ? pixel + offset : 0);
      diagonal += neighborShapeIndex > shapeIndex ? OCCLUDER_WEIGHT : 1;
    }
    pixelIndices.push(pixel);
    diagonals.push(Math.max(diagonal, 1));
  }
  return {
    pixelIndices: Int32Array.from(pixelIndices),
    neighbors: Int32Array.from(neighbors),
    inverseDiagonals: Float32Array.from(diagonals, (diagonal) => 1 / diagonal),
  };
}

/**
 * Inflates each curved shape: solves the Poisson equation ∇²u = -1 inside it by successive
 * over-relaxation, with u = 0 on its own edge, and returns sqrt(2.4u) for each pixel.
 */
export function computeHeightMap(shapeIndices: Int32Array, isCurved: boolean[]): Float32Array {
  const { pixelIndices, neighbors, inverseDiagonals } = buildSystem(shapeIndices, isCurved);
  const solution = new Float32Array(PIXEL_COUNT);
  for (let iteration = ITERATION_COUNT; iteration > 0; iteration--) {
    const relaxation = iteration > SMOOTHING_ITERATION_COUNT ? RELAXATION_FACTOR : 1;
    for (let row = 0; row < pixelIndices.length; row++) {
      const pixel = pixelIndices[row] ?? 0;
      const sum =
        (solution[neighbors[4 * row] ?? 0] ?? 0) +
        (solution[neighbors[4 * row + 1] ?? 0] ?? 0) +
        (solution[neighbors[4 * row + 2] ?? 0] ?? 0) +
        (solution[neighbors[4 * row + 3] ?? 0] ?? 0);
      const current = solution[pixel] ?? 0;
      solution[pixel] = current + relaxation * ((sum + 1) * (inverseDiagonals[row] ?? 0) - current);
    }
  }
  return solution.map((value) => Math.sqrt(2.4 * Math.max(0, value)));
}
