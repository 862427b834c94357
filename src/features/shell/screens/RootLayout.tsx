import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeScope } from '@/theme/ThemeScope';

import { AppStack } from '../components/AppStack';
import { useAppearance } from '../hooks/useAppearance';
import { useExportCleanup } from '../hooks/useExportCleanup';
import { useStartup } from '../hooks/useStartup';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

void preventAutoHideAsync();

export function RootLayout() {
  const { isLoading, databaseError, appearance, retry } = useStartup();
  const scheme = useAppearance(appearance);
  useExportCleanup();

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  function renderContent() {
    if (isLoading) return null;
    if (databaseError) return <DatabaseErrorScreen error={databaseError} onRetry={retry} />;
    return <AppStack />;
  }

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeScope scheme={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {renderContent()}
        </ThemeScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
