import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { CardOutline } from '@/domain/decks/cardOutline';
import type { Point, Size } from '@/domain/scanner/types';

import { getPoint } from './CornerHandle';
import { RotatedPhoto } from './RotatedPhoto';

const DIAMETER = 112;
const MARGIN = 12;
const ZOOM = 3;

interface MagnifierProps {
  outline: CardOutline;
  points: SharedValue<Point[]>;
  draggedIndex: SharedValue<number | null>;
  nudgedCornerIndex: number | null;
  frameSize: Size;
}

/** Enlarges the photo around the moving corner, on the side of the frame that the finger is not. */
export function Magnifier(props: MagnifierProps) {
  const { outline, points, draggedIndex, nudgedCornerIndex, frameSize } = props;
  const zoomedSize = { width: frameSize.width * ZOOM, height: frameSize.height * ZOOM };
  const cornerIndex = useDerivedValue(() => draggedIndex.get() ?? nudgedCornerIndex);

  const lensStyle = useAnimatedStyle(() => {
    const isCornerOnLeft = getPoint(points, cornerIndex.get() ?? 0).x < frameSize.width / 2;
    return {
      opacity: cornerIndex.get() === null ? 0 : 1,
      transform: [{ translateX: isCornerOnLeft ? frameSize.width - DIAMETER - MARGIN : MARGIN }],
    };
  });

  const photoStyle = useAnimatedStyle(() => {
    const { x, y } = getPoint(points, cornerIndex.get() ?? 0);
    return {
      transform: [{ translateX: DIAMETER / 2 - x * ZOOM }, { translateY: DIAMETER / 2 - y * ZOOM }],
    };
  });

  return (
    <Animated.View
      testID="magnifier"
      style={[{ position: 'absolute', left: 0, top: MARGIN, pointerEvents: 'none' }, lensStyle]}
    >
      <View
        className="overflow-hidden rounded-full bg-background"
        style={{ width: DIAMETER, height: DIAMETER }}
      >
        <Animated.View style={[{ position: 'absolute' }, zoomedSize, photoStyle]}>
          <RotatedPhoto outline={outline} size={zoomedSize} />
        </Animated.View>
        <View className="absolute inset-0 items-center justify-center rounded-full border-[3px] border-on-table">
          <View className="absolute h-0.5 w-7 bg-highlight" />
          <View className="absolute h-7 w-0.5 bg-highlight" />
        </View>
      </View>
    </Animated.View>
  );
}
