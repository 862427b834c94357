import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { CardRow } from '@/components/cards/CardRow';
import { NumberBadge } from '@/components/cards/NumberBadge';
import { AppText } from '@/components/common/AppText';
import type { ReadingEditor } from '@/features/readings/components/ReadingLoader';
import { GUTTER } from '@/theme/metrics';

import type { TechniqueState } from '../hooks/useTechnique';
import { listCardRows, listTechniqueRows, type ResultRow } from '../services/resultRows';
import { ReadingNotes, ReadingQuestion } from './ReadingTexts';
import { ResultHeader } from './ResultHeader';

interface ResultListProps {
  editor: ReadingEditor;
  technique: TechniqueState;
  onOpenMeaning: (index: number) => void;
  onChooseSignificator: () => void;
}

/** Lists the result of the active technique, or the cards and notes when there is none. */
export function ResultList({
  editor,
  technique,
  onOpenMeaning,
  onChooseSignificator,
}: ResultListProps) {
  const { reading, deck } = editor;
  const { techniqueId, result } = technique;
  const rows = techniqueId ? listTechniqueRows(reading.placements, result) : listCardRows(reading);

  const header = techniqueId ? (
    <ResultHeader
      editor={editor}
      techniqueId={techniqueId}
      technique={technique}
      rows={rows}
      onChooseSignificator={onChooseSignificator}
    />
  ) : (
    <ReadingQuestion question={reading.question} />
  );

  function renderRow({ item: row }: { item: ResultRow }) {
    const { groupTitle, badgeNumber, positionIndex, meaning, ...rowProps } = row;
    return (
      <View>
        {groupTitle && (
          <AppText variant="overline" tone="accent" className="pb-1 pt-3">
            {groupTitle}
          </AppText>
        )}
        <CardRow
          {...rowProps}
          deck={deck}
          trailing={
            badgeNumber > 0 && <NumberBadge value={badgeNumber} size={22} variant="highlight" />
          }
          onPress={() => onOpenMeaning(positionIndex)}
        />
        {meaning && <AppText className="pb-3">{meaning}</AppText>}
      </View>
    );
  }

  return (
    <FlashList
      key={techniqueId}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={
        techniqueId ? null : (
          <ReadingNotes notes={reading.notes} privateNotes={reading.privateNotes} />
        )
      }
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER }}
    />
  );
}
