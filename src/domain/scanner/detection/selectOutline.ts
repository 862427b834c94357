import type { Quadrilateral, RgbaImage } from '../types';
import type { Outline } from './findOutlines';
import { scoreShape } from './scoreShape';

const MIN_CONFIDENCE = 0.3;

export function selectOutline(image: RgbaImage, outlines: Outline[]): Quadrilateral | null {
  let best: Quadrilateral | null = null;
  let bestScore = 0;
  for (const { corners, sides } of outlines) {
    const perimeter = sides.reduce((sum, side) => sum + side.length, 0);
    const coverage = sides.reduce(
      (product, side) => product * Math.min(1, side.support / side.length / 0.9),
      1,
    );
    const confidence = Math.sqrt(coverage) * scoreShape(corners, image);
    if (confidence >= MIN_CONFIDENCE && confidence * perimeter > bestScore) {
      best = corners;
      bestScore = confidence * perimeter;
    }
  }
  return best;
}
