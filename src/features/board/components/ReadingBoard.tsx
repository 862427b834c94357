import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDealProgress } from '@/components/cards/DealAnimation';
import { Screen } from '@/components/common/Screen';
import { ROUTES } from '@/constants/routes';
import { isReadingComplete } from '@/domain/entities/Reading';
import { LeaveReadingSheet } from '@/features/readings/components/LeaveReadingSheet';
import type { ReadingEditor } from '@/features/readings/components/ReadingLoader';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { useTechnique } from '../hooks/useTechnique';
import { BoardFooter } from './BoardFooter';
import { BoardHeader } from './BoardHeader';
import { BoardSheets, type BoardSheet } from './BoardSheets';
import { BoardTable } from './BoardTable';
import { ResultList } from './ResultList';
import { TechniqueToolbar } from './TechniqueToolbar';

const SCREEN_OPTIONS = { orientation: 'default' } as const;
/** The header, toolbar and footer together. */
const CONTROLS_HEIGHT = 200;
const PORTRAIT_TABLE_RATIO = 0.74;
const LANDSCAPE_TABLE_RATIO = 0.57;

export function ReadingBoard({ editor }: { editor: ReadingEditor }) {
  const { reading } = editor;
  if (!isReadingComplete(reading)) return <Redirect href={ROUTES.pick(reading.id)} />;
  return <CompleteBoard editor={editor} />;
}

function CompleteBoard({ editor }: { editor: ReadingEditor }) {
  const { reading, deck } = editor;
  const goBack = useGoBack();
  const leaveGuard = useLeaveGuard(editor.isDraft || editor.writeError !== null);
  const technique = useTechnique(reading);
  const isDealing = useLocalSearchParams().deal === 'true';
  const dealProgress = useDealProgress();
  const { isLandscape, ...tableSize } = useTableSize();
  const [sheet, setSheet] = useState<BoardSheet | null>(null);
  const openMeaning = useCallback((index: number) => setSheet({ name: 'meaning', index }), []);

  function leaveDeletedReading() {
    setSheet(null);
    leaveGuard.disable();
    goBack();
  }

  const header = (
    <BoardHeader
      reading={reading}
      onExport={() => setSheet({ name: 'export' })}
      onOpenMenu={() => setSheet({ name: 'menu' })}
    />
  );

  return (
    <Screen isFullWidth header={!isLandscape && header}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
        <BoardTable
          // Turning the phone resets the zoom.
          key={String(isLandscape)}
          {...tableSize}
          deck={deck}
          reading={reading}
          technique={technique}
          fillsHeight={isLandscape}
          dealProgress={isDealing ? dealProgress : undefined}
          onOpenMeaning={openMeaning}
        />
        <View className="flex-1">
          <View className="w-full max-w-content flex-1 self-center">
            {isLandscape && header}
            <TechniqueToolbar technique={technique} />
            <ResultList
              editor={editor}
              technique={technique}
              onOpenMeaning={openMeaning}
              onChooseSignificator={() => setSheet({ name: 'significator' })}
            />
          </View>
          <BoardFooter editor={editor} />
        </View>
      </View>
      {sheet && (
        <BoardSheets
          editor={editor}
          sheet={sheet}
          onChangeSheet={setSheet}
          onDeleted={leaveDeletedReading}
        />
      )}
      <LeaveReadingSheet editor={editor} leaveGuard={leaveGuard} />
    </Screen>
  );
}

/** The table lies above the results in portrait, and beside them in landscape. */
function useTableSize() {
  const dimensions = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = dimensions.width - insets.left - insets.right;
  const height = dimensions.height - insets.top;
  if (width > height) {
    return { isLandscape: true, width: width * LANDSCAPE_TABLE_RATIO, maxHeight: height };
  }
  const maxHeight = (height - insets.bottom - CONTROLS_HEIGHT) * PORTRAIT_TABLE_RATIO;
  return { isLandscape: false, width, maxHeight };
}
