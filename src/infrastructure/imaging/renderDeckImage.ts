import type { Skia, SkImage } from '@shopify/react-native-skia';

import { getCoverCorners } from '@/domain/decks/imageFrames';
import { computeHomography } from '@/domain/scanner/homography';
import type { Quadrilateral, Size } from '@/domain/scanner/types';
import type { RenderedImage } from '@/domain/services/Imaging';

import { JPEG_FORMAT, LINEAR_FILTER, LINEAR_MIPMAP } from './skiaEnums';

/** Skia's quality scale runs from 0 to 100. */
const JPEG_QUALITY = 85;
const THUMBNAIL_SIZE = { width: 240, height: 336 };

/** Maps `corners` of `source` onto `size` and encodes the result. The caller owns `source`. */
export function renderDeckImage(
  skia: typeof Skia,
  source: SkImage,
  corners: Quadrilateral,
  size: Size,
): RenderedImage {
  const image = resampleImage(skia, source, corners, size);
  let thumbnail: SkImage | undefined;
  try {
    thumbnail = resampleImage(skia, image, getCoverCorners(size), THUMBNAIL_SIZE);
    return { imageBytes: encodeJpeg(image), thumbnailBytes: encodeJpeg(thumbnail) };
  } finally {
    thumbnail?.dispose();
    image.dispose();
  }
}

function resampleImage(skia: typeof Skia, source: SkImage, corners: Quadrilateral, size: Size) {
  // Unlike MakeOffscreen, Make needs no GPU context.
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Surface.Make(${size.width}, ${size.height}) returned null.`);
  try {
    const canvas = surface.getCanvas();
    // JPEG has no alpha channel, and the encoder would turn transparent pixels black.
    canvas.clear(skia.Color('white'));
    canvas.concat(computeHomography(corners, size));
    canvas.drawImageOptions(source, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

function encodeJpeg(image: SkImage): Uint8Array {
  // The native method can return null, although its type says otherwise.
  const bytes: Uint8Array | null = image.encodeToBytes(JPEG_FORMAT, JPEG_QUALITY);
  if (!bytes) throw new Error(`Encoding a ${image.width()}×${image.height()} JPEG returned null.`);
  return bytes;
}
