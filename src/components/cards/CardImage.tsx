import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { getBundledImage } from '@/content/decks';
import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import type { Deck } from '@/domain/entities/Deck';
import type { ImageStorage } from '@/domain/services/ImageStorage';
import { useServices } from '@/services/useServices';
import { CARD_RADIUS_RATIO, CARD_SHADOW } from '@/theme/metrics';

import { PlaceholderCard } from './PlaceholderCard';

/** Thumbnails are 240 pixels wide, which covers this many points on a 3× screen. */
const MAX_THUMBNAIL_WIDTH = 80;

interface CardImageProps {
  deck: Deck;
  /** A card number, or `BACK_SLOT`. */
  slot: number;
  width: number;
  hasShadow?: boolean;
}

/** Decorative for screen readers: the element around it carries the card's name. */
export const CardImage = memo(function CardImage({ deck, slot, width, hasShadow }: CardImageProps) {
  const { imageStorage } = useServices();
  const isThumbnail = width <= MAX_THUMBNAIL_WIDTH;
  const source = getImageSource(deck, slot, isThumbnail, imageStorage);
  const [failedSource, setFailedSource] = useState<typeof source>();

  return (
    <View
      aria-hidden
      style={{
        width,
        height: width / CARD_ASPECT_RATIO,
        borderRadius: width * CARD_RADIUS_RATIO,
        overflow: 'hidden',
        boxShadow: hasShadow ? CARD_SHADOW : undefined,
      }}
    >
      {source === undefined || source === failedSource ? (
        <PlaceholderCard slot={slot} width={width} />
      ) : (
        <Image
          source={source}
          alt=""
          recyclingKey={`${deck.id}/${slot}`}
          // The files are already on the device, and a disk cache would outlive their deletion.
          cachePolicy="memory"
          // A thumbnail keeps all its pixels, so that it stays sharp on a zoomed board.
          allowDownscaling={!isThumbnail}
          onError={() => setFailedSource(source)}
          style={{ flex: 1 }}
        />
      )}
    </View>
  );
});

export function getImageSource(
  deck: Deck,
  slot: number,
  isThumbnail: boolean,
  storage: ImageStorage,
) {
  if (deck.builtIn) return getBundledImage(deck.id, slot)?.[isThumbnail ? 'thumbnail' : 'full'];
  const image = deck.imagesBySlot[slot];
  return image && storage.getUri(isThumbnail ? image.thumbnailFileName : image.fileName);
}
