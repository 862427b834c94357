import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../common/AppText';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="label" tone="danger">
      {message}
    </AppText>
  );
}
