import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The header, toolbar and footer together. */
const CONTROLS_HEIGHT = 200;
const PORTRAIT_HEIGHT_RATIO = 0.74;
const LANDSCAPE_WIDTH_RATIO = 0.58;

export type TableSize = ReturnType<typeof useTableSize>;

/** The table lies above the results in portrait. In landscape it lies beside them, or hides them. */
export function useTableSize() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [prefersExpanded, setPrefersExpanded] = useState(false);
  const isLandscape = width > height;
  const isExpanded = isLandscape && prefersExpanded;
  const availableHeight = height - insets.top;

  return {
    isLandscape,
    isExpanded,
    toggleExpanded: () => setPrefersExpanded(!prefersExpanded),
    width: isLandscape && !isExpanded ? width * LANDSCAPE_WIDTH_RATIO : width,
    maxHeight: isLandscape
      ? availableHeight
      : (availableHeight - insets.bottom - CONTROLS_HEIGHT) * PORTRAIT_HEIGHT_RATIO,
  };
}
