import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { TableSurface } from '@/components/common/TableSurface';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { useSettings } from '@/queries/settings';
import { backupStrings } from '@/strings/backup';

import { describeBackupError } from '../services/describeErrors';
import { BackupFrame } from './BackupFrame';
import { BackupIllustration } from './BackupIllustration';

interface BackupOverviewProps {
  backupError: Error | null;
  isPickingFile: boolean;
  onBackUp: () => void;
  onPickFile: () => void;
}

export function BackupOverview(props: BackupOverviewProps) {
  const { backupError, isPickingFile, onBackUp, onPickFile } = props;
  const { lastBackupAt } = useSettings();
  return (
    <BackupFrame
      footer={
        <>
          {backupError && (
            <ErrorBanner message={describeBackupError(backupError)} onRetry={onBackUp} />
          )}
          <Button
            icon="share"
            label={backupStrings.makeBackup}
            disabled={isPickingFile}
            onPress={onBackUp}
          />
          <Button
            variant="secondary"
            icon="download"
            label={backupStrings.restoreFromBackup}
            isBusy={isPickingFile}
            onPress={onPickFile}
          />
        </>
      }
    >
      <TableSurface className="items-center rounded-3xl px-4 py-5">
        <BackupIllustration cardWidth={84} />
        <AppText variant="overline" tone="highlight" className="pb-0.5 pt-4">
          {backupStrings.lastBackup}
        </AppText>
        <AppText variant="title" tone="on-table" className="text-center">
          {backupStrings.lastBackupTime(lastBackupAt)}
        </AppText>
      </TableSurface>
      <RowGroup>
        <ListRow
          icon="backup"
          title={backupStrings.contentsTitle}
          description={backupStrings.contentsDetail}
        />
        <ListRow
          icon="widget"
          title={backupStrings.storageTitle}
          description={backupStrings.storageDetail}
        />
        <ListRow
          icon="private"
          title={backupStrings.privacyTitle}
          description={backupStrings.privacyDetail}
        />
      </RowGroup>
    </BackupFrame>
  );
}
