import { drawDaisy, drawLeaf } from '../drawing/botanicals';
import {
  addMirrorImage,
  applyStyle,
  createFlat,
  createLine,
  createPatch,
  type Shape,
} from '../drawing/shape';
import { repeat } from '../geometry/math';
import { traceEllipse, traceSparkle } from '../geometry/paths';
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

function drawCornerPlants(accentInk: InkName): Shape[] {
  return addMirrorImage([
    createLine('M40 1030Q44 930 70 884', 'mint', 4),
    ...drawLeaf([26, 1030], 128, -84, 'mint'),
    ...drawLeaf([26, 1034], 118, -56, 'mustard'),
    ...drawLeaf([26, 1036], 104, -26, 'mint'),
    ...drawDaisy([72, 880], 27, accentInk, 8),
  ]);
}

const GROUNDS = {
  hill: (ink: InkName, accentInk: InkName): Ground => ({
    behind: [
      createFlat('M0 704Q130 660 380 790H0Z', accentInk, 0.2),
      createFlat('M750 724Q630 690 420 790H750Z', accentInk, 0.2),
      createFlat('M0 790Q375 716 750 790V1050H0Z', ink),
    ],
    inFront: drawCornerPlants(accentInk),
  }),
  table: (ink: InkName, accentInk: InkName): Ground => ({
    behind: [
      createFlat('M0 770H750V1050H0Z', ink),
      createPatch(
        repeat(18, (index) => `M${index * 39 + 24} 846h39a19.5 19.5 0 0 1-39 0Z`),
        accentInk,
      ),
      createLine('M0 839H750', accentInk, 3),
    ],
    inFront: addMirrorImage([createPatch(traceSparkle([82, 942], 22), accentInk)]),
  }),
  waves: (ink: InkName, accentInk: InkName): Ground => ({
    behind: [createFlat(traceBand(742, 100, 0, 25), accentInk, 0.25)],
    inFront: [
      createFlat(traceBand(786, 100, 0, 75), ink),
      createFlat(traceBand(820, 100, 0, 25), accentInk),
      createFlat(traceBand(846, 100, 0, 75), ink),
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

export function drawGround(name: GroundName, ink: InkName, accentInk: InkName): Ground {
  const { behind, inFront } = GROUNDS[name](ink, accentInk);
  return {
    behind: applyStyle(behind, { depth: 0.5 }),
    inFront: applyStyle(inFront, { depth: 0.1 }),
  };
}
