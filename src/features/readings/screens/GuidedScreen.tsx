import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { TextButton } from '@/components/common/TextButton';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import { isReadingComplete } from '@/domain/entities/Reading';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { setGuidedStep, useReadingFlowStore } from '@/state/readingFlowStore';
import { commonStrings } from '@/strings/common';
import { guidedStrings } from '@/strings/readings';

import { GuidedBoard } from '../components/GuidedBoard';
import { GuidedStep } from '../components/GuidedStep';
import { LeaveReadingSheet } from '../components/LeaveReadingSheet';
import { ReadingLoader, type ReadingEditor } from '../components/ReadingLoader';

const MIN_SKIPPABLE_STEP_COUNT = 10;

export function GuidedScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} Content={GuidedContent} />;
}

function GuidedContent({ editor }: { editor: ReadingEditor }) {
  const { reading, deck, writeError } = editor;
  const router = useRouter();
  const leaveGuard = useLeaveGuard(editor.isDraft || writeError !== null);
  const stepIndex = useReadingFlowStore((state) => state.guidedStepsById[reading.id] ?? 0);
  const stepCount = reading.spread.positions.length;
  const isLastStep = stepIndex === stepCount - 1;
  const goToStep = (index: number) => setGuidedStep(reading.id, index);

  async function saveReading() {
    if (await editor.save()) router.replace(ROUTES.board(reading.id));
  }

  if (!isReadingComplete(reading)) return <Redirect href={ROUTES.pick(reading.id)} />;

  const stepText = guidedStrings.step(stepIndex + 1, stepCount);
  const canSkip = stepCount >= MIN_SKIPPABLE_STEP_COUNT && !isLastStep;
  const header = (
    <>
      <Header
        title={guidedStrings.title}
        subtitle={stepText}
        actions={
          canSkip && (
            <TextButton label={guidedStrings.skip} onPress={() => goToStep(stepCount - 1)} />
          )
        }
      />
      <View className="px-4 pb-3">
        <ProgressBar label={stepText} value={stepIndex + 1} maximum={stepCount} />
      </View>
    </>
  );
  const footer = (
    <>
      <WriteErrorBanner
        error={writeError}
        onRetry={reading.status === 'saved' ? saveReading : editor.retryWrite}
      />
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={commonStrings.back}
          accessibleName={guidedStrings.previous}
          disabled={stepIndex === 0}
          onPress={() => goToStep(stepIndex - 1)}
          className="flex-1"
        />
        <Button
          label={isLastStep ? commonStrings.save : commonStrings.next}
          onPress={isLastStep ? saveReading : () => goToStep(stepIndex + 1)}
          className="flex-1"
        />
      </View>
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} scrollResetKey={stepIndex}>
      <GuidedBoard deck={deck} reading={reading} stepIndex={stepIndex} />
      <GuidedStep reading={reading} stepIndex={stepIndex} />
      <LeaveReadingSheet editor={editor} leaveGuard={leaveGuard} />
    </ScrollScreen>
  );
}
