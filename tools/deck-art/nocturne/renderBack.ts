import { drawPetalRing, drawSprig } from '../drawing/botanicals';
import {
  addHalfTurn,
  addMirrorImage,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  type Shape,
} from '../drawing/shape';
import { getPolarPoint, repeat } from '../geometry/math';
import { traceEllipse, traceSparkle, traceStar } from '../geometry/paths';
import { createRandom } from '../geometry/random';
import { CARD_CENTER, CENTER_X } from '../raster/canvas';
import { renderFoil } from './foil';
import { drawBorder, drawMoonPhases } from './frame';
import { drawHalo, drawStarField } from './halo';

function drawLotus(): Shape[] {
  return [
    ...drawPetalRing(CARD_CENTER, 196, 16, 'navy', 11.25),
    ...drawPetalRing(CARD_CENTER, 168, 16, 'orange', 0),
    ...drawPetalRing(CARD_CENTER, 124, 16, 'gold', 11.25),
    createFlat(traceEllipse(CARD_CENTER, 66), 'navy'),
    createLine(traceEllipse(CARD_CENTER, 57), 'gold', 1.2),
    createSolid(traceStar(CARD_CENTER, 52, 19, 8), 'gold'),
  ];
}

function drawCrest(): Shape[] {
  return [
    ...addMirrorImage(drawSprig('M340 236C280 236 200 220 148 160', 10, 44, ['orange', 'navy'])),
    createSolid('M313 172A64 64 0 1 0 437 172A63.5 63.5 0 0 1 313 172Z', 'gold'),
    createSolid(traceSparkle([CENTER_X, 172], 32), 'gold'),
  ];
}

export function renderNocturneBack(): Uint8ClampedArray {
  const rosette = repeat(24, (index) =>
    traceEllipse(getPolarPoint(CARD_CENTER, 139, index * 15), 139),
  );
  const orbit = repeat(12, (index) =>
    traceSparkle(getPolarPoint(CARD_CENTER, 238, index * 30 + 15), 15),
  );
  return renderFoil({
    subject: [...drawLotus(), createFlat(orbit, 'gold'), ...addHalfTurn(drawCrest())],
    ornaments: [
      createLine(rosette, 'foil', 1, { opacity: 0.5 }),
      ...drawHalo(CARD_CENTER, 124, 926),
      ...addHalfTurn([
        ...drawStarField(CARD_CENTER, CARD_CENTER[1], createRandom(0)),
        ...drawMoonPhases(90, 58, 17),
        createPatch(traceEllipse([CENTER_X, 90], 21), 'foil'),
      ]),
      ...drawBorder(),
    ],
    glowColor: '#232d74',
    glowCenterY: CARD_CENTER[1],
    seed: 0,
  });
}
