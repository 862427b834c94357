import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/domain/scanner/types';

const TOUCH_SIZE = 56;
const SIDE_THICKNESS = 2;
const AT_ORIGIN = { position: 'absolute', left: 0, top: 0 } as const;

interface OutlinePartProps {
  cornerIndex: number;
  points: SharedValue<Point[]>;
  color: string;
}

interface CornerHandleProps extends OutlinePartProps {
  draggedIndex: SharedValue<number | null>;
  frameSize: Size;
  isSelected: boolean;
  onDragEnd: (cornerIndex: number, point: Point) => void;
}

/** Returns the point at `index`, which wraps around the outline. */
export function getPoint(points: SharedValue<Point[]>, index: number): Point {
  'worklet';
  return points.get()[index % 4] ?? { x: 0, y: 0 };
}

export function CornerHandle(props: CornerHandleProps) {
  const { cornerIndex, points, draggedIndex, frameSize, color, isSelected, onDragEnd } = props;

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => draggedIndex.set(cornerIndex))
    .onChange(({ changeX, changeY }) => {
      const { x, y } = getPoint(points, cornerIndex);
      const movedPoints = [...points.get()];
      movedPoints[cornerIndex] = {
        x: clamp(x + changeX, 0, frameSize.width),
        y: clamp(y + changeY, 0, frameSize.height),
      };
      points.set(movedPoints);
    })
    .onEnd(() => scheduleOnRN(onDragEnd, cornerIndex, getPoint(points, cornerIndex)))
    .onFinalize(() => draggedIndex.set(null));

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getPoint(points, cornerIndex);
    return { transform: [{ translateX: x - TOUCH_SIZE / 2 }, { translateY: y - TOUCH_SIZE / 2 }] };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        testID={`corner-handle-${cornerIndex}`}
        style={[AT_ORIGIN, { width: TOUCH_SIZE, height: TOUCH_SIZE }, positionStyle]}
      >
        <View className="flex-1 items-center justify-center">
          <View
            className={`rounded-full ${isSelected ? 'h-11 w-11 border-4' : 'h-8 w-8 border-[3px]'}`}
            style={{ borderColor: color, backgroundColor: 'rgba(0, 0, 0, 0.18)' }}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

/** The line from the corner at `cornerIndex` to the next corner. */
export function OutlineSide({ cornerIndex, points, color }: OutlinePartProps) {
  const lineStyle = useAnimatedStyle(() => {
    const start = getPoint(points, cornerIndex);
    const end = getPoint(points, cornerIndex + 1);
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    return {
      width: length,
      transform: [
        { translateX: (start.x + end.x - length) / 2 },
        { translateY: (start.y + end.y - SIDE_THICKNESS) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[AT_ORIGIN, { height: SIDE_THICKNESS, backgroundColor: color }, lineStyle]}
    />
  );
}
