import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDealProgress } from '@/components/cards/DealAnimation';
import { Deferred } from '@/components/common/Deferred';
import { ROUTES } from '@/constants/routes';
import { isReadingComplete } from '@/domain/entities/Reading';
import { LeaveReadingSheet } from '@/features/readings/components/LeaveReadingSheet';
import type { ReadingEditor } from '@/features/readings/components/ReadingLoader';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { useTableSize } from '../hooks/useTableSize';
import { useTechnique } from '../hooks/useTechnique';
import { BoardFooter } from './BoardFooter';
import { BoardHeader } from './BoardHeader';
import { BoardSheets, type BoardSheet } from './BoardSheets';
import { BoardTable } from './BoardTable';
import { ResultList } from './ResultList';
import { TechniqueToolbar } from './TechniqueToolbar';

const SCREEN_OPTIONS = { orientation: 'default' } as const;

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
  const insets = useSafeAreaInsets();
  const tableSize = useTableSize();
  const { isLandscape, isExpanded } = tableSize;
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
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {!isLandscape && header}
      <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
        <BoardTable
          // A new size resets the zoom.
          key={tableSize.width}
          size={tableSize}
          deck={deck}
          reading={reading}
          technique={technique}
          dealProgress={isDealing ? dealProgress : undefined}
          onOpenMeaning={openMeaning}
        />
        {!isExpanded && (
          <View className="flex-1" style={{ paddingRight: insets.right }}>
            <View className="w-full max-w-content flex-1 self-center">
              {isLandscape && header}
              <TechniqueToolbar technique={technique} />
              {/* The list measures its rows on every change, which would delay the cards. */}
              <Deferred>
                <ResultList
                  editor={editor}
                  technique={technique}
                  onOpenMeaning={openMeaning}
                  onChooseSignificator={() => setSheet({ name: 'significator' })}
                />
              </Deferred>
            </View>
            <BoardFooter editor={editor} />
          </View>
        )}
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
    </View>
  );
}
