import { drawDaisy, drawLeaf, drawPetalRing, drawSprig, drawTulip } from '../drawing/botanicals';
import {
  addHalfTurn,
  addMirrorImage,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  placeShapes,
  type Shape,
} from '../drawing/shape';
import { getPolarPoint, repeat } from '../geometry/math';
import { traceEllipse, traceScallop, traceSparkle } from '../geometry/paths';
import { CARD_CENTER, CARD_PATH, CENTER_X } from '../raster/canvas';
import { drawBorder } from './frame';
import { renderRisograph } from './risograph';

const FOLIAGE_INKS = ['teal', 'mint'];

/** A folk bird that faces right, with its feet at the origin. */
function drawBird(): Shape[] {
  const body = 'M-62-52C-20-52-6-66 2-90C12-120 56-116 56-84C70-40 36-14 0-16C-30-18-50-34-62-52Z';
  return [
    createLine('M-2-18V0M14-18V0', 'mustard', 3.5),
    ...drawLeaf([-44, -44], 78, -128, 'pink'),
    ...drawLeaf([-44, -44], 78, -184, 'mustard'),
    ...drawLeaf([-44, -44], 92, -156, 'coral'),
    createFlat('M52-98L76-88L54-80Z', 'mustard'),
    createSolid(body, 'sky'),
    createPatch(traceEllipse([52, -36], 36, 42), 'paper', { clipPaths: [body] }),
    ...drawLeaf([24, -56], 76, 172, 'blue'),
    createPatch(traceEllipse([36, -92], 4.5), 'navy'),
  ];
}

function drawQuadrant(): Shape[] {
  const scallops = [
    ...repeat(8, (index) => traceEllipse([CENTER_X - index * 50, 24], 25)),
    ...repeat(11, (index) => traceEllipse([24, 525 - index * 50], 25)),
  ];
  return [
    createPatch(scallops, 'coral'),
    ...drawSprig('M375 330C320 290 220 290 150 320', 7, 52, FOLIAGE_INKS),
    ...drawSprig('M200 500C130 490 100 450 104 410', 5, 48, FOLIAGE_INKS),
    ...drawSprig('M130 120C180 90 220 90 256 100', 5, 40, FOLIAGE_INKS),
    ...placeShapes(drawBird(), [262, 296], 1.1),
    ...drawDaisy([120, 122], 50, 'pink', 10),
    ...drawDaisy([196, 392], 24, 'mustard', 8),
    createPatch([traceSparkle([92, 250], 17), traceSparkle([296, 146], 12)], 'mustard'),
  ];
}

export function renderCarnivalBack(): Uint8ClampedArray {
  const dots = repeat(24, (index) =>
    traceEllipse(getPolarPoint(CARD_CENTER, 163, index * 15 + 7.5), 5),
  );
  return renderRisograph([
    createFlat(CARD_PATH, 'navy', 0, { depth: 1 }),
    ...addHalfTurn([
      createLine(`M${CENTER_X} 400V170`, 'teal', 9),
      ...addMirrorImage(drawQuadrant()),
      ...placeShapes(drawTulip('coral'), [CENTER_X, 180], 1.08),
      ...drawDaisy([112, 525], 32, 'pink', 8),
    ]),
    createFlat(traceScallop(CARD_CENTER, [172, 172], 24), 'mustard'),
    createPatch(dots, 'navy'),
    createFlat(traceEllipse(CARD_CENTER, 148), 'plum'),
    ...drawPetalRing(CARD_CENTER, 142, 16, 'coral', 11.25),
    ...drawDaisy(CARD_CENTER, 98, 'paper', 12),
    drawBorder(),
  ]);
}
