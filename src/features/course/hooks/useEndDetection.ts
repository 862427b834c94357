import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/**
 * Calls `onEndReached` once, when the bottom of a view at the top of a scroll view becomes visible.
 * That includes a view that fits without scrolling.
 */
export function useEndDetection(onEndReached: () => void) {
  const measurementsRef = useRef({ viewportHeight: 0, bodyHeight: 0, scrollOffset: 0 });
  const hasReachedEndRef = useRef(false);

  function updateMeasurements(changes: Partial<typeof measurementsRef.current>) {
    measurementsRef.current = { ...measurementsRef.current, ...changes };
    const { viewportHeight, bodyHeight, scrollOffset } = measurementsRef.current;
    const isEndVisible = bodyHeight > 0 && scrollOffset + viewportHeight >= bodyHeight;
    if (!isEndVisible || hasReachedEndRef.current) return;
    hasReachedEndRef.current = true;
    onEndReached();
  }

  return {
    onViewportLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateMeasurements({ viewportHeight: nativeEvent.layout.height }),
    onBodyLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateMeasurements({ bodyHeight: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      updateMeasurements({ scrollOffset: nativeEvent.contentOffset.y }),
  };
}
