import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Size } from '@/domain/scanner/types';

interface FittedFrameProps {
  aspectRatio: number;
  /** The least distance between the frame and the edges of the parent. */
  inset?: number;
  children: (frameSize: Size) => ReactNode;
}

/** Covers its parent, and centres the largest frame of `aspectRatio` that fits in it. */
export function FittedFrame({ aspectRatio, inset = 0, children }: FittedFrameProps) {
  const windowWidth = useWindowDimensions().width;
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const bounds = measuredSize ?? { width: windowWidth, height: windowWidth };
  const width = Math.min(bounds.width - 2 * inset, (bounds.height - 2 * inset) * aspectRatio);
  const frameSize = { width, height: width / aspectRatio };

  return (
    <View
      collapsable={false}
      className="absolute inset-0 items-center justify-center"
      style={{ opacity: measuredSize ? 1 : 0 }}
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
    >
      <View style={frameSize}>{children(frameSize)}</View>
    </View>
  );
}
