import { commonStrings } from '@/strings/common';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  cancelLabel?: string;
}

/** Asks a question. Its children are the buttons that answer it, above a Cancel button. */
export function ConfirmSheet({
  title,
  message,
  cancelLabel = commonStrings.cancel,
  onClose,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="muted" className="pb-1">
        {message}
      </AppText>
      {children}
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
