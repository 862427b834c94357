import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useReadingDeck } from '@/queries/decks';
import { significatorStrings } from '@/strings/readings';

import type { ReadingSetupValues } from '../services/readingSchemas';
import { getSignificatorName, SignificatorSheet } from './SignificatorSheet';

export function SignificatorField({ control }: { control: Control<ReadingSetupValues> }) {
  const { value, onChange } = useController({ control, name: 'significator' }).field;
  const deck = useReadingDeck(useWatch({ control, name: 'deckId' }));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="significator"
          title={significatorStrings.title}
          value={getSignificatorName(value)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <SignificatorSheet
          deck={deck}
          significator={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
