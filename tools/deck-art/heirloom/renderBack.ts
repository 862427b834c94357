import { drawDaisy, drawPetalRing, drawRose, drawSprig, drawTulip } from '../drawing/botanicals';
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
import {
  traceEllipse,
  tracePolygon,
  traceRectangle,
  traceScallop,
  traceSparkle,
  traceTube,
} from '../geometry/paths';
import { CARD_CENTER, CARD_PATH, CENTER_X } from '../raster/canvas';
import { renderEngraving } from './engraving';
import { drawBorder } from './frame';

const FIELD_COLOR = '#34507f';

function drawField(): Shape[] {
  const lattice = repeat(41, (index) => [
    `M${index * 50 - 1050} 0l1050 1050`,
    `M${index * 50} 0l-1050 1050`,
  ]);
  const studs = repeat(16 * 21, (index) =>
    traceSparkle([(index % 16) * 50, Math.floor(index / 16) * 50 + 25], 6),
  );
  const beads = [
    ...repeat(17, (index) => traceEllipse([55 + index * 20, 55], 4)),
    ...repeat(23, (index) => traceEllipse([55, 75 + index * 20], 4)),
  ];
  return [
    createFlat(CARD_PATH, '#a83c30'),
    ...addHalfTurn(addMirrorImage([createPatch(beads, 'cream')])),
    createFlat(traceRectangle([70, 70], 610, 910), FIELD_COLOR),
    createLine(lattice, '#5873a2', 1.1, { clipPaths: [traceRectangle([70, 70], 610, 910)] }),
    createPatch(studs, '#7189b2', { clipPaths: [traceRectangle([70, 70], 610, 910)] }),
    createLine(traceRectangle([72, 72], 606, 906), 'gold', 3.5),
  ];
}

function drawScroll(spine: string, width: number): Shape {
  return createSolid(traceTube(spine, width, width * 0.36), 'gold');
}

function drawQuadrant(): Shape[] {
  return [
    ...drawSprig('M372 330C300 322 196 290 160 190', 11, 50),
    ...drawSprig('M150 146C190 104 230 100 268 108', 6, 36),
    ...drawSprig('M140 150C100 200 100 240 112 286', 6, 36),
    drawScroll(
      'M372 262C330 262 250 250 250 192C250 148 312 146 312 184C312 208 282 208 282 190',
      15,
    ),
    drawScroll(
      'M196 520C130 500 100 450 108 404C118 350 192 348 196 392C198 422 156 428 154 398',
      16,
    ),
    ...drawDaisy([236, 300], 27, 'white'),
    ...drawDaisy([304, 322], 19, 'lightBlue', 6),
    ...drawRose([142, 146], 48, 'rose'),
  ];
}

function drawCompass(): Shape[] {
  return [-45, 45, 135, 225, -90, 0, 90, 180].flatMap((angle, index) => {
    const tip = getPolarPoint(CARD_CENTER, index < 4 ? 104 : 136, angle);
    return [-1, 1].map((side) =>
      createFlat(
        tracePolygon([CARD_CENTER, tip, getPolarPoint(CARD_CENTER, 40, angle + side * 32)]),
        side < 0 ? 'gold' : 'orange',
        side < 0 ? 0 : 0.25,
        { hatchAngle: angle },
      ),
    );
  });
}

function drawMedallion(): Shape[] {
  const pearls = repeat(40, (index) => traceEllipse(getPolarPoint(CARD_CENTER, 153, index * 9), 6));
  return [
    createSolid(traceScallop(CARD_CENTER, [182, 182], 28), 'gold'),
    createFlat(traceEllipse(CARD_CENTER, 166), '#b8452f', 0.1),
    createSolid(pearls, 'white', { halfShading: true }),
    createFlat(traceEllipse(CARD_CENTER, 140), 'cream', 0.06),
    ...drawPetalRing(CARD_CENTER, 122, 8, 'green', 22.5),
    ...drawCompass(),
    ...drawRose(CARD_CENTER, 46, 'red'),
  ];
}

export function renderHeirloomBack(): Uint8ClampedArray {
  return renderEngraving([
    ...drawField(),
    ...addHalfTurn([
      ...addMirrorImage(drawQuadrant()),
      createSolid(traceTube(`M${CENTER_X} 350V200`, 9, 7), 'green'),
      ...placeShapes(drawTulip('red'), [CENTER_X, 222], 1.06),
      ...drawDaisy([CENTER_X, 264], 24, 'gold', 8),
    ]),
    ...addHalfTurn(drawRose([150, 525], 38, 'rose')),
    ...drawMedallion(),
    ...drawBorder(),
  ]);
}
