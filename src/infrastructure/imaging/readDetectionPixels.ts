import type { Skia, SkImage } from '@shopify/react-native-skia';

import { DETECTION_LONG_EDGE } from '@/domain/scanner/detectCardCorners';
import type { RgbaImage } from '@/domain/scanner/types';

import { LINEAR_FILTER, LINEAR_MIPMAP, PREMULTIPLIED_ALPHA, RGBA_8888 } from './skiaEnums';

/** Scales `image` to the detector's input size and returns its pixels. The caller owns `image`. */
export function readDetectionPixels(skia: typeof Skia, image: SkImage): RgbaImage {
  const scale = DETECTION_LONG_EDGE / Math.max(image.width(), image.height());
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make(${width}, ${height}) returned null.`);

  try {
    const canvas = surface.getCanvas();
    // Without mipmaps, fabric aliases into false edges. The native drawImageRectOptions ignores
    // them because of its strict source constraint, so the canvas is scaled instead.
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP);
    const imageInfo = { width, height, colorType: RGBA_8888, alphaType: PREMULTIPLIED_ALPHA };
    const data = canvas.readPixels(0, 0, imageInfo);
    if (!data) throw new Error(`readPixels returned null for a ${width}×${height} surface.`);
    return { width, height, data: new Uint8Array(data) };
  } finally {
    surface.dispose();
  }
}
