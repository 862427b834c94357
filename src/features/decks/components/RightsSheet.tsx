import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { useUpdateSettings } from '@/queries/settings';
import { commonStrings } from '@/strings/common';
import { rightsStrings } from '@/strings/decks';

interface RightsSheetProps {
  onAcknowledged?: () => void;
  onClose: () => void;
}

export function RightsSheet({ onAcknowledged, onClose }: RightsSheetProps) {
  const [isChecked, setIsChecked] = useState(false);
  const update = useUpdateSettings();
  const acknowledge = () =>
    update.mutate({ rightsAcknowledged: true }, { onSuccess: onAcknowledged });

  return (
    <Sheet title={rightsStrings.title} onClose={onClose}>
      <AppText tone="muted">{rightsStrings.message}</AppText>
      <Pressable
        role="checkbox"
        aria-label={rightsStrings.checkbox}
        aria-checked={isChecked}
        onPress={() => setIsChecked(!isChecked)}
        className="flex-row items-center gap-3 rounded-2xl border border-border bg-surface p-4 active:opacity-70"
      >
        <View
          className={`h-7 w-7 items-center justify-center rounded-lg border-2 ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
        >
          {isChecked && <Icon name="check" size={18} tone="on-primary" />}
        </View>
        <AppText variant="bodyStrong" className="flex-1">
          {rightsStrings.checkbox}
        </AppText>
      </Pressable>
      <WriteErrorBanner error={update.error} onRetry={acknowledge} />
      <Button
        label={commonStrings.continue}
        disabled={!isChecked}
        isBusy={update.isPending}
        onPress={acknowledge}
      />
    </Sheet>
  );
}
