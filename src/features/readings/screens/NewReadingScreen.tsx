import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DeckSelector } from '@/components/cards/DeckSelector';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { FormTextField } from '@/components/forms/FormTextField';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { MAX_QUESTION_LENGTH } from '@/domain/entities/Reading';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { commonStrings } from '@/strings/common';
import { setupStrings } from '@/strings/readings';

import { ClientNameField } from '../components/ClientNameField';
import { SignificatorField } from '../components/SignificatorField';
import { SpreadSelector } from '../components/SpreadSelector';
import { useReadingSetupForm } from '../hooks/useReadingSetupForm';

export function NewReadingScreen() {
  const { control, spread, submit } = useReadingSetupForm();
  const hasText = useWatch({
    control,
    compute: ({ question, clientName }) => (question + clientName).trim() !== '',
  });
  const leaveGuard = useLeaveGuard(hasText);

  return (
    <ScrollScreen
      header={<Header title={commonStrings.newReading} />}
      footer={<Button label={commonStrings.continue} onPress={submit} />}
    >
      <Controller
        control={control}
        name="spreadId"
        render={({ field }) => <SpreadSelector spreadId={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="deckId"
        render={({ field }) => (
          <View className="gap-1.5">
            <SectionTitle title={setupStrings.deck} />
            <DeckSelector deckId={field.value} onChange={field.onChange} />
          </View>
        )}
      />
      <FormTextField
        control={control}
        name="question"
        label={setupStrings.question}
        placeholder={setupStrings.questionPlaceholder}
        characterLimit={MAX_QUESTION_LENGTH}
        multiline
      />
      <Controller
        control={control}
        name="mode"
        render={({ field }) => (
          <View className="gap-2">
            <SectionTitle title={setupStrings.mode} />
            <SegmentedControl
              label={setupStrings.mode}
              options={setupStrings.modes}
              value={field.value}
              onChange={field.onChange}
            />
            <AppText variant="label" tone="muted">
              {setupStrings.modeDescriptions[field.value]}
            </AppText>
          </View>
        )}
      />
      <ClientNameField control={control} />
      {spread.allowedTechniques.includes('significator') && <SignificatorField control={control} />}
      <DiscardSheet
        leaveGuard={leaveGuard}
        title={setupStrings.leaveTitle}
        message={setupStrings.leaveMessage}
      />
    </ScrollScreen>
  );
}
