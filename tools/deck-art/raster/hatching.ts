import type { Shape } from '../drawing/shape';
import { toRadians } from '../geometry/math';

const DEFAULT_HATCH_ANGLE = -50;

export interface HatchDirection {
  cosine: number;
  sine: number;
}

/**
 * Orients the hatch angle so that the coordinate across the lines increases towards the light.
 * Adding a hatch offset to that coordinate then crowds the lines on the shaded side.
 */
export function getHatchDirection({ hatchAngle = DEFAULT_HATCH_ANGLE }: Shape): HatchDirection {
  const cosine = Math.cos(toRadians(hatchAngle));
  const sine = Math.sin(toRadians(hatchAngle));
  return sine > cosine ? { cosine, sine } : { cosine: -cosine, sine: -sine };
}

/**
 * Returns the antialiased ink of a pixel at `position` across parallel lines that are `period`
 * pixels apart and fill the fraction `coverage` of the area.
 */
export function sampleHatching(position: number, period: number, coverage: number): number {
  if (coverage <= 0) return 0;
  const distance = Math.abs(position - period * Math.round(position / period));
  const halfWidth = (coverage * period) / 2;
  return Math.max(0, Math.min(distance + 0.5, halfWidth) - Math.max(distance - 0.5, -halfWidth));
}
