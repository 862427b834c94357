import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import { getGuideFrameCorners, getStraightenedSize } from '@/domain/scanner/cardGeometry';
import {
  clampQuadrilateral,
  getSideLengths,
  isConvexQuadrilateral,
  rotateCornerOrder,
} from '@/domain/scanner/quadrilateral';
import type { Point, Quadrilateral, Size } from '@/domain/scanner/types';
import type { Imaging, Photo, RenderedImage } from '@/domain/services/Imaging';

import { getCoverCorners, transposeSize } from './imageFrames';

const MIN_SIDE_LENGTH = 100;
const ASPECT_RATIO_TOLERANCE = 0.02;

/** The corners of a card on a photo, which is displayed rotated so that the card is upright. */
export interface CardOutline {
  photo: Photo;
  /** The clockwise rotation of the displayed photo, from 0 to 3. */
  quarterTurnCount: number;
  /** In the pixel coordinates of the rotated photo. */
  corners: Quadrilateral;
}

export type OutlineProblem = 'crossed' | 'tooSmall';

export function getRotatedSize({ photo, quarterTurnCount }: CardOutline): Size {
  return quarterTurnCount % 2 === 0 ? photo : transposeSize(photo);
}

/** Outlines the card in a camera photo, or the guide frame when detection finds none. */
export async function detectScanOutline(imaging: Imaging, photo: Photo): Promise<CardOutline> {
  const corners = await imaging.detectCorners(photo);
  if (corners) return createUprightOutline(photo, corners);
  // The preview is portrait, but a phone that is held level can store its photo as landscape.
  return photo.width > photo.height
    ? { photo, quarterTurnCount: 1, corners: getGuideFrameCorners(transposeSize(photo)) }
    : { photo, quarterTurnCount: 0, corners: getGuideFrameCorners(photo) };
}

/** Outlines the card in a stored image. An image in card shape is taken to be the card itself. */
export async function detectCropOutline(imaging: Imaging, photo: Photo): Promise<CardOutline> {
  const isCardShaped =
    Math.abs(photo.width / photo.height - CARD_ASPECT_RATIO) < ASPECT_RATIO_TOLERANCE;
  const corners = isCardShaped ? null : await imaging.detectCorners(photo);
  return createUprightOutline(photo, corners ?? getCoverCorners(photo));
}

/** Rotates the photo, and the card that results from it, 90° clockwise. */
export function rotateOutline(outline: CardOutline): CardOutline {
  const rotatedOutline = rotatePhoto(outline);
  return { ...rotatedOutline, corners: rotateCornerOrder(rotatedOutline.corners) };
}

/** Moves one corner to `point`, or to the nearest point on the photo. */
export function moveCorner(outline: CardOutline, cornerIndex: number, point: Point): CardOutline {
  const corners: Quadrilateral = [...outline.corners];
  corners[cornerIndex] = point;
  return { ...outline, corners: clampQuadrilateral(corners, getRotatedSize(outline)) };
}

export function getOutlineProblem({ corners }: CardOutline): OutlineProblem | null {
  if (!isConvexQuadrilateral(corners)) return 'crossed';
  return Math.min(...getSideLengths(corners)) < MIN_SIDE_LENGTH ? 'tooSmall' : null;
}

/** Returns true for an outline that is wider than tall, which straightening would distort. */
export function isOutlineSideways({ corners }: CardOutline): boolean {
  const [top, right, bottom, left] = getSideLengths(corners);
  return top + bottom > left + right;
}

export function straightenCard(imaging: Imaging, outline: CardOutline): Promise<RenderedImage> {
  if (outline.quarterTurnCount !== 0) return straightenCard(imaging, rotatePhoto(outline));
  return imaging.renderImage(outline.photo, outline.corners, getStraightenedSize(outline.corners));
}

/** Rotates the photo until the top side of `corners` points to the right. */
function createUprightOutline(photo: Photo, corners: Quadrilateral): CardOutline {
  const [topLeft, topRight] = corners;
  const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  const quarterTurnCount = (4 - Math.round(angle / (Math.PI / 2))) % 4;
  let outline: CardOutline = { photo, quarterTurnCount: 0, corners };
  while (outline.quarterTurnCount !== quarterTurnCount) outline = rotatePhoto(outline);
  return outline;
}

/** Rotates the photo 90° clockwise. Each corner stays on the same point of the card. */
function rotatePhoto(outline: CardOutline): CardOutline {
  const { height } = getRotatedSize(outline);
  const rotatePoint = ({ x, y }: Point): Point => ({ x: height - y, y: x });
  const [a, b, c, d] = outline.corners;
  return {
    photo: outline.photo,
    quarterTurnCount: (outline.quarterTurnCount + 1) % 4,
    corners: [rotatePoint(a), rotatePoint(b), rotatePoint(c), rotatePoint(d)],
  };
}
