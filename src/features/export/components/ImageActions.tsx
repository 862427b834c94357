import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextButton } from '@/components/common/TextButton';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { StorageFullError } from '@/domain/errors';
import type { SaveResult } from '@/domain/services/PhotoSaver';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { useServices } from '@/services/useServices';
import { showToast } from '@/state/toastStore';
import { exportStrings } from '@/strings/exports';

/** Share and Save to Photos. Both are disabled until the image has a `uri`. */
export function ImageActions({ uri }: { uri: string | undefined }) {
  const { photoSaver, sharing } = useServices();
  const [saveResult, setSaveResult] = useState<SaveResult>();
  const share = useSingleMutation((fileUri: string) => sharing.shareFile(fileUri, 'image/png'));
  const save = useSingleMutation((fileUri: string) => photoSaver.saveImage(fileUri), reportSave);
  const isSaved = saveResult === 'saved';

  function reportSave(result: SaveResult) {
    setSaveResult(result);
    if (result === 'saved') showToast(exportStrings.savedToPhotos);
  }

  function shareImage() {
    if (uri) share.run(uri);
  }

  function saveImage() {
    if (uri && !isSaved) save.run(uri);
  }

  return (
    <>
      {share.error && <ErrorBanner message={exportStrings.shareFailed} onRetry={shareImage} />}
      {save.error && (
        <ErrorBanner
          message={
            save.error instanceof StorageFullError
              ? exportStrings.noSpaceForImage
              : exportStrings.saveFailed
          }
          onRetry={saveImage}
        />
      )}
      {saveResult === 'denied' && <PhotosDeniedNotice onOpenSettings={photoSaver.openSettings} />}
      <View className="flex-row gap-2.5">
        <Button
          variant={isSaved ? 'tinted' : 'secondary'}
          icon={isSaved ? 'check' : 'download'}
          label={isSaved ? exportStrings.savedToPhotos : exportStrings.saveToPhotos}
          disabled={!uri}
          isBusy={save.isPending}
          onPress={saveImage}
          className="shrink grow"
        />
        <Button
          icon="share"
          label={exportStrings.share}
          disabled={!uri}
          isBusy={share.isPending}
          onPress={shareImage}
          className="shrink grow"
        />
      </View>
    </>
  );
}

function PhotosDeniedNotice({ onOpenSettings }: { onOpenSettings: () => void }) {
  useAnnouncement(exportStrings.photosDeniedTitle);
  return (
    <View role="alert" className="items-start rounded-2xl bg-selected px-4 pt-3">
      <AppText variant="bodyStrong">{exportStrings.photosDeniedTitle}</AppText>
      <AppText variant="label" tone="muted">
        {exportStrings.photosDeniedMessage}
      </AppText>
      <TextButton label={exportStrings.openSettings} onPress={onOpenSettings} />
    </View>
  );
}
