import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { updateDeckImport, type DeckImport } from '@/state/deckImportStore';
import { commonStrings } from '@/strings/common';
import { importStrings } from '@/strings/decks';

export function ImportProgress({ deckId, deckImport }: { deckId: string; deckImport: DeckImport }) {
  const { status, outcomes, photoCount } = deckImport;
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <AppText variant="bodyStrong">
          {importStrings.progress(Math.min(outcomes.length + 1, photoCount), photoCount)}
        </AppText>
        <ProgressBar
          label={importStrings.progressLabel}
          value={outcomes.length}
          maximum={photoCount}
        />
      </View>
      <Button
        variant="secondary"
        label={commonStrings.cancel}
        isBusy={status === 'cancelling'}
        onPress={() => updateDeckImport(deckId, { status: 'cancelling' })}
        className="min-w-[104px]"
      />
    </View>
  );
}
