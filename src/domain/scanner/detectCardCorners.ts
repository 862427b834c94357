import { computeGradients } from './detection/computeGradients';
import { findEdges } from './detection/findEdges';
import { findLines } from './detection/findLines';
import { findOutlines } from './detection/findOutlines';
import { findSegments } from './detection/findSegments';
import { refineCorners } from './detection/refineCorners';
import { selectOutline } from './detection/selectOutline';
import { clampQuadrilateral, isConvexQuadrilateral, orderCornersAsPortrait } from './quadrilateral';
import type { Quadrilateral, RgbaImage } from './types';

/** The long edge, in pixels, to which callers scale a photograph before detection. */
export const DETECTION_LONG_EDGE = 320;

/**
 * Returns the corners of the card in `image`, ordered as a portrait card and clamped to the image,
 * or null if no outline is plausible.
 */
export function detectCardCorners(image: RgbaImage): Quadrilateral | null {
  const edges = findEdges(computeGradients(image));
  const lines = findLines(edges, findSegments(edges));
  const outline = selectOutline(image, findOutlines(lines));
  if (!outline) return null;
  const corners = clampQuadrilateral(refineCorners(edges, outline), image);
  return isConvexQuadrilateral(corners) ? orderCornersAsPortrait(corners) : null;
}
