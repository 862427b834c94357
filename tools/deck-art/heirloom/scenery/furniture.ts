import { drawDaisy, drawSprig } from '../../drawing/botanicals';
import {
  applyStyle,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  placeShapes,
  type Shape,
} from '../../drawing/shape';
import { repeat } from '../../geometry/math';
import {
  traceEllipse,
  traceLeaf,
  tracePolygon,
  traceRectangle,
  traceScallop,
} from '../../geometry/paths';
import { createRandom } from '../../geometry/random';
import { CENTER_X } from '../../raster/canvas';
import { drawGlow } from './sky';

const SURFACE_TOP = 776;
const SURFACE_STYLE = { depth: 0.55 };

export function drawTable(color = '#deb27c'): Shape[] {
  const style = { texture: 'grain', hatchAngle: 0 } as const;
  return applyStyle(
    [
      createFlat(traceRectangle([0, SURFACE_TOP], 750, 180), color, 0.13, style),
      createLine(['M0 808H750', 'M0 854H750'], 'ink', 0.9),
      createFlat(traceRectangle([0, 916], 750, 40), 'brown', 0.3, style),
    ],
    SURFACE_STYLE,
  );
}

export function drawLaceCloth(color: string): Shape[] {
  const eyelets = repeat(44, (index) => {
    const angle = (index / 44) * 2 * Math.PI;
    return traceEllipse([CENTER_X + 272 * Math.cos(angle), 854 + 47 * Math.sin(angle)], 6, 2.6);
  });
  return applyStyle(
    [
      createFlat(traceRectangle([0, SURFACE_TOP], 750, 180), color, 0.16, { hatchAngle: 0 }),
      createFlat(traceScallop([CENTER_X, 854], [296, 58], 44), 'white'),
      createPatch(eyelets, color),
      createLine(traceEllipse([CENTER_X, 854], 244, 38), 'ink', 0.8),
    ],
    SURFACE_STYLE,
  );
}

export function drawTiledFloor(darkColor: string): Shape[] {
  const getRowY = (row: number) => SURFACE_TOP + row * 20 + row ** 2 * 3.4;
  const getColumnX = (column: number, row: number) =>
    CENTER_X + (column - 7) * (54 + (getRowY(row) - SURFACE_TOP) * 0.3);
  const tiles = repeat(14 * 5, (index) => {
    const [column, row] = [index % 14, Math.floor(index / 14)];
    const tile = tracePolygon([
      [getColumnX(column, row), getRowY(row)],
      [getColumnX(column + 1, row), getRowY(row)],
      [getColumnX(column + 1, row + 1), getRowY(row + 1)],
      [getColumnX(column, row + 1), getRowY(row + 1)],
    ]);
    const isDark = (column + row) % 2 === 0;
    return createFlat(tile, isDark ? darkColor : '#f6eedb', isDark ? 0.16 : 0, { hatchAngle: 0 });
  });
  return applyStyle(tiles, { depth: 0.7 });
}

export function drawStraw(): Shape[] {
  const random = createRandom(23);
  const stalks = repeat(70, () =>
    createFlat(
      traceLeaf([random(10, 700), random(790, 930)], random(30, 64), 4, random(-22, 22)),
      'gold',
    ),
  );
  return applyStyle(stalks, SURFACE_STYLE);
}

export function drawVase(): Shape[] {
  const body =
    'M-44-160Q-26-140-34-122C-96-100-84-40-34-16L-48 0Q0 10 48 0L34-16C84-40 96-100 34-122Q26-140 44-160Z';
  const garland = drawSprig('M0-66Q-30-60-54-76', 4, 20, ['blue']);
  return [
    createPatch(traceEllipse([26, -2], 78, 13), 'ink', { opacity: 0.22 }),
    createSolid(body, 'white', { hatchAngle: 80 }),
    createLine(['M-70-112Q0-94 70-112', 'M-60-34Q0-16 60-34'], 'navy', 7, { clipPaths: [body] }),
    ...garland,
    ...placeShapes(garland, [0, 0], -1),
    ...drawDaisy([0, -66], 20, 'blue', 8),
    createSolid(traceRectangle([-50, -166], 100, 11, 5), 'gold'),
  ];
}

export function drawCandle(): Shape[] {
  return [
    drawGlow([0, -226], 96, '#fff6c8'),
    createSolid(traceRectangle([-9, -204], 18, 110, 3), 'white', { hatchAngle: 90 }),
    createSolid('M0-206C-16-216-6-234 0-252C6-234 16-216 0-206Z', 'gold', { halfShading: true }),
    createSolid(['M-32 0Q-6-10-5-36V-88H5V-36Q6-10 32 0Z', traceEllipse([0, -54], 12, 9)], 'gold'),
    createSolid(traceEllipse([0, -94], 22, 7), 'gold'),
  ];
}

export function drawLantern(): Shape[] {
  return [
    drawGlow([0, 96], 150, '#fff6c8'),
    createLine(['M0 0V34', traceEllipse([0, 42], 9)], 'black', 3),
    createFlat('M-24 72H24L30 140H-30Z', '#ffefb0'),
    createSolid('M0 128C-14 118-5 104 0 88C5 104 14 118 0 128Z', 'orange', { halfShading: true }),
    createLine('M-24 72L-30 140M24 72L30 140', 'black', 3),
    createSolid(['M-31 74L0 48L31 74Z', traceRectangle([-35, 137], 70, 11, 3)], 'black'),
  ];
}

export function drawHorseshoe(): Shape[] {
  return [
    createSolid(
      'M-26-30C-46 10-26 38 0 38C26 38 46 10 26-30L13-26C28 4 18 24 0 24C-18 24-28 4-13-26Z',
      'slate',
    ),
    createPatch(
      [-1, 1].flatMap((side) => [
        traceEllipse([side * 26, -6], 2),
        traceEllipse([side * 21, 19], 2),
      ]),
      'ink',
    ),
  ];
}

export function drawSack(): Shape[] {
  return [
    createSolid('M-18-150L-40-190Q-16-180 0-196Q18-180 42-188L18-150Z', 'tan', { hatchAngle: 90 }),
    createSolid('M-18-152C-70-120-84-40-70 0Q0 14 70 0C84-40 70-120 18-152Z', 'tan', {
      texture: 'leaf',
    }),
    createLine('M-10-146Q-30-116-34-86M8-146Q22-120 24-98', 'ink', 1.1),
    createSolid(traceRectangle([-24, -157], 48, 10, 5), 'brown'),
  ];
}

export function drawCobweb(): Shape {
  const spokes = [0, 22, 45, 68, 90].map((angle) => (angle * Math.PI) / 180);
  const getPosition = (radius: number, angle: number) =>
    `${710 - radius * Math.cos(angle)} ${40 + radius * Math.sin(angle)}`;
  const threads = [34, 66, 98, 130, 162].map(
    (radius) =>
      `M${getPosition(radius, 0)}` +
      spokes
        .slice(1)
        .map((angle) => `Q${getPosition(radius * 0.84, angle - 0.2)} ${getPosition(radius, angle)}`)
        .join(''),
  );
  return createLine(
    [...spokes.map((angle) => `M710 40L${getPosition(186, angle)}`), ...threads],
    'white',
    1.1,
    { opacity: 0.7 },
  );
}
