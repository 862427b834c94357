import { Pressable, View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useDefaultDeck } from '@/queries/decks';
import { practiceStrings } from '@/strings/practice';

const STATE_CLASSES = {
  open: 'border-border bg-surface',
  correct: 'border-primary bg-selected',
  incorrect: 'border-danger bg-danger-surface',
  unchosen: 'border-border bg-background',
};

export type ChoiceState = keyof typeof STATE_CLASSES;

interface ChoiceButtonProps {
  text: string;
  /** Shows this card beside the text. */
  cardNumber?: number;
  state: ChoiceState;
  onPress: () => void;
}

export function ChoiceButton({ text, cardNumber, state, onPress }: ChoiceButtonProps) {
  const deck = useDefaultDeck();
  return (
    <Pressable
      role="button"
      aria-label={getAccessibleName(text, state)}
      disabled={state !== 'open'}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl border px-4 py-1.5 active:opacity-70 ${STATE_CLASSES[state]}`}
    >
      {cardNumber !== undefined && <CardImage deck={deck} slot={cardNumber} width={32} />}
      <AppText tone={state === 'unchosen' ? 'muted' : 'foreground'} className="flex-1">
        {text}
      </AppText>
      <View className="w-5">
        {state === 'correct' && <Icon name="check" tone="primary" />}
        {state === 'incorrect' && <Icon name="close" tone="danger" />}
      </View>
    </Pressable>
  );
}

function getAccessibleName(text: string, state: ChoiceState): string {
  if (state === 'correct') return practiceStrings.correctChoice(text);
  return state === 'incorrect' ? practiceStrings.incorrectChoice(text) : text;
}
