import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppFrame } from '../components/AppFrame';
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

  return <AppFrame scheme={scheme}>{renderContent()}</AppFrame>;
}
