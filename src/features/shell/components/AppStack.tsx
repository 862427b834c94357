import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { ToastHost } from '@/components/common/ToastHost';
import { useDeckRecovery } from '@/features/decks/hooks/useDeckRecovery';
import { useReadingWriter } from '@/features/readings/hooks/useReadingWriter';
import { WidgetPublisher } from '@/features/widget/components/WidgetPublisher';
import { useSheetStore } from '@/state/sheetStore';
import { usePalette } from '@/theme/ThemeScope';

import { StorageErrorBar } from './StorageErrorBar';

const MIN_TABLET_SIZE = 600;

/** The navigator, and everything that lives as long as it does. */
export function AppStack() {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  useReadingWriter();
  useDeckRecovery();

  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: palette.background },
            orientation: Math.min(width, height) >= MIN_TABLET_SIZE ? 'default' : 'portrait_up',
            // A swipe from anywhere would compete with sliders, canvases and swipeable rows.
            fullScreenGestureEnabled: false,
          }}
        />
        <StorageErrorBar />
      </View>
      <ToastHost />
      <WidgetPublisher />
    </BottomSheetModalProvider>
  );
}
