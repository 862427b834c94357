export const settingsStrings = {
  title: 'Settings',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  defaultDeck: 'Default deck',
  readings: 'Readings',
  shuffleDefaults: 'Shuffle defaults',
  shuffleSummary: (passes: number, cut: boolean, fixedSeed: number | null) =>
    [
      `${passes} ${passes === 1 ? 'pass' : 'passes'}`,
      cut ? 'cut' : 'no cut',
      fixedSeed === null ? 'automatic seed' : `fixed seed ${fixedSeed}`,
    ].join(' · '),
  shuffleExplanation:
    'Every new reading starts from these. You can still change them before you deal.',
  exports: 'Exports',
  exportsDetail: 'Your name, image quality and paper size',
  widget: 'Home Screen widget',
  widgetDetail: 'Its deck, and how to add it',
  yourData: 'Your data',
  backup: 'Backup and restore',
  backupDetail: 'Keep a copy, or move to a new phone',
  about: 'About and privacy',
  reset: 'Reset all data',
  resetHeading: 'Start again from nothing',
  resetMessage:
    'This deletes every reading, your own decks and their images, your spreads, card notes, saved pairs, course progress and settings. It can’t be undone.',
  backUpFirst: 'Make a backup first',
  resetWord: 'RESET',
  resetLabel: 'Type RESET to confirm',
  resetButton: 'Delete everything',
  resetDone: 'All data has been deleted',
};
