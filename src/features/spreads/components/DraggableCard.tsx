import { useEffect } from 'react';
import { Pressable, Text } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Cell } from '@/domain/entities/Spread';
import { CANVAS_COLUMN_COUNT, CANVAS_ROW_COUNT } from '@/domain/layout/createCells';
import { wizardStrings } from '@/strings/spreads';

export const CELL_PADDING = 1.5;
/** Less than the scroll view's own threshold, so that dragging a card does not scroll the screen. */
const ACTIVATION_DISTANCE = 2;
const SNAP_ANIMATION = { duration: 120 };

export interface CellSize {
  cellWidth: number;
  cellHeight: number;
}

interface DraggableCardProps extends CellSize {
  positionNumber: number;
  cell: Cell;
  isSelected: boolean;
  onSelect: () => void;
  onDrop: (target: Cell) => void;
}

export function DraggableCard(props: DraggableCardProps) {
  const {
    positionNumber,
    cell: { x, y },
    cellWidth,
    cellHeight,
    isSelected,
    onSelect,
    onDrop,
  } = props;
  // The displayed position, in cells. It is fractional during a drag.
  const displayedCell = useSharedValue({ x, y });

  useEffect(() => {
    displayedCell.set(withTiming({ x, y }, SNAP_ANIMATION));
  }, [displayedCell, x, y]);

  function translateCell(translationX: number, translationY: number) {
    'worklet';
    return {
      x: clamp(x + translationX / cellWidth, 0, CANVAS_COLUMN_COUNT - 1),
      y: clamp(y + translationY / cellHeight, 0, CANVAS_ROW_COUNT - 1),
    };
  }

  const drag = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(onSelect))
    .onUpdate(({ translationX, translationY }) =>
      displayedCell.set(translateCell(translationX, translationY)),
    )
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const releasedCell = isCompleted ? translateCell(translationX, translationY) : { x, y };
      const target = { x: Math.round(releasedCell.x), y: Math.round(releasedCell.y) };
      displayedCell.set(withTiming(target, SNAP_ANIMATION));
      if (target.x !== x || target.y !== y) scheduleOnRN(onDrop, target);
    });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: displayedCell.get().x * cellWidth },
      { translateY: displayedCell.get().y * cellHeight },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[
          {
            position: 'absolute',
            width: cellWidth,
            height: cellHeight,
            padding: CELL_PADDING,
            zIndex: isSelected ? 1 : 0,
          },
          positionStyle,
        ]}
      >
        <Pressable
          role="radio"
          aria-label={wizardStrings.canvasCard(positionNumber, x + 1, y + 1)}
          aria-checked={isSelected}
          onPress={onSelect}
          className={`flex-1 items-center justify-center rounded border-2 border-paper ${isSelected ? 'bg-highlight' : 'bg-paper'}`}
        >
          <Text
            allowFontScaling={false}
            className="font-text-strong text-ink"
            style={{ fontSize: cellWidth * 0.48 }}
          >
            {positionNumber}
          </Text>
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}
