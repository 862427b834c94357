import { AppText } from '@/components/common/AppText';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TableSurface } from '@/components/common/TableSurface';
import { TextButton } from '@/components/common/TextButton';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import type { BackupArchive } from '@/domain/backup/openBackupArchive';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { backupStrings } from '@/strings/backup';

import { summarizeBackup } from '../services/summarizeBackup';
import { CountList } from './CountList';

export interface BackupSummaryProps {
  fileName: string;
  archive: BackupArchive;
  onPickFile: () => void;
}

export function BackupSummary({ fileName, archive, onPickFile }: BackupSummaryProps) {
  const { rows, missingImageCount } = summarizeBackup(archive);
  const backupTime = backupStrings.backupTime(archive.manifest.createdAt);
  useAnnouncement(`${backupStrings.backupFrom} ${backupTime}`);
  return (
    <>
      <TableSurface className="items-center gap-0.5 rounded-3xl px-4 py-5">
        <AppText variant="overline" tone="highlight">
          {backupStrings.backupFrom}
        </AppText>
        <AppText variant="title" tone="on-table" className="text-center">
          {backupTime}
        </AppText>
        <AppText variant="caption" tone="on-table-muted" numberOfLines={1} className="max-w-full">
          {fileName}
        </AppText>
      </TableSurface>
      <AppText variant="label" tone="muted">
        {backupStrings.mergeExplanation}
      </AppText>
      {missingImageCount > 0 && (
        <ErrorBanner message={backupStrings.missingImages(missingImageCount)} />
      )}
      <SectionTitle
        title={backupStrings.summaryTitle}
        trailing={<TextButton label={backupStrings.chooseAnotherFile} onPress={onPickFile} />}
      />
      {rows.length > 0 ? (
        <CountList rows={rows} />
      ) : (
        <AppText tone="muted">{backupStrings.emptyBackup}</AppText>
      )}
    </>
  );
}
