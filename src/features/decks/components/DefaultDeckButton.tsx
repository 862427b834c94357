import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import type { Deck } from '@/domain/entities/Deck';
import { deckStrings } from '@/strings/decks';

import { useDefaultDeckChoice } from '../hooks/useDefaultDeckChoice';

/** Makes a complete deck the default, or says that it already is. */
export function DefaultDeckButton({ deck }: { deck: Deck }) {
  const { isDefault, makeDefault, error } = useDefaultDeckChoice(deck);
  if (isDefault) {
    return (
      <View className="min-h-[54px] flex-row items-center justify-center gap-2">
        <Icon name="check" tone="primary" />
        <AppText variant="bodyStrong" tone="primary" className="shrink">
          {deckStrings.isDefault}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <WriteErrorBanner error={error} onRetry={makeDefault} />
      <Button icon="defaultDeck" label={deckStrings.makeDefault} onPress={makeDefault} />
    </>
  );
}
