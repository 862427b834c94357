import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { TextField } from '@/components/forms/TextField';
import {
  MAX_CLIENT_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUESTION_LENGTH,
} from '@/domain/entities/Reading';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { commonStrings } from '@/strings/common';
import { notesStrings, setupStrings } from '@/strings/readings';

import { ReadingLoader, type ReadingEditor } from '../components/ReadingLoader';

const CHARACTER_LIMITS = {
  notes: MAX_NOTES_LENGTH,
  privateNotes: MAX_NOTES_LENGTH,
  question: MAX_QUESTION_LENGTH,
  clientName: MAX_CLIENT_NAME_LENGTH,
};
type FieldName = keyof typeof CHARACTER_LIMITS;

export function NotesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} Content={NotesContent} />;
}

function NotesContent({ editor }: { editor: ReadingEditor }) {
  const goBack = useGoBack();
  // Text past its limit stays on screen to be shortened, and is not stored until it fits.
  const [overlongTexts, setOverlongTexts] = useState<Partial<Record<FieldName, string>>>({});
  const leaveGuard = useLeaveGuard(Object.values(overlongTexts).some(Boolean));

  function getFieldProps(name: FieldName) {
    const characterLimit = CHARACTER_LIMITS[name];
    return {
      characterLimit,
      value: overlongTexts[name] ?? editor.reading[name],
      error: overlongTexts[name] && commonStrings.tooLong(characterLimit),
      onChangeText(text: string) {
        const isOverlong = text.length > characterLimit;
        setOverlongTexts({ ...overlongTexts, [name]: isOverlong ? text : undefined });
        if (!isOverlong) editor.update({ [name]: text });
      },
    };
  }

  return (
    <ScrollScreen
      header={<Header title={notesStrings.title} subtitle={notesStrings.subtitle} />}
      footer={
        <>
          <WriteErrorBanner error={editor.writeError} onRetry={editor.retryWrite} />
          <Button label={commonStrings.done} onPress={goBack} />
        </>
      }
    >
      <TextField
        label={notesStrings.notes}
        placeholder={notesStrings.notesPlaceholder}
        hint={notesStrings.notesHint}
        multiline
        minHeight={220}
        {...getFieldProps('notes')}
      />
      <TextField
        label={notesStrings.privateNotes}
        placeholder={notesStrings.privateNotesPlaceholder}
        hint={notesStrings.privateNotesHint}
        multiline
        minHeight={110}
        {...getFieldProps('privateNotes')}
      />
      <TextField label={setupStrings.question} multiline {...getFieldProps('question')} />
      <TextField
        label={setupStrings.client}
        autoCapitalize="words"
        {...getFieldProps('clientName')}
      />
      <DiscardSheet
        leaveGuard={leaveGuard}
        title={notesStrings.overLimitTitle}
        message={notesStrings.overLimitMessage}
        discardLabel={notesStrings.leaveAnyway}
      />
    </ScrollScreen>
  );
}
