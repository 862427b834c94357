import type { ReactNode } from 'react';

import { KeywordList } from '@/components/cards/KeywordList';
import { Button } from '@/components/common/Button';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { TextField } from '@/components/forms/TextField';
import type { Card } from '@/domain/entities/Card';
import { MAX_CARD_NOTE_LENGTH, type CardNote } from '@/domain/entities/CardNote';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { cardStrings } from '@/strings/cards';
import { commonStrings } from '@/strings/common';
import { cardNoteStrings } from '@/strings/meanings';

import { useCardNoteEditor } from '../hooks/useCardNoteEditor';

interface CardNoteEditorProps {
  header: ReactNode;
  card: Card;
  storedNote?: CardNote;
}

export function CardNoteEditor({ header, card, storedNote }: CardNoteEditorProps) {
  const goBack = useGoBack();
  const editor = useCardNoteEditor(
    storedNote ?? { cardNumber: card.number, text: '', keywords: [] },
  );
  const leaveGuard = useLeaveGuard(editor.hasUnsavedChanges);

  const footer = (
    <>
      <WriteErrorBanner error={editor.writeError} onRetry={editor.retryWrite} />
      <Button label={commonStrings.done} onPress={goBack} />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <TextField
        label={cardStrings.yourNotes}
        placeholder={cardNoteStrings.textPlaceholder}
        characterLimit={MAX_CARD_NOTE_LENGTH}
        multiline
        minHeight={200}
        {...editor.textField}
      />
      <TextField
        label={cardNoteStrings.keywords}
        placeholder={cardNoteStrings.keywordsPlaceholder}
        hint={cardNoteStrings.keywordsHint}
        autoCapitalize="none"
        multiline
        {...editor.keywordsField}
      />
      <KeywordList keywords={card.keywords} personalKeywords={editor.keywords} />
      <DiscardSheet
        leaveGuard={leaveGuard}
        title={cardNoteStrings.leaveTitle}
        message={cardNoteStrings.leaveMessage}
        discardLabel={cardNoteStrings.leaveAnyway}
      />
    </ScrollScreen>
  );
}
