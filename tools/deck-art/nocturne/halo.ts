import { createLine, createPatch, type Shape } from '../drawing/shape';
import { getCyclicItem, getPolarPoint, type Point, repeat } from '../geometry/math';
import { traceEllipse, traceRay, traceRectangle, traceSparkle, traceStar } from '../geometry/paths';
import type { Random } from '../geometry/random';
import { CENTER_X } from '../raster/canvas';

export const HALO_CENTER: Point = [CENTER_X, 500];
export const HALO_RADIUS = 300;
const INNER_RADIUS = 278;

const FIGURES: ((center: Point) => string[])[] = [
  (center) => [traceStar(center, INNER_RADIUS, 213, 8), traceEllipse(center, 196)],
  (center) => repeat(6, (index) => traceEllipse(getPolarPoint(center, 139, index * 60 + 30), 139)),
  (center) => [traceStar(center, INNER_RADIUS, 204, 12), traceStar(center, 204, 150, 12)],
  (center) => repeat(5, (index) => traceEllipse(center, 250 - index * 38)),
];

/** Clips `shapes` to the halo, and redraws its ring over them. */
export function cropToHalo(shapes: Shape[]): Shape[] {
  const ring = traceEllipse(HALO_CENTER, HALO_RADIUS);
  return [
    ...shapes.map((shape) => ({ ...shape, clipPaths: shape.clipPaths ?? [ring] })),
    createLine(ring, 'orange', 3),
  ];
}

export function drawFigure(center: Point, figureIndex: number): Shape {
  return createLine(getCyclicItem(FIGURES, figureIndex)(center), 'foil', 1, { opacity: 0.26 });
}

/** A graduated ring with rays, which are clipped to the rows from `top` to `bottom`. */
export function drawHalo(center: Point, top: number, bottom: number): Shape[] {
  const rays = repeat(120, (index) =>
    traceRay(center, 312, index % 10 === 0 ? 420 : index % 2 ? 334 : 358, index * 3),
  );
  const dots = repeat(144, (index) =>
    traceEllipse(getPolarPoint(center, 289, index * 2.5), index % 6 ? 1.3 : 3),
  );
  const clipPaths = [traceRectangle([48, top], 654, bottom - top)];
  return [
    createLine(rays, 'foil', 1.1, { opacity: 0.7, clipPaths }),
    createLine(traceEllipse(center, HALO_RADIUS), 'foil', 2.6),
    createLine(traceEllipse(center, INNER_RADIUS), 'foil', 0.9, { opacity: 0.6 }),
    createPatch(dots, 'foil'),
  ];
}

/** Scatters stars outside the halo, in the rows from 60 to `bottom`. */
export function drawStarField(center: Point, bottom: number, random: Random): Shape[] {
  return repeat(190, (index) => {
    const position: Point = [random(58, 692), random(60, bottom)];
    const distance = Math.hypot(position[0] - center[0], position[1] - center[1]);
    const isBehindMoons = position[1] < 140 && Math.abs(position[0] - CENTER_X) < 210;
    if (distance < HALO_RADIUS + 40 || isBehindMoons) return [];
    return index % 9
      ? createPatch(traceEllipse(position, random(0.7, 1.8)), 'foil', { opacity: random(0.4, 1) })
      : createPatch(traceSparkle(position, random(6, 12)), 'foil');
  });
}
