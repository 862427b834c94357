import { getDistance, getTurn } from '../quadrilateral';
import type { Point, Quadrilateral, RgbaImage } from '../types';
import type { Outline } from './findOutlines';
import { scoreBorderColor } from './scoreBorderColor';
import { scoreShape } from './scoreShape';

/** The least product of the edge, shape and border colour scores that counts as a card. */
const MIN_OUTLINE_SCORE = 0.2;
/** A printed frame is crisper than the card's edge, so an outer outline needs half its score. */
const MIN_OUTER_SCORE_RATIO = 0.5;
/** The perimeter of a card is at most this multiple of the perimeter of its printed frame. */
const MAX_OUTER_PERIMETER_RATIO = 1.3;
/** The distance, in pixels, within which two outlines share a side. */
const SIDE_TOLERANCE = 1.5;

interface Candidate extends Omit<Outline, 'edgeScore'> {
  score: number;
}

/** Returns the plausible outlines, in descending order of score times perimeter. */
function rankOutlines(image: RgbaImage, outlines: Outline[]): Candidate[] {
  return outlines
    .map(({ corners, perimeter, edgeScore }) => ({
      corners,
      perimeter,
      score: edgeScore * scoreShape(corners, image) * scoreBorderColor(image, corners),
    }))
    .filter(({ score }) => score >= MIN_OUTLINE_SCORE)
    .sort((first, second) => second.score * second.perimeter - first.score * first.perimeter);
}

function containsPoint([a, b, c, d]: Quadrilateral, point: Point): boolean {
  const isInside = (start: Point, end: Point) =>
    getTurn(start, end, point) / getDistance(start, end) > -SIDE_TOLERANCE;
  return isInside(a, b) && isInside(b, c) && isInside(c, d) && isInside(d, a);
}

function enclosesOutline(outer: Candidate, inner: Candidate): boolean {
  return (
    outer.perimeter > inner.perimeter + 4 * SIDE_TOLERANCE &&
    inner.corners.every((corner) => containsPoint(outer.corners, corner))
  );
}

/**
 * Returns the corners of the best outline, or null if none is plausible. The best outline may be a
 * printed frame, so it yields to a larger one that encloses it and still scores well.
 */
export function selectOutline(image: RgbaImage, outlines: Outline[]): Quadrilateral | null {
  const [best, ...others] = rankOutlines(image, outlines);
  if (!best) return null;

  let outermost = best;
  for (const candidate of others) {
    if (
      candidate.score >= MIN_OUTER_SCORE_RATIO * best.score &&
      candidate.perimeter <= MAX_OUTER_PERIMETER_RATIO * best.perimeter &&
      enclosesOutline(candidate, outermost)
    ) {
      outermost = candidate;
    }
  }
  return outermost.corners;
}
