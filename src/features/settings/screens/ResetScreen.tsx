import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { TextField } from '@/components/forms/TextField';
import { ROUTES } from '@/constants/routes';
import { showToast } from '@/state/toastStore';
import { settingsStrings } from '@/strings/settings';

import { useResetAllData } from '../hooks/useResetAllData';

export function ResetScreen() {
  const router = useRouter();
  const reset = useResetAllData();
  const [confirmation, setConfirmation] = useState('');

  function returnHome() {
    showToast(settingsStrings.resetDone);
    router.dismissTo(ROUTES.home);
  }

  const resetAllData = () => reset.mutate(undefined, { onSuccess: returnHome });

  return (
    <ScrollScreen
      header={<Header title={settingsStrings.reset} />}
      footer={
        <>
          <WriteErrorBanner error={reset.error} onRetry={resetAllData} />
          <Button
            variant="danger"
            label={settingsStrings.resetButton}
            disabled={confirmation.trim().toUpperCase() !== settingsStrings.resetWord}
            isBusy={reset.isPending}
            onPress={resetAllData}
          />
        </>
      }
    >
      <AppText variant="heading">{settingsStrings.resetHeading}</AppText>
      <AppText tone="muted">{settingsStrings.resetMessage}</AppText>
      <Button
        variant="secondary"
        icon="backup"
        label={settingsStrings.backUpFirst}
        onPress={() => router.navigate(ROUTES.backup)}
      />
      <TextField
        label={settingsStrings.resetLabel}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ScrollScreen>
  );
}
