import { type Card, getCardEntry } from '../cards';
import type { Shape } from '../drawing/shape';
import { extendGround, loadSubject, placeSubject } from '../drawing/subject';
import { CENTER_X } from '../raster/canvas';
import { drawBackdrop } from './backdrops';
import { type Adjustment, ADJUSTMENTS, SETTINGS } from './compositions';
import { drawBorder, drawLabels } from './frame';
import { drawGround } from './grounds';
import { renderRisograph } from './risograph';

function drawSubject(cardNumber: number): Shape[] {
  const { shapes, isVariant } = loadSubject('carnival', cardNumber);
  const adjustment: Adjustment = isVariant ? {} : (ADJUSTMENTS[cardNumber] ?? {});
  const { scale = 1.12, baseline = 816, inks } = adjustment;
  const inked = extendGround(shapes).map((shape) => ({
    ...shape,
    carnivalInk: shape.carnivalInk ?? inks?.[shape.color],
  }));
  return placeSubject(inked, [CENTER_X, baseline], scale);
}

export function renderCarnivalCard(card: Card): Uint8ClampedArray {
  const { backdrop, ground } = getCardEntry(SETTINGS, card);
  const [, groundInk] = ground;
  const { behind, inFront } = drawGround(...ground, card.number);
  return renderRisograph([
    ...drawBackdrop(...backdrop),
    ...behind,
    ...drawSubject(card.number),
    ...inFront,
    drawBorder(),
    ...drawLabels(card, groundInk),
  ]);
}
