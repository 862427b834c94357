import { formatCount } from './formatCount';

export const savedReadingsStrings = {
  title: 'Saved Readings',
  readingCount: (count: number) => formatCount(count, 'reading'),
  search: 'Search questions, names, notes',
  spreadFilter: 'Filter by spread',
  allSpreads: 'All spreads',
  deckFilter: 'Filter by deck',
  allDecks: 'All decks',
  clientFilter: 'Filter by client',
  allClients: 'All clients',
  emptyTitle: 'No readings yet',
  emptyMessage: 'Readings you save stay here, ready to open and read again.',
  noResultsTitle: 'No readings match',
  noResultsMessage: 'Try another word, a card’s name or fewer filters.',
  showAll: 'Show all readings',
  refreshFailed: 'Some readings didn’t load.',
};
