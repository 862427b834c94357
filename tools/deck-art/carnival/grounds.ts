import {
  addMirrorImage,
  applyStyle,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  type Shape,
} from '../drawing/shape';
import { repeat } from '../geometry/math';
import { traceEllipse, traceSparkle } from '../geometry/paths';
import { drawCornerPlants } from './decorations';
import type { InkName } from './inks';

interface Ground {
  behind: Shape[];
  inFront: Shape[];
}

/** A band whose top edge is arcs of `width`: crests when `sweep` is 0, and domes when it is 1. */
function traceBand(y: number, width: number, sweep: 0 | 1, offset = 0): string {
  const arcs = `a${width * 0.62} ${width * 0.62} 0 0 ${sweep} ${width} 0`;
  return `M${-offset} ${y}${arcs.repeat(Math.ceil(750 / width) + 1)}V1050H${-offset}Z`;
}

const GROUNDS = {
  hill: (ink: InkName, accentInk: InkName, seed: number): Ground => ({
    behind: [
      createSolid(
        ['M-60 900V720Q110 640 400 800V900Z', 'M810 900V740Q640 670 400 810V900Z'],
        accentInk,
        { halfShading: true },
      ),
      createFlat('M0 790Q375 716 750 790V1050H0Z', ink),
    ],
    inFront: drawCornerPlants(ink, seed),
  }),
  lawn: (ink: InkName, accentInk: InkName, seed: number): Ground => ({
    behind: [createFlat('M0 600H750V660H0Z', accentInk), createFlat('M0 656H750V1050H0Z', ink)],
    inFront: drawCornerPlants(ink, seed),
  }),
  table: (ink: InkName, accentInk: InkName): Ground => ({
    behind: [createFlat('M0 770H750V1050H0Z', ink)],
    inFront: [
      createFlat('M0 836H750V1050H0Z', ink),
      createLine('M0 837H750', accentInk, 4),
      createPatch(
        repeat(18, (index) => `M${index * 39 + 24} 846h39a19.5 19.5 0 0 1-39 0Z`),
        accentInk,
      ),
      ...addMirrorImage([createPatch(traceSparkle([82, 942], 22), accentInk)]),
    ],
  }),
  waves: (ink: InkName, accentInk: InkName): Ground => ({
    behind: [createFlat(traceBand(736, 100, 0, 75), accentInk, 0.1)],
    inFront: [
      createFlat(traceBand(774, 100, 0, 25), 'paper'),
      createFlat(traceBand(783, 100, 0, 25), ink),
      createFlat(traceBand(816, 100, 0, 25), accentInk),
      createFlat(traceBand(838, 100, 0, 25), ink),
    ],
  }),
  clouds: (ink: InkName, accentInk: InkName): Ground => ({
    behind: [
      createFlat(traceBand(826, 125, 1, 62.5), accentInk, 0.2),
      createFlat(traceBand(866, 125, 1), ink),
    ],
    inFront: addMirrorImage([
      createPatch([traceSparkle([84, 936], 22), traceEllipse([118, 976], 4)], 'mustard'),
    ]),
  }),
};

export type GroundName = keyof typeof GROUNDS;

export function drawGround(
  name: GroundName,
  ink: InkName,
  accentInk: InkName,
  seed: number,
): Ground {
  const { behind, inFront } = GROUNDS[name](ink, accentInk, seed);
  return {
    behind: applyStyle(behind, { depth: 0.5 }),
    inFront: applyStyle(inFront, { depth: 0.1 }),
  };
}
