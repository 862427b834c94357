import type { ErrorBoundaryProps } from 'expo-router';
import { useColorScheme } from 'react-native';

import { Button } from '@/components/common/Button';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { StateCard } from '@/components/common/StateCard';
import { commonStrings } from '@/strings/common';
import { errorStrings } from '@/strings/errors';

import { AppFrame } from '../components/AppFrame';

/** Replaces the root layout when something outside a screen throws, such as a sheet's content. */
export function RootRecoveryScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <ScrollScreen>
        <StateCard icon="error" title={errorStrings.crashTitle} message={errorStrings.crashMessage}>
          <Button label={commonStrings.retry} onPress={retry} />
        </StateCard>
      </ScrollScreen>
    </AppFrame>
  );
}
