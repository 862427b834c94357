import { Image } from 'expo-image';

import type { CardOutline } from '@/domain/decks/cardOutline';
import { transposeSize } from '@/domain/decks/imageFrames';
import type { Size } from '@/domain/scanner/types';

/** Draws the outline's photo so that, after rotation, it covers a parent of `size`. */
export function RotatedPhoto({ outline, size }: { outline: CardOutline; size: Size }) {
  const { photo, quarterTurnCount } = outline;
  const { width, height } = quarterTurnCount % 2 === 0 ? size : transposeSize(size);
  return (
    <Image
      source={photo.uri}
      alt=""
      // A disk cache would outlive the deletion of the temporary file.
      cachePolicy="none"
      style={{
        position: 'absolute',
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        width,
        height,
        transform: [{ rotate: `${90 * quarterTurnCount}deg` }],
      }}
    />
  );
}
