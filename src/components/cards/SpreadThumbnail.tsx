import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Cell } from '@/domain/entities/Spread';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';
import { usePalette } from '@/theme/ThemeScope';

interface SpreadThumbnailProps {
  cells: Cell[];
  width: number;
  height: number;
  isEmphasized?: boolean;
}

export function SpreadThumbnail({ cells, width, height, isEmphasized }: SpreadThumbnailProps) {
  const palette = usePalette();
  const layout = fitBoardLayout(cells, { maxWidth: width, maxHeight: height, maxCardWidth: 22 });
  return (
    <View aria-hidden className="items-center justify-center" style={{ width, height }}>
      <Svg width={layout.width} height={layout.height} opacity={isEmphasized ? 1 : 0.5}>
        {layout.offsets.map(({ left, top }, index) => (
          <Rect
            key={index}
            x={left + 0.5}
            y={top + 0.5}
            width={layout.cardWidth - 1}
            height={layout.cardHeight - 1}
            rx={layout.cardWidth * 0.14}
            fill={palette.primary}
          />
        ))}
      </Svg>
    </View>
  );
}
