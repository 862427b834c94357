import type { Quadrilateral, Size } from '@/domain/scanner/types';

/** A temporary image file that is upright and at most `MAX_IMAGE_EDGE` pixels long. */
export interface Photo extends Size {
  uri: string;
}

/** Two JPEG files without metadata. The thumbnail shows the centre of the image in card shape. */
export interface RenderedImage {
  imageBytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

export interface Imaging {
  /** Copies the image at `uri`. Rejects with `UnreadableImageError` or `StorageFullError`. */
  normalizePhoto(uri: string): Promise<Photo>;
  /** Resolves to null when no outline is plausible. */
  detectCorners(photo: Photo): Promise<Quadrilateral | null>;
  /** Maps `corners` of `photo` onto a white rectangle of `size`. */
  renderImage(photo: Photo, corners: Quadrilateral, size: Size): Promise<RenderedImage>;
}
