import { ErrorBanner } from '@/components/common/WriteErrorBanner';
import { StorageFullError, UnreadableImageError } from '@/domain/errors';
import { slotStrings } from '@/strings/decks';
import { errorStrings } from '@/strings/errors';

interface ImageErrorBannerProps {
  error: Error | null;
  /** Shown for every error except a full disk. */
  fallbackMessage?: string;
  onRetry?: () => void;
}

/** Renders nothing while `error` is null. */
export function ImageErrorBanner({ error, fallbackMessage, onRetry }: ImageErrorBannerProps) {
  if (!error) return null;
  return <ErrorBanner message={getMessage(error, fallbackMessage)} onRetry={onRetry} />;
}

function getMessage(error: Error, fallbackMessage?: string): string {
  if (error instanceof StorageFullError) return slotStrings.storageFull;
  if (fallbackMessage) return fallbackMessage;
  return error instanceof UnreadableImageError ? slotStrings.unreadable : errorStrings.writeFailed;
}
