import type { BackupArchive } from '@/domain/backup/openBackupArchive';
import { backupStrings } from '@/strings/backup';

import type { CountRow } from '../components/CountList';

export function summarizeBackup({ manifest, records, imageFileNames }: BackupArchive) {
  const images = records.decks.flatMap((deck) => Object.values(deck.imagesBySlot));
  const imageCount = images.filter((image) => image && imageFileNames.has(image.fileName)).length;
  const rows: CountRow[] = [
    { icon: 'saved', title: backupStrings.readings, count: manifest.readingCount },
    { icon: 'decks', title: backupStrings.decks, count: records.decks.length },
    { icon: 'image', title: backupStrings.deckImages, count: imageCount },
    { icon: 'spreads', title: backupStrings.spreads, count: records.spreads.length },
    { icon: 'meanings', title: backupStrings.cardNotes, count: records.cardNotes.length },
    { icon: 'combinations', title: backupStrings.savedPairs, count: records.savedPairs.length },
    { icon: 'course', title: backupStrings.lessons, count: records.lessonCompletions.length },
    { icon: 'check', title: backupStrings.practice, count: records.practiceRecords.length },
    {
      icon: 'settings',
      title: backupStrings.settings,
      count: Object.keys(records.settings).length,
    },
  ];
  return {
    rows: rows.filter(({ count }) => count > 0),
    missingImageCount: images.length - imageCount,
  };
}
