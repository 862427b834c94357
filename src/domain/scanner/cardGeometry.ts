import { MAX_IMAGE_EDGE } from '@/domain/decks/imageLimits';
import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';

import { getSideLengths } from './quadrilateral';
import type { Quadrilateral, Size } from './types';

const GUIDE_FRAME_SCALE = 0.8;

/** Returns a centred 5:7 portrait frame that spans 80% of the limiting dimension. */
export function getGuideFrameCorners({ width, height }: Size): Quadrilateral {
  const frameHeight = GUIDE_FRAME_SCALE * Math.min(height, width / CARD_ASPECT_RATIO);
  const left = (width - frameHeight * CARD_ASPECT_RATIO) / 2;
  const top = (height - frameHeight) / 2;
  return getInsetCorners({ width, height }, left, top);
}

export function getInsetCorners({ width, height }: Size, left: number, top: number): Quadrilateral {
  return [
    { x: left, y: top },
    { x: width - left, y: top },
    { x: width - left, y: height - top },
    { x: left, y: height - top },
  ];
}

/** Returns a 5:7 output size as tall as the longest side of `corners`, and at most 1500 px. */
export function getStraightenedSize(corners: Quadrilateral): Size {
  const longestSide = Math.max(...getSideLengths(corners));
  const height = Math.min(Math.ceil(longestSide), MAX_IMAGE_EDGE);
  return { width: Math.round(height * CARD_ASPECT_RATIO), height };
}
