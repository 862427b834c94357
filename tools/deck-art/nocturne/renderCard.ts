import type { Card } from '../cards';
import type { Shape } from '../drawing/shape';
import { extendGround, loadSubject, placeSubject } from '../drawing/subject';
import { getCyclicItem } from '../geometry/math';
import { createRandom } from '../geometry/random';
import { CENTER_X } from '../raster/canvas';
import { type Composition, COMPOSITIONS, MOTIFS } from './compositions';
import { renderFoil } from './foil';
import { drawBorder, drawLabels } from './frame';
import { cropToHalo, drawFigure, drawHalo, drawStarField, HALO_CENTER } from './halo';
import { addMotif } from './motifs';

/** Distance from the centre of the 600-unit subject box to its baseline. */
const BASELINE_OFFSET = 280;
const GLOW_COLORS = ['#2c2a68', '#18326e', '#42225c', '#12425c', '#1b2a5e'];

function drawSubject(cardNumber: number): Shape[] {
  const { shapes, isVariant } = loadSubject('nocturne', cardNumber);
  const composition: Composition = isVariant ? {} : (COMPOSITIONS[cardNumber] ?? {});
  const { scale = 1, offsetY = 0, isCropped, tones } = composition;
  const toned = extendGround(shapes).map((shape) => ({
    ...shape,
    nocturneTone: shape.nocturneTone ?? tones?.[shape.color],
  }));
  const baseline = HALO_CENTER[1] + BASELINE_OFFSET * scale + offsetY;
  const placed = placeSubject(toned, [CENTER_X, baseline], scale);
  return isCropped ? cropToHalo(placed) : placed;
}

export function renderNocturneCard(card: Card): Uint8ClampedArray {
  return renderFoil({
    subject: addMotif(drawSubject(card.number), MOTIFS[card.number]),
    ornaments: [
      ...drawStarField(HALO_CENTER, 850, createRandom(card.number)),
      drawFigure(HALO_CENTER, card.number),
      ...drawHalo(HALO_CENTER, 134, 850),
      ...drawBorder(),
      ...drawLabels(card),
    ],
    glowColor: getCyclicItem(GLOW_COLORS, card.number),
    glowCenterY: HALO_CENTER[1],
    seed: card.number,
  });
}
