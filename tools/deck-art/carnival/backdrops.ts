import { createFlat, createLine, createPatch, type Shape } from '../drawing/shape';
import { getPolarPoint, type Point, repeat } from '../geometry/math';
import {
  traceArch,
  traceEllipse,
  tracePolygon,
  traceScallop,
  traceSparkle,
  traceStar,
} from '../geometry/paths';
import { CARD_PATH, CENTER_X } from '../raster/canvas';
import { drawBunting, drawStringLights } from './decorations';
import { getTintInk, type InkName } from './inks';

const CENTER: Point = [CENTER_X, 450];
const DISC = traceEllipse(CENTER, 296);
const ARCH = traceArch([CENTER_X, 132], 274, 900);
const PATTERN_OPACITY = 0.28;

function traceGrid(spacingX: number, spacingY: number, traceCell: (center: Point) => string) {
  const columnCount = 2 * Math.ceil(CENTER_X / spacingX) + 1;
  return repeat(Math.ceil(900 / spacingY), (row) =>
    repeat(columnCount, (column) =>
      traceCell([
        CENTER_X + (column - (columnCount - 1) / 2 + (row % 2) / 2) * spacingX,
        row * spacingY,
      ]),
    ),
  );
}

/** Each backdrop is a tinted pattern on the field, and a solid panel behind the subject. */
const BACKDROPS = {
  sunburst: {
    pattern: repeat(18, (index) =>
      tracePolygon([
        CENTER,
        getPolarPoint(CENTER, 800, index * 20 + 5),
        getPolarPoint(CENTER, 800, index * 20 + 15),
      ]),
    ),
    panel: DISC,
  },
  stripes: { pattern: repeat(9, (index) => `M${index * 84 + 18} 0h42v900h-42Z`), panel: ARCH },
  dots: {
    pattern: traceGrid(52, 45, (center) => traceEllipse(center, 7)),
    panel: traceScallop(CENTER, [288, 288], 22),
  },
  harlequin: {
    pattern: traceGrid(78, 120, ([x, y]) => `M${x} ${y - 60}l39 60l-39 60l-39-60Z`),
    panel: ARCH,
  },
  ripples: {
    pattern: repeat(5, (index) => {
      const radius = 322 + index * 56;
      return traceEllipse(CENTER, radius + 28) + traceStar(CENTER, radius, radius, 90);
    }),
    panel: DISC,
  },
  sparkles: {
    pattern: traceGrid(84, 64, (center) => traceSparkle(center, 19)),
    panel: traceStar(CENTER, 322, 282, 24),
  },
};

export type BackdropName = keyof typeof BACKDROPS;

export function drawBackdrop(name: BackdropName, fieldInk: InkName, panelInk: InkName): Shape[] {
  const { pattern, panel } = BACKDROPS[name];
  return [
    createFlat(CARD_PATH, fieldInk, 0.36, { texture: 'sky', depth: 1 }),
    createPatch(pattern, getTintInk(fieldInk), { opacity: PATTERN_OPACITY }),
    createLine(panel, fieldInk, 26),
    createFlat(panel, panelInk, 0, { depth: 0.9 }),
    ...(name === 'stripes' ? drawBunting(fieldInk) : []),
    ...(name === 'harlequin' ? drawStringLights(fieldInk) : []),
  ];
}
