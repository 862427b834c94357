import { getCyclicItem, getPolarPoint, type Point, repeat } from '../geometry/math';
import {
  samplePath,
  traceEllipse,
  traceLeaf,
  traceRay,
  traceScallop,
  traceTube,
} from '../geometry/paths';
import { createLine, createSolid, placeShapes, type Shape } from './shape';

const LEAF_COLORS = ['green', 'darkGreen', 'lightGreen'];

export function drawLeaf(base: Point, length: number, angle: number, color: string): Shape[] {
  return [
    createSolid(traceLeaf(base, length, length * 0.42, angle), color, { hatchAngle: angle + 50 }),
    createLine(traceRay(base, length * 0.08, length * 0.78, angle), 'ink', 0.9),
  ];
}

/** A stem along `spine` with `leafCount` alternating leaves, the last one at its tip. */
export function drawSprig(
  spine: string,
  leafCount: number,
  leafLength: number,
  colors = LEAF_COLORS,
): Shape[] {
  const leaves = samplePath(spine, leafCount + 1)
    .slice(1)
    .flatMap(({ point, angle, fraction }, index) => {
      const spread = fraction === 1 ? 0 : index % 2 ? 42 : -42;
      const length = leafLength * (1.1 - 0.25 * fraction);
      return drawLeaf(point, length, angle + spread, getCyclicItem(colors, index));
    });
  const stem = traceTube(spine, leafLength * 0.09, leafLength * 0.05);
  return [createSolid(stem, getCyclicItem(colors, 0)), ...leaves];
}

export function drawPetalRing(
  center: Point,
  radius: number,
  petalCount: number,
  color: string,
  rotation = -90,
): Shape[] {
  const width = Math.min(radius * 0.62, (radius * 4.4) / petalCount);
  return repeat(petalCount, (index) => {
    const angle = rotation + (index * 360) / petalCount;
    return createSolid(traceLeaf(center, radius, width, angle), color, {
      halfShading: true,
      hatchAngle: angle,
    });
  });
}

export function drawDaisy(center: Point, radius: number, color: string, petalCount = 10): Shape[] {
  return [
    ...drawPetalRing(center, radius, petalCount, color),
    createSolid(traceEllipse(center, radius * 0.26), color === 'gold' ? 'red' : 'gold'),
  ];
}

export function drawRose(center: Point, radius: number, color: string): Shape[] {
  const petals = [6, 5, 4].flatMap((petalCount, ringIndex) =>
    repeat(petalCount, (index) => {
      const distance = radius * (0.56 - 0.18 * ringIndex);
      const size = radius * (0.42 - 0.08 * ringIndex);
      const position = getPolarPoint(center, distance, (index * 360) / petalCount + ringIndex * 33);
      return createSolid(traceScallop(position, [size, size], 5), color, { halfShading: true });
    }),
  );
  const curl = createLine('M0 0a2 2 0 0 1 4 1a5 5 0 0 1-9 1a7 7 0 0 1 6-8', 'ink', 1);
  return [
    ...petals,
    createSolid(traceEllipse(center, radius * 0.22), color),
    ...placeShapes([curl], center, radius / 45),
  ];
}

/** A tulip head, 100 units high, with its base at the origin. */
export function drawTulip(color: string): Shape[] {
  return [
    'M0 0C-34-24-26-72 0-100C26-72 34-24 0 0Z',
    'M4 0C-40 2-44-44-42-88C-10-70 10-40 4 0Z',
    'M-4 0C40 2 44-44 42-88C10-70-10-40-4 0Z',
  ].map((petal) => createSolid(petal, color, { hatchAngle: 90 }));
}
