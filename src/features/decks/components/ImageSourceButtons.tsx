import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { deckStrings } from '@/strings/decks';

interface ImageSourceButtonsProps {
  isImportBusy?: boolean;
  onImport: () => void;
  onScan: () => void;
}

export function ImageSourceButtons({ isImportBusy, onImport, onScan }: ImageSourceButtonsProps) {
  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        icon="image"
        label={deckStrings.import}
        isBusy={isImportBusy}
        onPress={onImport}
        className="flex-1"
      />
      <Button
        icon="camera"
        label={deckStrings.scan}
        disabled={isImportBusy}
        onPress={onScan}
        className="flex-1"
      />
    </View>
  );
}
