import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { ROUTES } from '@/constants/routes';
import type { ReadingEditor } from '@/features/readings/components/ReadingLoader';
import { getSignificatorName } from '@/features/readings/components/SignificatorSheet';
import { boardStrings } from '@/strings/board';
import { significatorStrings } from '@/strings/readings';

interface BoardMenuSheetProps {
  editor: ReadingEditor;
  onChooseSignificator: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function BoardMenuSheet({
  editor,
  onChooseSignificator,
  onDelete,
  onClose,
}: BoardMenuSheetProps) {
  const router = useRouter();
  const { reading, deck } = editor;
  const { shuffle } = reading;

  function correctCards() {
    onClose();
    router.navigate(ROUTES.pick(reading.id));
  }

  return (
    <Sheet title={boardStrings.menuTitle} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="timing"
          title={boardStrings.drawn}
          value={format(reading.createdAt, 'd MMMM yyyy, HH:mm')}
        />
        <ListRow icon="decks" title={boardStrings.deck} value={deck.name} />
        {shuffle && (
          <ListRow
            icon="seed"
            title={boardStrings.seed(shuffle.seed)}
            description={boardStrings.shuffleSummary(shuffle.passes, shuffle.cut)}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="significator"
          title={significatorStrings.title}
          value={getSignificatorName(reading.significator)}
          onPress={onChooseSignificator}
        />
        {reading.mode === 'manual' && (
          <ListRow icon="swap" title={boardStrings.correctCards} onPress={correctCards} />
        )}
        {(editor.isDraft || reading.status === 'saved') && (
          <ListRow
            icon="delete"
            title={boardStrings.deleteReading}
            isDestructive
            onPress={onDelete}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
