import { useCallback } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { fitLabelledBoard } from '@/components/cards/fitLabelledBoard';
import { SpreadBoard } from '@/components/cards/SpreadBoard';
import { TableSurface } from '@/components/common/TableSurface';
import type { Deck } from '@/domain/entities/Deck';
import type { Reading } from '@/domain/entities/Reading';

import type { TechniqueState } from '../hooks/useTechnique';
import { useZoomGesture } from '../hooks/useZoomGesture';

const HORIZONTAL_PADDING = 8;
const VERTICAL_PADDING = 14;
const MAX_CARD_WIDTH = 200;
/** Long enough for the second tap of a double tap to start and end. */
const SINGLE_TAP_TIMEOUT_MS = 280;

interface BoardTableProps {
  deck: Deck;
  reading: Reading;
  technique: TechniqueState;
  width: number;
  maxHeight: number;
  /** Takes all of `maxHeight`, instead of only what the cards need. */
  fillsHeight: boolean;
  dealProgress?: SharedValue<number>;
  onOpenMeaning: (index: number) => void;
}

export function BoardTable(props: BoardTableProps) {
  const { reading, technique, width, maxHeight, onOpenMeaning } = props;
  const { layout, labelLineCount } = fitLabelledBoard(reading.spread.positions, {
    maxWidth: width - 2 * HORIZONTAL_PADDING,
    maxHeight: maxHeight - 2 * VERTICAL_PADDING,
    maxCardWidth: MAX_CARD_WIDTH,
  });
  const height = props.fillsHeight ? maxHeight : layout.height + 2 * VERTICAL_PADDING;
  const { gesture, style, lastGestureTime } = useZoomGesture(width, height);

  const openMeaningUnlessZooming = useCallback(
    (index: number) => {
      const pressTime = Date.now();
      setTimeout(() => {
        if (lastGestureTime.get() < pressTime - SINGLE_TAP_TIMEOUT_MS) onOpenMeaning(index);
      }, SINGLE_TAP_TIMEOUT_MS);
    },
    [lastGestureTime, onOpenMeaning],
  );

  return (
    <TableSurface style={{ width, height }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <Animated.View
            style={[{ flex: 1, alignItems: 'center', justifyContent: 'center' }, style]}
          >
            <SpreadBoard
              deck={props.deck}
              positions={reading.spread.positions}
              placements={reading.placements}
              layout={layout}
              labelLineCount={labelLineCount}
              highlights={technique.result}
              showsHouses={technique.showsHouses}
              dealProgress={props.dealProgress}
              onPressCard={technique.acceptsCard ? technique.chooseCard : openMeaningUnlessZooming}
              onLongPressCard={onOpenMeaning}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </TableSurface>
  );
}
