import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';

import { ThemeScope } from '@/theme/ThemeScope';

/** Keeps a screen dark in both colour schemes, so that the photo stands out. */
export function ScannerTheme({ children }: PropsWithChildren) {
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      {children}
    </ThemeScope>
  );
}
