import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardGrid } from '@/components/cards/CardGrid';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import { getCard } from '@/content/cards';
import { isReadingComplete, type Reading } from '@/domain/entities/Reading';
import { getItemAt } from '@/domain/getItemAt';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { commonStrings } from '@/strings/common';
import { pickStrings } from '@/strings/readings';

import { LeaveReadingSheet } from '../components/LeaveReadingSheet';
import { PickMiniature } from '../components/PickMiniature';
import { ReadingLoader, type ReadingEditor } from '../components/ReadingLoader';
import { useCardPicker } from '../hooks/useCardPicker';

export function PickScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} Content={PickContent} />;
}

function PickContent({ editor }: { editor: ReadingEditor }) {
  const { reading, deck, writeError } = editor;
  const router = useRouter();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  // When the cards are being corrected, the board is underneath and guards the draft itself.
  const [isCorrecting] = useState(isReadingComplete(reading));
  const leaveGuard = useLeaveGuard(!isCorrecting);
  const picker = useCardPicker(editor, () => router.replace(ROUTES.board(reading.id)));
  const { selectedIndex } = picker;

  // A dealt reading must keep the cards that its seed reproduces.
  if (reading.mode !== 'manual') return <NotFoundScreen />;

  const header = (
    <Header
      title={isCorrecting ? pickStrings.correctTitle : pickStrings.title}
      subtitle={getInstruction(reading, selectedIndex)}
      subtitleLineCount={1}
      actions={
        <IconButton
          icon="undo"
          label={pickStrings.undo}
          disabled={!picker.canUndo}
          onPress={picker.undoPick}
        />
      }
    />
  );
  const footer = (isCorrecting || writeError) && (
    <>
      <WriteErrorBanner error={writeError} onRetry={editor.retryWrite} />
      {isCorrecting && <Button label={commonStrings.done} onPress={goBack} />}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PickMiniature
        deck={deck}
        reading={reading}
        activeIndex={selectedIndex ?? reading.placements.length}
        onPressPosition={picker.pressPosition}
      />
      <ScrollView contentContainerStyle={{ padding: 16, paddingBottom: insets.bottom + 16 }}>
        <CardGrid
          deck={deck}
          greyedCardNumbers={selectedIndex === null ? reading.placements : []}
          selectedCardNumber={selectedIndex === null ? null : reading.placements[selectedIndex]}
          onPressCard={picker.pickCard}
        />
      </ScrollView>
      <LeaveReadingSheet editor={editor} leaveGuard={leaveGuard} />
    </Screen>
  );
}

function getInstruction({ placements, spread }: Reading, selectedIndex: number | null): string {
  if (selectedIndex !== null) {
    return pickStrings.replacing(getCard(getItemAt(placements, selectedIndex)).name);
  }
  const nextPosition = spread.positions[placements.length];
  if (!nextPosition) return pickStrings.choosePosition;
  return pickStrings.position(placements.length + 1, spread.positions.length, nextPosition.label);
}
