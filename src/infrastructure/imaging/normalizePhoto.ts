import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { limitImageSize } from '@/domain/decks/imageLimits';
import { StorageFullError, UnreadableImageError } from '@/domain/errors';
import type { Photo } from '@/domain/services/Imaging';

import { toWriteError } from '../filesystem/writeFileAtomically';
import { deviceTemporaryPhotos } from './deviceTemporaryPhotos';

/** The type and checksum of the IEND chunk, which ends every PNG file. */
const PNG_END_MARKER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const BYTES_PER_PIXEL = 4;

/**
 * Copies the image at `uri` through the system's decoder, which reads HEIC and applies the EXIF
 * orientation. The copy is a PNG, so that Skia can put its transparent pixels on white.
 */
export async function normalizePhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  let decodedImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    decodedImage = await context.renderAsync().catch((cause: unknown) => {
      throw new UnreadableImageError(uri, { cause });
    });
    const size = limitImageSize(decodedImage);
    if (size.width < decodedImage.width || size.height < decodedImage.height) {
      resizedImage = await context.resize(size).renderAsync();
    }
    return await savePng(resizedImage ?? decodedImage);
  } finally {
    resizedImage?.release();
    decodedImage?.release();
    context.release();
  }
}

async function savePng(image: ImageRef): Promise<Photo> {
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.PNG })
    .catch((error: unknown) => {
      throw toWriteError(error, image.width * image.height * BYTES_PER_PIXEL);
    });

  // On a full disk, Android resolves with a truncated file.
  const lastBytes = (await new File(uri).bytes()).subarray(-PNG_END_MARKER.length);
  if (!PNG_END_MARKER.every((byte, index) => lastBytes[index] === byte)) {
    deviceTemporaryPhotos.deleteFile(uri);
    throw new StorageFullError();
  }
  return { uri, width, height };
}
