import { ExportSheet } from '@/features/export/components/ExportSheet';
import { DeleteReadingSheet } from '@/features/readings/components/DeleteReadingSheet';
import type { ReadingEditor } from '@/features/readings/components/ReadingLoader';
import { SignificatorSheet } from '@/features/readings/components/SignificatorSheet';
import { getReadingTitle } from '@/features/readings/services/getReadingTitle';

import { BoardMenuSheet } from './BoardMenuSheet';
import { PositionMeaningSheet } from './PositionMeaningSheet';

export type BoardSheet =
  { name: 'menu' | 'significator' | 'delete' | 'export' } | { name: 'meaning'; index: number };

interface BoardSheetsProps {
  editor: ReadingEditor;
  sheet: BoardSheet;
  onChangeSheet: (sheet: BoardSheet | null) => void;
  onDeleted: () => void;
}

export function BoardSheets({ editor, sheet, onChangeSheet, onDeleted }: BoardSheetsProps) {
  const { reading, deck } = editor;
  const onClose = () => onChangeSheet(null);

  switch (sheet.name) {
    case 'meaning':
      return (
        <PositionMeaningSheet deck={deck} reading={reading} index={sheet.index} onClose={onClose} />
      );
    case 'menu':
      return (
        <BoardMenuSheet
          editor={editor}
          onChooseSignificator={() => onChangeSheet({ name: 'significator' })}
          onDelete={() => onChangeSheet({ name: 'delete' })}
          onClose={onClose}
        />
      );
    case 'significator':
      return (
        <SignificatorSheet
          deck={deck}
          significator={reading.significator}
          onChange={(significator) => editor.update({ significator })}
          onClose={onClose}
        />
      );
    case 'export':
      return <ExportSheet reading={reading} deck={deck} onClose={onClose} />;
    case 'delete':
      return (
        <DeleteReadingSheet
          readingId={reading.id}
          readingTitle={getReadingTitle({ ...reading, spreadName: reading.spread.name })}
          onDeleted={onDeleted}
          onClose={onClose}
        />
      );
  }
}
