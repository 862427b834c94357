import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { ShuffleControls } from '@/features/readings/components/ShuffleControls';
import { useShuffleForm } from '@/features/readings/hooks/useShuffleForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { setShuffleSettings } from '@/state/readingFlowStore';
import { commonStrings } from '@/strings/common';
import { settingsStrings } from '@/strings/settings';

export function ShuffleSettingsScreen() {
  const goBack = useGoBack();
  const update = useUpdateSettings();
  const { control, handleSubmit } = useShuffleForm(useSettings().shuffle);

  function applyNewDefaults() {
    setShuffleSettings(null);
    goBack();
  }

  const saveDefaults = handleSubmit((shuffle) =>
    update.mutate({ shuffle }, { onSuccess: applyNewDefaults }),
  );

  return (
    <ScrollScreen
      header={<Header title={settingsStrings.shuffleDefaults} />}
      footer={
        <>
          <WriteErrorBanner error={update.error} onRetry={saveDefaults} />
          <Button label={commonStrings.save} isBusy={update.isPending} onPress={saveDefaults} />
        </>
      }
    >
      <AppText tone="muted">{settingsStrings.shuffleExplanation}</AppText>
      <ShuffleControls control={control} />
    </ScrollScreen>
  );
}
