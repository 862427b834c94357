import type { Skia, SkImage } from '@shopify/react-native-skia';

import { UnreadableImageError } from '@/domain/errors';
import { detectCardCorners } from '@/domain/scanner/detectCardCorners';
import { scaleQuadrilateral } from '@/domain/scanner/quadrilateral';
import type { Imaging, Photo } from '@/domain/services/Imaging';

import { readDetectionPixels } from './readDetectionPixels';
import { renderDeckImage } from './renderDeckImage';

interface ImagingBackend {
  /** Called on first use, so that Skia is not initialized at start-up. */
  loadSkia(): Promise<typeof Skia>;
  normalizePhoto: Imaging['normalizePhoto'];
  readFile(uri: string): Promise<Uint8Array>;
}

export function createImaging({ loadSkia, normalizePhoto, readFile }: ImagingBackend): Imaging {
  async function processPhoto<Result>(
    { uri }: Photo,
    operation: (skia: typeof Skia, image: SkImage) => Result,
  ): Promise<Result> {
    const [skia, bytes] = await Promise.all([loadSkia(), readFile(uri)]);
    const data = skia.Data.fromBytes(bytes);
    const image = skia.Image.MakeImageFromEncoded(data);
    try {
      if (!image) throw new UnreadableImageError(uri);
      return operation(skia, image);
    } finally {
      image?.dispose();
      data.dispose();
    }
  }

  return {
    normalizePhoto,

    async detectCorners(photo) {
      const pixels = await processPhoto(photo, readDetectionPixels);
      const corners = detectCardCorners(pixels);
      return corners && scaleQuadrilateral(corners, pixels, photo);
    },

    renderImage: (photo, corners, size) =>
      processPhoto(photo, (skia, image) => renderDeckImage(skia, image, corners, size)),
  };
}
