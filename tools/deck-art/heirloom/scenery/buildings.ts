import {
  createFlat,
  createLine,
  createPatch,
  createSolid,
  placeShapes,
  type Shape,
} from '../../drawing/shape';
import { repeat } from '../../geometry/math';
import { traceArch, traceEllipse, traceRectangle } from '../../geometry/paths';
import { applyHaze } from './depth';
import { drawBush, drawPoplar } from './trees';

function drawCottage(roofColor: string, windowColor: string): Shape[] {
  return [
    createFlat(traceRectangle([14, -62], 8, 20), 'stone'),
    createFlat('M-36 0V-28L-20-50L-4-28V0Z', 'white'),
    createFlat(traceRectangle([-4, -28], 44, 28), 'cream', 0.2, { hatchAngle: 90 }),
    createFlat('M-20-51H28L44-26H-4Z', roofColor, 0.2, { hatchAngle: 58 }),
    createPatch(
      [-24, 5, 23].map((x) => traceRectangle([x, -20], 8, 11)),
      windowColor,
    ),
  ];
}

export function drawChurch(windowColor = 'navy'): Shape[] {
  return [
    createFlat(traceRectangle([12, -44], 70, 44), 'cream', 0.12),
    createFlat('M12-70H70L86-42H12Z', 'slate', 0.25, { hatchAngle: 60 }),
    createFlat(traceRectangle([-16, -96], 32, 96), 'white', 0.04),
    createFlat('M-20-96L0-166L20-96Z', 'slate', 0.3, { hatchAngle: 80 }),
    createPatch(
      [
        traceArch([0, -86], 5, -66),
        traceArch([0, -26], 7, 0),
        ...[30, 48, 66].map((x) => traceArch([x, -34], 4, -12)),
      ],
      windowColor,
    ),
  ];
}

export function drawVillage(windowColor = 'navy'): Shape[] {
  return [
    ...placeShapes(drawPoplar(), [-52, -8], 0.42),
    ...placeShapes(drawChurch(windowColor), [0, -8]),
    ...placeShapes(drawCottage('red', windowColor), [-88, 0], 0.9),
    ...placeShapes(drawCottage('brown', windowColor), [98, 2], 0.85),
    ...placeShapes(drawCottage('red', windowColor), [-22, 10], 0.8),
    ...placeShapes(drawBush(), [44, 14], 0.42),
  ];
}

export function drawWindmill(): Shape[] {
  const sail = [
    createFlat(traceRectangle([16, 0], 70, 19), 'white'),
    createLine(['M0 0H88M16 9H86', ...repeat(6, (index) => `M${26 + index * 10} 0v19`)], 'ink', 1),
  ];
  return [
    createSolid('M-32 0L-19-108H19L32 0Z', 'stone', { hatchAngle: 85 }),
    createSolid('M-23-106Q-20-134 0-138Q20-134 23-106Z', 'red'),
    createPatch([traceArch([0, -28], 8, 0), traceArch([0, -70], 4, -56)], 'darkBrown'),
    ...repeat(4, (index) => placeShapes(sail, [0, -114], 1, 32 + index * 90)),
  ];
}

export function drawCastle(): Shape[] {
  const drawTurret = (x: number, height: number, radius: number) => [
    createSolid(traceRectangle([x - radius, -height], 2 * radius, height), 'stone', {
      hatchAngle: 90,
    }),
    createSolid(
      `M${x - radius - 4} ${-height}L${x} ${-height - radius * 3}L${x + radius + 4} ${-height}Z`,
      'slate',
    ),
    createPatch(traceArch([x, 12 - height], 3.5, 28 - height), 'navy'),
  ];
  return [
    ...drawTurret(10, 116, 19),
    createFlat(`M-60 0V-62${'h8v7h7v-7'.repeat(8)}V0Z`, 'stone', 0.12, { hatchAngle: 0 }),
    createPatch(traceArch([0, -34], 12, 0), 'darkBrown'),
    ...drawTurret(-62, 84, 14),
    ...drawTurret(62, 74, 14),
    ...[-60, 56].flatMap((x) => placeShapes(drawBush(), [x, 16], 0.55)),
  ];
}

export function drawLighthouse(): Shape[] {
  const tower = 'M-19-58L-12-168H12L19-58Z';
  return [
    createSolid('M-120 6L-96-26L-64-34L-44-62H60L130-76V6Z', '#bfb59f', {
      texture: 'fur',
      hatchAngle: 70,
    }),
    createSolid(tower, 'white', { hatchAngle: 90 }),
    createPatch(['M-20-100h40v20h-40Z', 'M-20-144h40v20h-40Z'], 'red', { clipPaths: [tower] }),
    createFlat(traceRectangle([-9, -188], 18, 20), 'gold'),
    createFlat(['M-14-187L0-203L14-187Z', traceRectangle([-17, -171], 34, 5)], 'red'),
    ...placeShapes(drawCottage('red', 'navy'), [58, -60], 0.7),
  ];
}

export function drawRotunda(): Shape[] {
  return [
    createFlat(traceRectangle([-44, -96], 88, 86), '#a9b9b0', 0.3, { hatchAngle: 90 }),
    createSolid(
      repeat(5, (index) => traceRectangle([index * 22 - 49, -96], 10, 86)),
      'white',
    ),
    createSolid(['M-48-106A48 44 0 0 1 48-106Z', traceEllipse([0, -154], 5)], '#8fbcae'),
    createFlat(traceRectangle([-55, -108], 110, 13), 'white', 0.1),
    createFlat('M-66 2V-5H-57V-12H57V-5H66V2Z', 'white', 0.1),
  ];
}

export function drawBridge(): Shape[] {
  const arches = [-84, 0, 84].map((x) => traceArch([x, x ? -34 : -42], x ? 28 : 34, 0));
  return [
    createFlat('M-150 0V-38Q0-82 150-38V0Z', 'stone', 0.1, { hatchAngle: 0 }),
    createFlat(arches, '#7f9ea6', 0.35, { hatchAngle: 0 }),
    createLine('M-150-31Q0-74 150-31', 'ink', 1),
  ];
}

export function drawFence(baseY: number, color = 'tan'): Shape[] {
  const rails = [-54, -28].map((offset) => `M0 ${baseY + offset}l750 -4v9l-750 4Z`);
  const posts = repeat(9, (index) => `M${index * 88 + 14} ${baseY}v-68l7-6l7 6v68Z`);
  return applyHaze(
    [createSolid(rails, color, { hatchAngle: 0 }), createSolid(posts, color, { hatchAngle: 90 })],
    0.58,
  );
}

export function drawPicketFence(baseY: number): Shape[] {
  const pickets = repeat(36, (index) => `M${index * 20 + 24} ${baseY}v-56l6-10l6 10v56Z`);
  const rails = [-46, -20].map((offset) => traceRectangle([0, baseY + offset], 750, 7));
  return applyHaze([createFlat(rails, 'stone', 0.2), createFlat(pickets, 'white')], 0.56);
}

export function drawBalustrade(baseY: number): Shape[] {
  const balusters = repeat(
    25,
    (index) =>
      `M${index * 29 + 21} ${baseY - 10}c2-8-9-14-2-32c5-12 4-18 1-26h14c-3 8-4 14 1 26c7 18-4 24-2 32Z`,
  );
  const rails = [
    traceRectangle([0, baseY - 80], 750, 13),
    traceRectangle([0, baseY - 12], 750, 14),
  ];
  return applyHaze(
    [
      createSolid(balusters, '#f6eedb', { hatchAngle: 90 }),
      createFlat(rails, '#f6eedb', 0.08, { hatchAngle: 0 }),
    ],
    0.52,
  );
}

export function drawUrn(flowerColor: string): Shape[] {
  return [
    createFlat(traceRectangle([-32, -96], 64, 96), '#efe5cd', 0.06, { hatchAngle: 90 }),
    createLine(traceRectangle([-21, -82], 42, 62), 'ink', 1),
    createFlat(
      [traceRectangle([-39, -106], 78, 12), traceRectangle([-39, -10], 78, 14)],
      '#f6eedb',
      0.1,
    ),
    ...placeShapes(drawBush('summer', flowerColor), [0, -170], 0.8),
    createSolid(
      'M-20-106Q-4-114-6-126C-36-132-26-162-40-178H40C26-162 36-132 6-126Q4-114 20-106Z',
      '#efe5cd',
      { hatchAngle: 80 },
    ),
  ];
}
