import { drawDaisy, drawSprig } from '../../drawing/botanicals';
import { createFlat, createLine, createSolid, type Shape } from '../../drawing/shape';
import { clamp, getCyclicItem, getPolarPoint, type Point, repeat } from '../../geometry/math';
import {
  samplePath,
  traceEllipse,
  tracePolygon,
  traceScallop,
  traceTube,
} from '../../geometry/paths';
import { createRandom } from '../../geometry/random';
import { placeProp } from './depth';

const GOLDEN_ANGLE = 137.508;

/** Colours from the lit side of a crown to its shaded side. */
const FOLIAGE = {
  summer: ['lightGreen', 'green', 'darkGreen'],
  autumn: ['gold', 'orange', '#c06a3a'],
  blossom: ['#fff0ea', '#f9cfc8', 'rose'],
  evergreen: ['#86ab7c', '#65936c', '#4c785e'],
};

type FoliageKind = keyof typeof FOLIAGE;

function drawCrown([x, y]: Point, [radiusX, radiusY]: Point, count: number, kind: FoliageKind) {
  const random = createRandom(radiusX + radiusY + count);
  const size = 1.75 * Math.sqrt((radiusX * radiusY) / count);
  return repeat(count, (index) => {
    const [unitX, unitY] = getPolarPoint(
      [0, 0],
      Math.sqrt(1 - index / count),
      index * GOLDEN_ANGLE,
    );
    const shade = clamp(1.5 + 0.9 * (unitX + unitY) + random(-0.4, 0.4), 0, 2);
    const clump = traceScallop(
      [x + unitX * radiusX, y + unitY * radiusY],
      [size, size * 0.8],
      11,
      random,
    );
    return createSolid(clump, getCyclicItem(FOLIAGE[kind], shade), { texture: 'leaf' });
  });
}

/** A broad tree, 250 units high. */
export function drawTree(kind: FoliageKind = 'summer'): Shape[] {
  const limbs = [
    traceTube('M0 0Q-5-60 2-150', 20, 8),
    traceTube('M-2-56Q-20-84-44-120', 10, 5),
    traceTube('M0-66Q26-90 44-126', 10, 5),
    'M-20 2Q-8-6-8-24H8Q10-6 22 2Z',
  ];
  return [
    createSolid(limbs, 'darkBrown', { hatchAngle: 85 }),
    ...drawCrown([0, -168], [74, 60], 34, kind),
  ];
}

export function drawBush(kind: FoliageKind = 'summer', flowerColor?: string): Shape[] {
  const crown = drawCrown([0, -32], [50, 22], 16, kind);
  if (!flowerColor) return crown;
  const flowers = repeat(11, (index) => {
    const [x, y] = getPolarPoint([0, 0], Math.sqrt((index + 0.5) / 11), index * GOLDEN_ANGLE);
    return createSolid(traceScallop([x * 54, y * 26 - 34], [6.5, 6.5], 5), flowerColor);
  });
  return [...crown, ...flowers];
}

export function drawPoplar(kind: FoliageKind = 'evergreen'): Shape[] {
  const random = createRandom(3);
  const clumps = repeat(30, (index) => {
    const fraction = index / 29;
    const halfWidth = 22 * Math.sin(Math.PI * (0.06 + 0.8 * fraction ** 1.3));
    const side = (index % 3) - 1;
    const center: Point = [side * halfWidth * 0.75, -240 + fraction * 206];
    const clump = traceScallop(center, [5 + halfWidth * 0.45, 22], 9, random);
    return createSolid(clump, getCyclicItem(FOLIAGE[kind], side + 1), { hatchAngle: 80 });
  });
  return [createSolid('M-4 0V-40H4V0Z', 'darkBrown'), ...clumps.reverse()];
}

/** A fir, 240 units high. */
export function drawFir(color = '#5f8f72'): Shape[] {
  const random = createRandom(7);
  const tiers = repeat(7, (index) => {
    const halfWidth = 62 - index * 8;
    const bottom = -20 - index * 30;
    const fringe = repeat<Point>(11, (step) => [
      [halfWidth * (1 - step / 5), bottom - (step % 2) * 11 + random(-3, 3) - Math.abs(step - 5)],
    ]);
    const shoulder = bottom - 26;
    const outline: Point[] = [
      [0, bottom - 58],
      [halfWidth * 0.45, shoulder],
      ...fringe,
      [-halfWidth * 0.45, shoulder],
    ];
    return createSolid(tracePolygon(outline), color, { hatchAngle: 70 });
  });
  return [createSolid('M-6 0V-40H6V0Z', 'darkBrown'), ...tiers];
}

export function drawFirWood(baseY: number, scale: number, depth: number, color?: string): Shape[] {
  const random = createRandom(baseY);
  const fir = drawFir(color);
  const spacing = 84 * scale;
  return repeat(Math.ceil(720 / spacing), (index) => {
    const position: Point = [30 + (index + random(-0.3, 0.3)) * spacing, baseY + random(-4, 8)];
    return placeProp(fir, position, scale * random(0.7, 1.2), depth);
  });
}

/** A trunk that leaves the top of the picture. */
export function drawBirch(): Shape[] {
  const random = createRandom(11);
  const spine = 'M0 0C10-260-14-520 8-900';
  const scars = samplePath(spine, 34).map(({ point: [x, y] }) =>
    traceEllipse([x + random(-12, 12), y + random(-8, 8)], random(4, 11), random(1, 2.6)),
  );
  const trunk = [
    traceTube(spine, 36, 22),
    traceTube('M0-470Q50-520 84-640', 11, 3),
    traceTube('M46-540Q84-556 124-566', 5, 1.5),
    traceTube('M0-600Q-30-650-60-740', 10, 3),
  ];
  return [
    createSolid(trunk, '#f6f2e6', { hatchAngle: 4 }),
    createFlat(scars, 'black', 0, { outline: false, clipPaths: trunk }),
  ];
}

/** A leafy branch that hangs into the picture, leftwards from the origin. */
export function drawBough(kind: FoliageKind = 'summer'): Shape[] {
  const spine = 'M10 0C-50 10-110 60-200 62';
  const twigs = [
    'M-20 8Q-30 80-70 150',
    'M-70 30Q-110 90-150 124',
    'M-60 26Q-110-14-180-16',
    'M-130 54Q-170 44-196 66',
    'M0 0Q-40-40-100-50',
    'M6 30Q-4 120-24 196',
  ];
  const leafColors = kind === 'blossom' ? FOLIAGE.summer : FOLIAGE[kind];
  const blossoms = twigs
    .flatMap((twig) => samplePath(twig, 4).slice(1))
    .flatMap(({ point }, index) => drawDaisy(point, 15, getCyclicItem(FOLIAGE.blossom, index), 5));
  return [
    createSolid(traceTube(spine, 16, 4), 'darkBrown'),
    createLine(twigs, 'darkBrown', 2),
    ...twigs.flatMap((twig) => drawSprig(twig, 8, 33, leafColors)),
    ...(kind === 'blossom' ? blossoms : []),
  ];
}
