import { useMemo } from 'react';

import { HorizontalScroller } from '@/components/common/HorizontalScroller';
import { getClientKey } from '@/domain/readings/readingSearch';
import type { ReadingFilter } from '@/domain/repositories/ReadingRepository';
import { useDecks } from '@/queries/decks';
import { useClientNames } from '@/queries/readingLists';
import { useSpreads } from '@/queries/spreads';
import { savedReadingsStrings } from '@/strings/savedReadings';

import { FilterChip } from './FilterChip';

interface FilterBarProps {
  filter: ReadingFilter;
  onChange: (changes: ReadingFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const spreads = useSpreads();
  const decks = useDecks();
  const clientNames = useClientNames().data;
  const clientOptions = useMemo(
    () => createClientOptions(clientNames ?? [], filter.clientName),
    [clientNames, filter.clientName],
  );

  return (
    <HorizontalScroller>
      <FilterChip
        title={savedReadingsStrings.spreadFilter}
        unfilteredLabel={savedReadingsStrings.allSpreads}
        options={spreads}
        selectedId={filter.spreadId}
        onChange={(spreadId) => onChange({ spreadId })}
      />
      <FilterChip
        title={savedReadingsStrings.deckFilter}
        unfilteredLabel={savedReadingsStrings.allDecks}
        options={decks}
        selectedId={filter.deckId}
        onChange={(deckId) => onChange({ deckId })}
      />
      {clientOptions.length > 0 && (
        <FilterChip
          title={savedReadingsStrings.clientFilter}
          unfilteredLabel={savedReadingsStrings.allClients}
          options={clientOptions}
          selectedId={filter.clientName}
          onChange={(clientName) => onChange({ clientName })}
        />
      )}
    </HorizontalScroller>
  );
}

/** Sorts by name. `selectedName` remains an option after the client's last reading is deleted. */
function createClientOptions(clientNames: string[], selectedName = '') {
  const selectedKey = getClientKey(selectedName);
  return [selectedName, ...clientNames.filter((name) => getClientKey(name) !== selectedKey)]
    .filter(Boolean)
    .sort(new Intl.Collator('en-GB').compare)
    .map((name) => ({ id: name, name }));
}
