import { useEffect } from 'react';
import { AccessibilityInfo, Linking, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextButton } from '@/components/common/TextButton';
import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { StorageFullError } from '@/domain/errors';
import { useServices } from '@/services/useServices';
import { showToast } from '@/state/toastStore';
import { exportStrings } from '@/strings/exports';

import { useExclusiveMutation } from '../hooks/useExclusiveMutation';

/** Share and Save to Photos. Both are disabled until the image has a `uri`. */
export function ImageActions({ uri }: { uri: string | undefined }) {
  const { photoSaver, sharing } = useServices();
  const share = useExclusiveMutation((fileUri: string) => sharing.shareFile(fileUri, 'image/png'));
  const save = useExclusiveMutation((fileUri: string) => photoSaver.saveImage(fileUri));
  const isSaved = save.data === 'saved';

  function shareImage() {
    if (uri) share.mutate(uri);
  }

  function saveImage() {
    if (!uri || isSaved) return;
    save.mutate(uri, {
      onSuccess: (result) => result === 'saved' && showToast(exportStrings.savedToPhotos),
    });
  }

  return (
    <>
      {share.isError && <ErrorBanner message={exportStrings.shareFailed} onRetry={shareImage} />}
      {save.isError && (
        <ErrorBanner
          message={
            save.error instanceof StorageFullError
              ? exportStrings.noSpaceForImage
              : exportStrings.saveFailed
          }
          onRetry={saveImage}
        />
      )}
      {save.data === 'denied' && <PhotosDeniedNotice />}
      <View className="flex-row gap-2.5">
        <Button
          variant={isSaved ? 'tinted' : 'secondary'}
          icon={isSaved ? 'check' : 'download'}
          label={isSaved ? exportStrings.savedToPhotos : exportStrings.saveToPhotos}
          disabled={!uri}
          isBusy={save.isPending}
          onPress={saveImage}
          className="flex-[3]"
        />
        <Button
          icon="share"
          label={exportStrings.share}
          disabled={!uri}
          isBusy={share.isPending}
          onPress={shareImage}
          className="flex-[2]"
        />
      </View>
    </>
  );
}

function PhotosDeniedNotice() {
  useEffect(() => AccessibilityInfo.announceForAccessibility(exportStrings.photosDeniedTitle), []);
  return (
    <View role="alert" className="items-start rounded-2xl bg-selected px-4 pt-3">
      <AppText variant="bodyStrong">{exportStrings.photosDeniedTitle}</AppText>
      <AppText variant="label" tone="muted">
        {exportStrings.photosDeniedMessage}
      </AppText>
      <TextButton label={exportStrings.openSettings} onPress={() => Linking.openSettings()} />
    </View>
  );
}
