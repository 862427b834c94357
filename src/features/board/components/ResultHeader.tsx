import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { MAX_NOTES_LENGTH } from '@/domain/entities/Reading';
import type { TechniqueId } from '@/domain/entities/Spread';
import { TECHNIQUES } from '@/domain/techniques/techniques';
import type { ReadingEditor } from '@/features/readings/components/ReadingLoader';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { showToast } from '@/state/toastStore';
import { boardStrings } from '@/strings/board';
import { techniqueStrings } from '@/strings/techniques';

import type { TechniqueState } from '../hooks/useTechnique';
import { getResultExplanation, getResultTitle } from '../services/describeResult';
import { appendResultToNotes, type ResultRow } from '../services/resultRows';

interface ResultHeaderProps {
  editor: ReadingEditor;
  techniqueId: TechniqueId;
  technique: TechniqueState;
  rows: ResultRow[];
  onChooseSignificator: () => void;
}

export function ResultHeader(props: ResultHeaderProps) {
  const { editor, techniqueId, technique, rows } = props;
  const { reading } = editor;
  const [rejectedNotes, setRejectedNotes] = useState<string>();
  const title = getResultTitle(techniqueId, technique.result, reading);
  const { optionLabels } = techniqueStrings[techniqueId];
  const buildExtendedNotes = () => appendResultToNotes(reading.notes, title, rows);
  const isRejected = rejectedNotes !== undefined && rejectedNotes === buildExtendedNotes();
  useAnnouncement(title);

  function addToNotes() {
    const extendedNotes = buildExtendedNotes();
    if (extendedNotes.length > MAX_NOTES_LENGTH) return setRejectedNotes(extendedNotes);
    editor.update({ notes: extendedNotes });
    showToast(boardStrings.addedToNotes);
  }

  return (
    <View className="gap-2 py-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="label" tone="muted">
            {getResultExplanation(techniqueId, technique.result)}
          </AppText>
        </View>
        {rows.length > 0 && (
          <IconButton icon="addToNotes" label={boardStrings.addToNotes} onPress={addToNotes} />
        )}
      </View>
      {isRejected && <ErrorBanner message={boardStrings.notesFull} />}
      {optionLabels && technique.option && (
        <SegmentedControl
          label={boardStrings.variant}
          options={optionLabels}
          value={technique.option}
          onChange={technique.selectOption}
        />
      )}
      {TECHNIQUES[techniqueId].origin === 'significator' && (
        <Button
          variant="tinted"
          icon="significator"
          label={
            reading.significator === null
              ? boardStrings.chooseSignificator
              : boardStrings.changeSignificator
          }
          onPress={props.onChooseSignificator}
        />
      )}
    </View>
  );
}
