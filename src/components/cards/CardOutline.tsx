import { View } from 'react-native';

import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import { CARD_RADIUS_RATIO } from '@/theme/metrics';

const COLOR_CLASSES = { highlight: 'border-highlight', origin: 'border-on-table' };

interface CardOutlineProps {
  cardWidth: number;
  variant?: keyof typeof COLOR_CLASSES;
}

/** Surrounds the card at the top left of its parent. */
export function CardOutline({ cardWidth, variant = 'highlight' }: CardOutlineProps) {
  const borderWidth = cardWidth < 64 ? 2 : 3;
  return (
    <View
      className={`absolute ${COLOR_CLASSES[variant]}`}
      style={{
        left: -borderWidth,
        top: -borderWidth,
        width: cardWidth + 2 * borderWidth,
        height: cardWidth / CARD_ASPECT_RATIO + 2 * borderWidth,
        borderWidth,
        borderRadius: cardWidth * CARD_RADIUS_RATIO + borderWidth,
        pointerEvents: 'none',
      }}
    />
  );
}
