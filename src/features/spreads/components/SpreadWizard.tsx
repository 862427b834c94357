import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { commonStrings } from '@/strings/common';
import { spreadStrings, wizardStrings } from '@/strings/spreads';

import { useSpreadWizard, WIZARD_STEPS, type SpreadWizardOptions } from '../hooks/useSpreadWizard';
import { LayoutStep } from './steps/LayoutStep';
import { NameStep } from './steps/NameStep';
import { PositionsStep } from './steps/PositionsStep';
import { ReviewStep } from './steps/ReviewStep';
import { TechniquesStep } from './steps/TechniquesStep';

const STEP_COMPONENTS = {
  name: NameStep,
  layout: LayoutStep,
  positions: PositionsStep,
  techniques: TechniquesStep,
  review: ReviewStep,
};

export function SpreadWizard(options: SpreadWizardOptions) {
  const { form, step, stepIndex, leaveGuard, saving, advanceStep, saveSpread, closeWizard } =
    useSpreadWizard(options);
  const Step = STEP_COMPONENTS[step];
  const stepText = wizardStrings.step(
    stepIndex + 1,
    WIZARD_STEPS.length,
    wizardStrings.stepNames[step],
  );

  const header = (
    <>
      <Header
        title={options.editedSpread ? wizardStrings.editTitle : spreadStrings.newSpread}
        subtitle={stepText}
        actions={
          stepIndex > 0 && (
            <IconButton icon="close" label={wizardStrings.close} onPress={closeWizard} />
          )
        }
      />
      <View className="px-4 pb-3">
        <ProgressBar label={stepText} value={stepIndex + 1} maximum={WIZARD_STEPS.length} />
      </View>
    </>
  );

  const saveControls = (
    <>
      <WriteErrorBanner error={saving.error} onRetry={saveSpread} />
      {options.editedSpread && (
        <AppText variant="caption" tone="muted" className="text-center">
          {wizardStrings.editHint}
        </AppText>
      )}
      <Button label={wizardStrings.save} isBusy={saving.isPending} onPress={saveSpread} />
    </>
  );

  return (
    <ScrollScreen
      header={header}
      footer={
        step === 'review' ? (
          saveControls
        ) : (
          <Button label={commonStrings.next} onPress={advanceStep} />
        )
      }
      scrollResetKey={step}
    >
      <FormProvider {...form}>
        <Step />
      </FormProvider>
      <DiscardSheet
        leaveGuard={leaveGuard}
        title={wizardStrings.leaveTitle}
        message={wizardStrings.leaveMessage}
      />
    </ScrollScreen>
  );
}
