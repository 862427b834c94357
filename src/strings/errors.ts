export const errorStrings = {
  goHome: 'Go to Home',
  loadTitle: 'This didn’t load',
  loadMessage: 'Nothing has been lost. Try again in a moment.',
  writeFailed: 'That change couldn’t be stored.',
  readingWriteFailed: 'Your last change to a reading couldn’t be stored.',
  reloadFailed: 'Your changes are stored, but this screen didn’t refresh.',
  storageFull: 'Your phone is out of space. Free some, then retry.',
  notFoundTitle: 'Nothing on this table',
  notFoundMessage: 'The link may be wrong, or what it pointed to has been deleted.',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen hit a snag. Your readings and decks are safe.',
  databaseTitle: 'Your readings didn’t open',
  databaseMessage: 'Nothing has been deleted. Check that your phone has free space, then retry.',
  newerDatabaseMessage:
    'They were stored by a newer version of Clover & Key. Update the app to open them. Nothing has been deleted.',
};
