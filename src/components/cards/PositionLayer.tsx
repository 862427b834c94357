import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BoardLayout } from '@/domain/layout/fitBoardLayout';

interface PositionLayerProps {
  layout: BoardLayout;
  renderPosition: (index: number) => ReactNode;
}

/** Draws one element at each position of `layout`. */
export function PositionLayer({ layout, renderPosition }: PositionLayerProps) {
  return (
    <View style={{ width: layout.width, height: layout.height }}>
      {layout.offsets.map((offset, index) => (
        <View key={index} style={{ position: 'absolute', width: layout.cardWidth, ...offset }}>
          {renderPosition(index)}
        </View>
      ))}
    </View>
  );
}
