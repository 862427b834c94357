import type { Card } from '../cards';
import { drawSprig } from '../drawing/botanicals';
import {
  addMirrorImage,
  applyStyle,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  type Shape,
} from '../drawing/shape';
import { ABRIL_FATFACE, IM_FELL, traceText } from '../drawing/text';
import type { Point } from '../geometry/math';
import { traceEllipse, traceRectangle, traceScallop } from '../geometry/paths';
import { CARD_HEIGHT, CARD_PATH, CARD_WIDTH, CENTER_X } from '../raster/canvas';
import { drawInset } from './inset';

const PICTURE_MARGIN = 40;
const PICTURE_BOTTOM = 936;
const MEDALLION_CENTER: Point = [106, 106];
/** Distinct from every scenery depth, so that the frame casts no shadow on the picture. */
const FRAME_DEPTH = 0.01;

function traceRule(inset: number): string {
  return traceRectangle([inset, inset], CARD_WIDTH - 2 * inset, CARD_HEIGHT - 2 * inset, 3);
}

export function drawBorder(pictureBottom = CARD_HEIGHT - PICTURE_MARGIN): Shape[] {
  const picture = traceRectangle(
    [PICTURE_MARGIN, PICTURE_MARGIN],
    CARD_WIDTH - 2 * PICTURE_MARGIN,
    pictureBottom - PICTURE_MARGIN,
  );
  return [
    createFlat(CARD_PATH + picture, '#ffffff', 0, { depth: FRAME_DEPTH }),
    createLine(picture, 'ink', 2),
    createLine(traceRule(24), 'ink', 3),
    createLine(traceRule(32), '#b8452f', 1.6),
  ];
}

function drawMedallion(cardNumber: number): Shape[] {
  const [x, y] = MEDALLION_CENTER;
  const numeral = traceText(String(cardNumber), [x, y + 18], { font: ABRIL_FATFACE, size: 52 });
  return [
    createSolid(traceScallop(MEDALLION_CENTER, [50, 50], 20), 'gold', { halfShading: true }),
    createFlat(traceEllipse(MEDALLION_CENTER, 41), '#ffffff'),
    createPatch(numeral.path, 'ink'),
  ];
}

function drawTitle(name: string): Shape[] {
  const style = { font: IM_FELL, size: 64, letterSpacing: 0.04 };
  const { path, width } = traceText(name, [CENTER_X, 996], style);
  const sprigStart = CENTER_X - width / 2 - 26;
  const sprigLength = Math.min(130, sprigStart - 84);
  const spine = `M${sprigStart} 979q${-sprigLength / 2} -9 ${-sprigLength} -2`;
  return [
    createPatch(path, 'ink'),
    ...addMirrorImage([
      ...drawSprig(spine, Math.round(sprigLength / 17), 26),
      createSolid(traceEllipse([sprigStart, 979], 5), 'red'),
    ]),
  ];
}

export function drawFrame(card: Card): Shape[] {
  return [
    ...drawBorder(PICTURE_BOTTOM),
    ...applyStyle([...drawMedallion(card.number), ...drawTitle(card.name)], { depth: 0.02 }),
    ...applyStyle(drawInset(card), { depth: FRAME_DEPTH }),
  ];
}
