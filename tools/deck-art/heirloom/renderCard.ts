import { type Card, getCardEntry } from '../cards';
import {
  createLine,
  createPatch,
  isOutlinedFill,
  type Shape,
  transformShapes,
} from '../drawing/shape';
import { loadSubject, placeSubject } from '../drawing/subject';
import { repeat } from '../geometry/math';
import { CENTER_X } from '../raster/canvas';
import { renderEngraving } from './engraving';
import { drawFrame } from './frame';
import { serializeCourtFigure } from './inset';
import { COUNTRY_SCENES } from './scenes/countryScenes';
import { GARDEN_SCENES } from './scenes/gardenScenes';
import { INTERIOR_SCENES } from './scenes/interiorScenes';
import { SKY_AND_WATER_SCENES } from './scenes/skyAndWaterScenes';
import { WILDERNESS_SCENES } from './scenes/wildernessScenes';

const SCENES = {
  ...COUNTRY_SCENES,
  ...GARDEN_SCENES,
  ...INTERIOR_SCENES,
  ...SKY_AND_WATER_SCENES,
  ...WILDERNESS_SCENES,
};

/** Projects the silhouette of `subject` onto the ground, away from the light, and hatches it. */
function drawCastShadow(subject: Shape[], baseline: number): Shape[] {
  const silhouette = subject.filter((shape) => isOutlinedFill(shape) && !shape.clipPaths);
  const projection = `translate(0 ${baseline + 3}) matrix(1 0 -0.16 0.1 0 0) translate(0 ${-baseline})`;
  const paths = transformShapes(silhouette, projection).flatMap((shape) => shape.paths);
  const hatching = repeat(24, (index) => `M0 ${baseline + 10 - index * 3.6}H750`);
  return [
    createPatch(paths, '#5a4a48', { opacity: 0.2 }),
    createLine(hatching, 'ink', 1, { clipPaths: paths, opacity: 0.5 }),
  ];
}

export function renderHeirloomCard(card: Card): Uint8ClampedArray {
  const scene = getCardEntry(SCENES, card)();
  const { behind, inFront = [], castsShadow = true } = scene;
  const { offsetX = 0, baseline = 878, scale = 1.03, rotation } = scene;
  const { shapes } = loadSubject('heirloom', card.number);
  const subject = placeSubject(
    shapes.filter(({ ground }) => !ground),
    [CENTER_X + offsetX, baseline],
    scale,
    rotation,
  );
  return renderEngraving(
    [
      ...behind.flat(),
      ...(castsShadow ? drawCastShadow(subject, baseline) : []),
      ...subject,
      ...inFront.flat(),
      ...drawFrame(card),
    ],
    serializeCourtFigure(card),
  );
}
