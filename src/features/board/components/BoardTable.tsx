import { useCallback, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitLabelledBoard } from '@/components/cards/fitLabelledBoard';
import { SpreadBoard } from '@/components/cards/SpreadBoard';
import { IconButton } from '@/components/common/IconButton';
import { TableSurface } from '@/components/common/TableSurface';
import type { Deck } from '@/domain/entities/Deck';
import type { Reading } from '@/domain/entities/Reading';
import { boardStrings } from '@/strings/board';

import type { TableSize } from '../hooks/useTableSize';
import type { TechniqueState } from '../hooks/useTechnique';
import { useZoomGesture } from '../hooks/useZoomGesture';

const HORIZONTAL_PADDING = 8;
const VERTICAL_PADDING = 14;
const EXPAND_BUTTON_CLEARANCE = 62;
const MAX_CARD_WIDTH = 200;
/** Long enough for the second tap of a double tap to start and end. */
const SINGLE_TAP_TIMEOUT_MS = 280;

interface BoardTableProps {
  deck: Deck;
  reading: Reading;
  technique: TechniqueState;
  size: TableSize;
  dealProgress?: SharedValue<number>;
  onOpenMeaning: (index: number) => void;
}

export function BoardTable(props: BoardTableProps) {
  const { reading, technique, size, onOpenMeaning } = props;
  const { width, maxHeight, isLandscape, isExpanded } = size;
  const insets = useSafeAreaInsets();
  // An iPhone's notch leaves the corner free, but Android's navigation bar can fill the left edge.
  const buttonInset = Platform.OS === 'android' ? insets.left : 0;
  // In landscape, the margins clear the notch, the expand button and the home indicator.
  const sideMargin = Math.max(insets.left, insets.right, buttonInset + EXPAND_BUTTON_CLEARANCE);
  const margins = {
    paddingLeft: isLandscape ? sideMargin : HORIZONTAL_PADDING,
    paddingRight: isExpanded ? sideMargin : HORIZONTAL_PADDING,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: Math.max(VERTICAL_PADDING, isLandscape ? insets.bottom : 0),
  };
  const { positions } = reading.spread;
  const boardWidth = width - margins.paddingLeft - margins.paddingRight;
  const boardHeight = maxHeight - margins.paddingTop - margins.paddingBottom;
  const { layout, labelLineCount } = useMemo(
    () =>
      fitLabelledBoard(positions, {
        maxWidth: boardWidth,
        maxHeight: boardHeight,
        maxCardWidth: MAX_CARD_WIDTH,
      }),
    [positions, boardWidth, boardHeight],
  );
  const height = isLandscape ? maxHeight : layout.height + 2 * VERTICAL_PADDING;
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
            style={[{ flex: 1, alignItems: 'center', justifyContent: 'center' }, margins, style]}
          >
            <SpreadBoard
              deck={props.deck}
              positions={positions}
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
      {isLandscape && (
        <View className="absolute left-3 top-3" style={{ marginLeft: buttonInset }}>
          <IconButton
            icon={isExpanded ? 'collapse' : 'expand'}
            label={isExpanded ? boardStrings.showResults : boardStrings.expandTable}
            onPress={size.toggleExpanded}
          />
        </View>
      )}
    </TableSurface>
  );
}
