import { useRouter, type ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/common/Button';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { StateCard } from '@/components/common/StateCard';
import { ROUTES } from '@/constants/routes';
import { commonStrings } from '@/strings/common';
import { errorStrings } from '@/strings/errors';

/** Replaces a screen that threw while rendering. The rest of the stack keeps working. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const router = useRouter();
  return (
    <ScrollScreen>
      <StateCard icon="error" title={errorStrings.crashTitle} message={errorStrings.crashMessage}>
        <Button label={commonStrings.retry} onPress={retry} />
        <Button
          variant="secondary"
          label={errorStrings.goHome}
          onPress={() => router.dismissTo(ROUTES.home)}
        />
      </StateCard>
    </ScrollScreen>
  );
}
