import { format } from 'date-fns/format';

import type { BackupErrorReason } from '@/domain/backup/BackupError';

import { formatCount } from './formatCount';

const formatTime = (timestamp: number) => format(timestamp, "d MMMM yyyy 'at' HH:mm");

export const backupStrings = {
  title: 'Backup and restore',
  lastBackup: 'Last backup',
  lastBackupTime: (timestamp: number | null) =>
    timestamp === null ? 'None yet' : formatTime(timestamp),
  makeBackup: 'Make a backup',
  fileName: (date: Date) => `Clover and Key backup ${format(date, 'yyyy-MM-dd')}.zip`,
  contentsTitle: 'Everything in one file',
  contentsDetail: 'Readings, your decks and their images, spreads, notes, progress and settings.',
  storageTitle: 'Keep it off this phone',
  storageDetail: 'Save it to a computer or a cloud drive. It’s only a backup once it’s there.',
  privacyTitle: 'Keep it to yourself',
  privacyDetail: 'It has no password, and holds client names and private notes.',
  restoreFromBackup: 'Restore from a backup',

  writingTitle: 'Making your backup',
  writingMessage: 'Next, you’ll choose where to keep it.',
  validatingTitle: 'Checking the backup',
  validatingMessage: 'Nothing changes until you’ve seen what’s inside.',
  restoringTitle: 'Restoring',
  restoringMessage: 'Keep the app open. If you stop, everything stays as it was.',
  percentage: (percent: number) => `${percent}%`,
  stop: 'Stop',
  leaveTitle: 'Stop and leave?',
  leaveMessage: 'This hasn’t finished yet. Everything on this phone will stay as it was.',
  stopAndLeave: 'Stop and leave',
  keepGoing: 'Keep going',

  backupFrom: 'Backup from',
  backupTime: formatTime,
  summaryTitle: 'What it holds',
  readings: 'Readings',
  decks: 'Your decks',
  deckImages: 'Deck images',
  spreads: 'Your spreads',
  cardNotes: 'Card notes',
  savedPairs: 'Saved pairs',
  lessons: 'Lessons finished',
  practice: 'Cards practised',
  settings: 'Settings',
  emptyBackup: 'Nothing had been saved when this backup was made.',
  missingImages: (count: number) =>
    `${formatCount(count, 'image')} had already gone missing when this backup was made.`,
  mergeExplanation:
    'Restoring adds to this phone and deletes nothing. Where both have the same thing, the newer one is kept.',
  restore: 'Restore',

  restoredTitle: 'Backup restored',
  restoredMessage: 'Everything is back on your table.',
  unchangedTitle: 'Already up to date',
  unchangedMessage: 'This phone has everything in the backup, so nothing was changed.',
  added: 'Items added',
  updated: 'Items updated',
  kept: 'Already here',

  chooseAnotherFile: 'Choose another file',
  nothingChanged: 'Nothing on this phone was changed.',
  backupFailed: 'The backup couldn’t be made.',
  restoreFailed: 'The backup couldn’t be restored.',
};

export const backupFailureStrings: Partial<Record<BackupErrorReason, string>> = {
  tooLarge: 'Your decks and readings come to more than 2 GB, the most that a backup can hold.',
  tooManyReadings: 'You have more than 100,000 readings, the most that a backup can hold.',
  invalidRecord: 'The backup wasn’t made, because something stored on this phone is damaged.',
  repeatedCard: 'The backup wasn’t made, because a reading has the same card twice.',
};

export const refusalStrings = {
  foreign: {
    title: 'This isn’t a Clover & Key backup',
    message: 'Look for a zip file whose name starts with “Clover and Key backup”.',
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'Its end is missing. It may not have finished copying, so try downloading it again.',
  },
  corrupt: {
    title: 'This backup is damaged',
    message: 'Part of it is missing or has changed since it was made. Try another copy.',
  },
  encrypted: {
    title: 'This file has a password',
    message: 'Choose the original backup, or zip it again without a password.',
  },
  newerVersion: {
    title: 'Update the app first',
    message: 'This backup was made by a newer version of Clover & Key.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: 'A backup can hold up to 2 GB once unpacked, with no single item over 32 MB.',
  },
  tooManyReadings: {
    title: 'This backup has too many readings',
    message: 'A backup can hold up to 100,000.',
  },
  unsafePath: {
    title: 'This file isn’t safe to open',
    message: 'Something in it points to a place outside the backup.',
  },
  repeatedCard: {
    title: 'A reading has the same card twice',
    message: 'That can’t happen in a real deal, so this backup has been altered. Try another copy.',
  },
  invalidRecord: {
    title: 'Something in this backup isn’t valid',
    message: 'It has details that the app can’t store, such as an unknown card or overlong text.',
  },
  missingReference: {
    title: 'A deck or spread is missing',
    message: 'A reading uses a deck or spread that isn’t in this backup or built into the app.',
  },
  storageFull: {
    title: 'Your phone is out of space',
    message: 'Free some space, then choose the file again.',
  },
  unreadable: {
    title: 'This file didn’t open',
    message: 'If it’s in a cloud drive, download it to this phone and choose it again.',
  },
};
