import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import { getInsetCorners } from '@/domain/scanner/cardGeometry';
import type { Quadrilateral, Size } from '@/domain/scanner/types';

export function getImageCorners(size: Size): Quadrilateral {
  return getInsetCorners(size, 0, 0);
}

/** Returns the largest centred 5:7 frame, which is the part of an image that a card shows. */
export function getCoverCorners(size: Size): Quadrilateral {
  const horizontalInset = Math.max(0, size.width - size.height * CARD_ASPECT_RATIO) / 2;
  const verticalInset = Math.max(0, size.height - size.width / CARD_ASPECT_RATIO) / 2;
  return getInsetCorners(size, horizontalInset, verticalInset);
}

export function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}
