import { Header } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryBoundary';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import type { Card } from '@/domain/entities/Card';
import { useCardNotes } from '@/queries/cardNotes';
import { cardNoteStrings } from '@/strings/meanings';

import { CardLoader } from '../components/CardLoader';
import { CardNoteEditor } from '../components/CardNoteEditor';

export function CardNotesScreen() {
  return <CardLoader Content={CardNotesContent} />;
}

function CardNotesContent({ card }: { card: Card }) {
  const notesQuery = useCardNotes();
  const header = (
    <Header title={cardNoteStrings.title(card.name)} subtitle={cardNoteStrings.subtitle} />
  );

  // An editor that opened empty before the notes loaded would overwrite the stored note.
  if (!notesQuery.data) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={notesQuery} />
      </ScrollScreen>
    );
  }

  const storedNote = notesQuery.data.find(({ cardNumber }) => cardNumber === card.number);
  return <CardNoteEditor key={card.number} header={header} card={card} storedNote={storedNote} />;
}
