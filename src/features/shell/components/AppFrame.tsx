import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { ColorScheme } from '@/theme/palettes';
import { ThemeScope } from '@/theme/ThemeScope';

/** Provides gestures, the keyboard's position and the theme, which every screen needs. */
export function AppFrame({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeScope scheme={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
