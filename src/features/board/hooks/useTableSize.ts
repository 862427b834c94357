import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE } from '@/theme/metrics';

/** The header, toolbar and footer together. */
const CONTROLS_HEIGHT = 200;
const PORTRAIT_HEIGHT_RATIO = 0.74;
/** Large text needs more of the height for the results. */
const LARGE_TEXT_HEIGHT_RATIO = 0.55;
const LANDSCAPE_WIDTH_RATIO = 0.58;
/** On a small phone, the table shrinks so that the results keep this much room. */
const MIN_RESULTS_SIZE = { width: 290, height: 150 };

export type TableSize = ReturnType<typeof useTableSize>;

/** The table lies above the results in portrait. In landscape it lies beside them, or hides them. */
export function useTableSize() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [prefersExpanded, setPrefersExpanded] = useState(false);
  const isLandscape = width > height;
  const isExpanded = isLandscape && prefersExpanded;
  const availableHeight = height - insets.top;
  const heightRatio =
    fontScale > COMPACT_FONT_SCALE ? LARGE_TEXT_HEIGHT_RATIO : PORTRAIT_HEIGHT_RATIO;
  const sharedHeight = availableHeight - insets.bottom - CONTROLS_HEIGHT;
  const portraitHeight = Math.min(
    sharedHeight * heightRatio,
    sharedHeight - MIN_RESULTS_SIZE.height,
  );
  const landscapeWidth = Math.min(
    width * LANDSCAPE_WIDTH_RATIO,
    width - insets.right - MIN_RESULTS_SIZE.width,
  );

  return {
    isLandscape,
    isExpanded,
    toggleExpanded: () => setPrefersExpanded(!prefersExpanded),
    width: isLandscape && !isExpanded ? landscapeWidth : width,
    maxHeight: isLandscape ? availableHeight : portraitHeight,
  };
}
