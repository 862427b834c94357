export const meaningStrings = {
  title: 'Meanings',
  search: 'Name, number or keyword',
  listTitle: (cardNumber: number, cardName: string) => `${cardNumber} · ${cardName}`,
  aliases: (aliases: string[]) => `Also called ${aliases.join(', ')}`,
  foundInNotes: 'Found in your notes',
  noResultsTitle: 'No card matches',
  noResultsMessage: 'Try a name, a number from 1 to 36, or a word such as “travel”.',
  showAll: 'Show all cards',
  notesFailed: 'Your notes and keywords didn’t load.',
  previousCard: 'Previous card',
  nextCard: 'Next card',
  enlarge: (cardName: string) => `Enlarge ${cardName}`,
  inDeck: (cardName: string, deckName: string) => `${cardName} in ${deckName}`,
  inEachDeck: 'In each deck',
  withOtherCards: 'With other cards',
  add: 'Add',
  edit: 'Edit',
};

export const combinationStrings = {
  order: 'Order',
  first: (cardName: string) => `${cardName} first`,
  second: (cardName: string) => `${cardName} second`,
  asSubject: (cardName: string) =>
    `The subject is the ${cardName}, described by the card that follows.`,
  asModifier: (cardName: string) => `The first card is the subject, described by the ${cardName}.`,
};

export const cardNoteStrings = {
  subtitle: 'Saved as you type',
  title: (cardName: string) => `Notes on ${cardName}`,
  keywords: 'Your keywords',
  keywordsPlaceholder: 'Words from your own school',
  keywordsHint: 'Put a comma between them. They show with this card in every reading.',
  tooManyKeywords: (limit: number) => `Keep this to ${limit} keywords.`,
  keywordTooLong: (limit: number) =>
    `Keep each keyword to ${limit} characters, with a comma between them.`,
  textPlaceholder: 'What has this card meant in your readings?',
  leaveTitle: 'Your latest changes aren’t saved',
  leaveMessage: 'If you leave now, this card keeps the last version that was saved.',
  leaveAnyway: 'Leave anyway',
};
