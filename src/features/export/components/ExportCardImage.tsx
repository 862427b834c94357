import { useEffect, useState } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import { getImageSource } from '@/components/cards/CardImage';
import { PlaceholderCard } from '@/components/cards/PlaceholderCard';
import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import type { Deck } from '@/domain/entities/Deck';
import { useServices } from '@/services/useServices';
import { CARD_RADIUS_RATIO } from '@/theme/metrics';

const THUMBNAIL_PIXEL_WIDTH = 240;

interface ExportCardImageProps {
  deck: Deck;
  cardNumber: number;
  width: number;
  /** Called once the image or its placeholder is drawn. */
  onDrawn: (cardNumber: number) => void;
}

/** Uses React Native's `Image`, which view-shot is known to capture. */
export function ExportCardImage({ deck, cardNumber, width, onDrawn }: ExportCardImageProps) {
  const { imageStorage } = useServices();
  const isThumbnail = width * PixelRatio.get() <= THUMBNAIL_PIXEL_WIDTH;
  const source = getImageSource(deck, cardNumber, isThumbnail, imageStorage);
  const [hasFailed, setHasFailed] = useState(false);
  const isMissing = source === undefined || hasFailed;
  const size = { width, height: width / CARD_ASPECT_RATIO };

  useEffect(() => {
    if (isMissing) onDrawn(cardNumber);
  }, [isMissing, cardNumber, onDrawn]);

  return (
    <View style={{ ...size, borderRadius: width * CARD_RADIUS_RATIO, overflow: 'hidden' }}>
      {isMissing ? (
        <PlaceholderCard slot={cardNumber} width={width} />
      ) : (
        <Image
          source={typeof source === 'string' ? { uri: source } : source}
          // Android would fade the image in, and decode all 36 at full size.
          fadeDuration={0}
          resizeMethod="resize"
          onLoad={() => onDrawn(cardNumber)}
          onError={() => setHasFailed(true)}
          style={size}
        />
      )}
    </View>
  );
}
