import type { Size } from '@/domain/scanner/types';

export const MAX_IMAGE_EDGE = 1500;
export const MIN_IMPORT_EDGE = 300;
export const MAX_IMPORT_MEGAPIXELS = 64;

export type RejectionCause = 'tooSmall' | 'tooLarge' | 'unreadable';

/** Judges a photo from its header, so that an oversized one is never decoded. */
export function getRejectionCause({ width, height }: Size): RejectionCause | null {
  const shortEdge = Math.min(width, height);
  if (shortEdge <= 0) return 'unreadable';
  if (width * height > MAX_IMPORT_MEGAPIXELS * 1_000_000) return 'tooLarge';
  return shortEdge < MIN_IMPORT_EDGE ? 'tooSmall' : null;
}

/** Scales `size` down to a long edge of `MAX_IMAGE_EDGE`. It never enlarges. */
export function limitImageSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(width, height));
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
