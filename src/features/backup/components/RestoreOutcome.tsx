import { useRouter } from 'expo-router';

import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import { ROUTES } from '@/constants/routes';
import type { RestoreResult } from '@/domain/backup/restoreBackup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { backupStrings } from '@/strings/backup';
import { commonStrings } from '@/strings/common';

import { BackupFrame } from './BackupFrame';
import { BackupIllustration } from './BackupIllustration';
import { CountList, type CountRow } from './CountList';

export function RestoreOutcome({ result }: { result: RestoreResult }) {
  const router = useRouter();
  const { addedCount, updatedCount, keptCount, writtenFileCount } = result;
  const hasChanges = addedCount + updatedCount + writtenFileCount > 0;
  const title = hasChanges ? backupStrings.restoredTitle : backupStrings.unchangedTitle;
  const rows: CountRow[] = [
    { icon: 'add', title: backupStrings.added, count: addedCount },
    { icon: 'swap', title: backupStrings.updated, count: updatedCount },
    { icon: 'check', title: backupStrings.kept, count: keptCount },
  ];
  useAnnouncement(title);

  return (
    <BackupFrame>
      <StateCard
        title={title}
        message={hasChanges ? backupStrings.restoredMessage : backupStrings.unchangedMessage}
        illustration={<BackupIllustration cardWidth={72} />}
      >
        {addedCount + updatedCount > 0 && (
          <CountList rows={rows.filter(({ count }) => count > 0)} />
        )}
        <Button label={commonStrings.done} onPress={() => router.dismissTo(ROUTES.home)} />
      </StateCard>
    </BackupFrame>
  );
}
