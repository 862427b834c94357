import { drawDaisy, drawLeaf, drawSprig, drawTulip } from '../drawing/botanicals';
import {
  addMirrorImage,
  createFlat,
  createLine,
  createPatch,
  placeShapes,
  type Shape,
} from '../drawing/shape';
import { getCyclicItem, repeat } from '../geometry/math';
import { samplePath, traceEllipse } from '../geometry/paths';
import type { InkName } from './inks';

const FESTIVE_INKS: InkName[] = ['coral', 'paper', 'mustard', 'teal', 'pink', 'blue'];
const GARLAND = 'M130 24Q375 130 620 24';

function getContrastingInks(backgroundInk: InkName): InkName[] {
  return FESTIVE_INKS.filter((ink) => ink !== backgroundInk);
}

export function drawBunting(fieldInk: InkName): Shape[] {
  const inks = getContrastingInks(fieldInk);
  const flags = samplePath(GARLAND, 13)
    .slice(1, -1)
    .flatMap(({ point, angle }, index) =>
      placeShapes([createFlat('M-18 0H18L0 40Z', getCyclicItem(inks, index))], point, 1, angle),
    );
  return [...flags, createLine(GARLAND, 'paper', 3)];
}

export function drawStringLights(fieldInk: InkName): Shape[] {
  const ink = fieldInk === 'mustard' ? 'coral' : 'mustard';
  const bulbs = samplePath(GARLAND, 13)
    .slice(1, -1)
    .map(({ point: [x, y] }, index) =>
      createPatch(traceEllipse([x, y + 11], 10), index % 2 ? ink : 'paper'),
    );
  return [createLine(GARLAND, 'paper', 2.5), ...bulbs];
}

/** Plants for both lower corners. `variant` selects a daisy, a tulip, berries or a leaf fan. */
export function drawCornerPlants(groundInk: InkName, variant: number): Shape[] {
  const leafInk = groundInk === 'mint' ? 'teal' : 'mint';
  const flowerInk = groundInk === 'coral' ? 'paper' : 'coral';
  const stem = createLine('M50 1030Q50 950 72 900', leafInk, 5);
  const leaves = [-104, -42].flatMap((angle) => drawLeaf([50, 1026], 84, angle, leafInk));
  const berries = repeat(3, (index) => traceEllipse([66 + index * 12, 922 + (index % 2) * 18], 10));
  const plants = [
    [stem, ...leaves, ...drawDaisy([74, 892], 34, 'paper', 9)],
    [stem, ...leaves, ...placeShapes(drawTulip(flowerInk), [70, 908], 0.58, 18)],
    [...drawSprig('M44 1034Q44 980 72 942', 5, 46, [leafInk]), createFlat(berries, 'mustard')],
    [-86, -56, -26].flatMap((angle, index) =>
      drawLeaf([26, 1032], 138 - index * 16, angle, index % 2 ? 'mustard' : leafInk),
    ),
  ];
  return addMirrorImage(getCyclicItem(plants, variant));
}
