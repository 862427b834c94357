import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { FormTextField } from '@/components/forms/FormTextField';
import { SegmentedControl, type SegmentedControlProps } from '@/components/forms/SegmentedControl';
import { MAX_READER_NAME_LENGTH } from '@/domain/entities/AppSettings';
import { createTextSchema } from '@/features/readings/services/readingSchemas';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { commonStrings } from '@/strings/common';
import { exportSettingsStrings as strings } from '@/strings/exports';

const exportSettingsSchema = z.object({
  readerName: createTextSchema(MAX_READER_NAME_LENGTH),
  exportQuality: z.enum(['normal', 'high']),
  paperSize: z.enum(['a4', 'letter']),
});

export function ExportSettingsScreen() {
  const goBack = useGoBack();
  const update = useUpdateSettings();
  const { readerName, exportQuality, paperSize } = useSettings();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(exportSettingsSchema),
    mode: 'onChange',
    defaultValues: { readerName, exportQuality, paperSize },
  });
  const leaveGuard = useLeaveGuard(formState.isDirty);

  function leaveSavedForm() {
    leaveGuard.disable();
    goBack();
  }

  const saveSettings = handleSubmit((values) =>
    update.mutate(values, { onSuccess: leaveSavedForm }),
  );

  return (
    <ScrollScreen
      header={<Header title={strings.title} />}
      footer={
        <>
          <WriteErrorBanner error={update.error} onRetry={saveSettings} />
          <Button label={commonStrings.save} isBusy={update.isPending} onPress={saveSettings} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="readerName"
        label={strings.readerName}
        placeholder={strings.readerNamePlaceholder}
        hint={strings.readerNameHint}
        characterLimit={MAX_READER_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="exportQuality"
        render={({ field: { value, onChange } }) => (
          <ChoiceField
            label={strings.quality}
            hint={strings.qualityHint}
            options={strings.qualities}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="paperSize"
        render={({ field: { value, onChange } }) => (
          <ChoiceField
            label={strings.paperSize}
            hint={strings.paperSizeHint}
            options={strings.paperSizes}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <DiscardSheet
        leaveGuard={leaveGuard}
        title={strings.discardTitle}
        message={strings.discardMessage}
      />
    </ScrollScreen>
  );
}

function ChoiceField<Value extends string>({
  hint,
  ...controlProps
}: SegmentedControlProps<Value> & { hint: string }) {
  return (
    <View className="gap-2 pt-2">
      <SectionTitle title={controlProps.label} />
      <SegmentedControl {...controlProps} />
      <AppText variant="caption" tone="muted">
        {hint}
      </AppText>
    </View>
  );
}
