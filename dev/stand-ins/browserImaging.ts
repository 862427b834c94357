import { limitImageSize } from '@/domain/decks/imageLimits';
import { UnreadableImageError } from '@/domain/errors';
import type { Photo } from '@/domain/services/Imaging';
import { createImaging } from '@/infrastructure/imaging/createImaging';

import { createTemporaryPhoto } from './browserTemporaryPhotos';
import { loadCanvasKit } from './loadCanvasKit';

/** Runs the phone's Skia code. The browser's decoder takes the role of the manipulator. */
export const browserImaging = createImaging({ loadSkia: loadCanvasKit, normalizePhoto, readFile });

export async function readFile(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

async function normalizePhoto(uri: string): Promise<Photo> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob()).catch((cause) => {
    throw new UnreadableImageError(uri, { cause });
  });
  const { width, height } = limitImageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`getContext returned null for a ${width}×${height} canvas.`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { uri: createTemporaryPhoto(await canvas.convertToBlob()), width, height };
}
