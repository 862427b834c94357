export const aboutStrings = {
  title: 'About and privacy',
  version: (version: string) => `Version ${version}`,
  reflectionTitle: 'For reflection',
  reflection:
    'The cards are a way to think things over. They are no substitute for medical, legal or financial advice.',
  privacy: 'Your privacy',
  nothingCollectedTitle: 'Nothing is collected',
  nothingCollected:
    'There is no account, no advertising and no tracking. The app never goes online.',
  storedTitle: 'Stored on this phone',
  stored:
    'Your readings, client names, notes, decks, spreads, progress and settings stay in the app’s private storage. The widget keeps small copies of its deck’s cards.',
  systemBackupTitle: 'Your phone’s own backup',
  iosBackup:
    'If you back up your iPhone to iCloud or a computer, that backup includes this app’s data. We can’t see it.',
  androidBackup:
    'Android’s backup leaves this app out. Use Backup and restore in Settings before you change phones.',
  sharingTitle: 'Shared only by you',
  sharing: 'An export or a backup file goes only where you send it.',
  rights: 'Image rights',
  credits: 'Credits and licences',
  creditList: [
    { licenseId: 'fraunces', name: 'Fraunces', use: 'Headings · Open Font License' },
    { licenseId: 'figtree', name: 'Figtree', use: 'Text · Open Font License' },
    { licenseId: 'feather', name: 'Feather', use: 'Icons by Cole Bemis · MIT' },
    { licenseId: 'court-cards', name: 'Court cards', use: 'Heirloom, after Adrian Kennard · CC0' },
    {
      licenseId: 'im-fell-english-sc',
      name: 'IM Fell English SC',
      use: 'Card lettering · Open Font License',
    },
    {
      licenseId: 'abril-fatface',
      name: 'Abril Fatface',
      use: 'Card lettering · Open Font License',
    },
    { licenseId: 'cinzel', name: 'Cinzel', use: 'Card lettering · Open Font License' },
    { licenseId: 'young-serif', name: 'Young Serif', use: 'Card lettering · Open Font License' },
    { licenseId: 'libraries', name: 'Open-source software', use: 'React Native, Expo and others' },
  ],
};
