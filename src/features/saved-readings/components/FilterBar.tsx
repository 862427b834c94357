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
  const { data: storedClientNames = [] } = useClientNames();
  const { clientName: selectedName } = filter;
  // The selected client remains an option after the last of their readings is deleted.
  const clientNames = selectedName
    ? [
        selectedName,
        ...storedClientNames.filter((name) => getClientKey(name) !== getClientKey(selectedName)),
      ]
    : storedClientNames;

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
      {clientNames.length > 0 && (
        <FilterChip
          title={savedReadingsStrings.clientFilter}
          unfilteredLabel={savedReadingsStrings.allClients}
          options={clientNames.map((name) => ({ id: name, name }))}
          selectedId={selectedName}
          onChange={(clientName) => onChange({ clientName })}
        />
      )}
    </HorizontalScroller>
  );
}
