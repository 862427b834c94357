import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { backupStrings } from '@/strings/backup';
import { commonStrings } from '@/strings/common';

import { describeValidationError } from '../services/describeErrors';
import { BackupFrame } from './BackupFrame';

interface RefusedFileProps {
  error: Error;
  onPickFile: () => void;
  onClose: () => void;
}

export function RefusedFile({ error, onPickFile, onClose }: RefusedFileProps) {
  const { title, message } = describeValidationError(error);
  useAnnouncement(title);
  return (
    <BackupFrame>
      <StateCard icon="error" title={title} message={message}>
        <Button label={backupStrings.chooseAnotherFile} onPress={onPickFile} />
        <Button variant="secondary" label={commonStrings.cancel} onPress={onClose} />
        <AppText variant="caption" tone="muted" className="text-center">
          {backupStrings.nothingChanged}
        </AppText>
      </StateCard>
    </BackupFrame>
  );
}
