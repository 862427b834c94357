import { View } from 'react-native';

import { StorageFullError } from '@/domain/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { commonStrings } from '@/strings/common';
import { errorStrings } from '@/strings/errors';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface WriteErrorBannerProps {
  error: Error | null;
  onRetry: () => void;
}

/** Renders nothing while `error` is null. */
export function WriteErrorBanner({ error, onRetry }: WriteErrorBannerProps) {
  if (!error) return null;
  const isStorageFull = error instanceof StorageFullError;
  return (
    <ErrorBanner
      message={isStorageFull ? errorStrings.storageFull : errorStrings.writeFailed}
      onRetry={onRetry}
    />
  );
}

export function ErrorBanner({ message, onRetry }: { message: string; onRetry?: () => void }) {
  useAnnouncement(message);
  return (
    <View
      role="alert"
      className="min-h-12 flex-row items-center gap-3 rounded-2xl bg-danger-surface px-4 py-1"
    >
      <Icon name="error" tone="danger" />
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="flex-1 py-1.5">
        {message}
      </AppText>
      {onRetry && <TextButton label={commonStrings.retry} onPress={onRetry} />}
    </View>
  );
}
