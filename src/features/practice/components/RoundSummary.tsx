import { View } from 'react-native';

import { ProgressPanel } from '@/components/cards/ProgressPanel';
import { Button } from '@/components/common/Button';
import { QUESTION_COUNT } from '@/domain/practice/createRound';
import { useGoBack } from '@/hooks/useGoBack';
import { commonStrings } from '@/strings/common';
import { practiceStrings } from '@/strings/practice';

import { MissedCardList } from './MissedCardList';

const PANEL_CARD_NUMBERS = [9, 31, 2];

interface RoundSummaryProps {
  missedCardNumbers: number[];
  onRestart: () => void;
}

/** Its buttons are not pinned, so that a double tap on the last question's button cannot hit them. */
export function RoundSummary({ missedCardNumbers, onRestart }: RoundSummaryProps) {
  const goBack = useGoBack();
  const correctCount = QUESTION_COUNT - missedCardNumbers.length;
  const isPerfect = correctCount === QUESTION_COUNT;
  return (
    <>
      <ProgressPanel
        cardNumbers={PANEL_CARD_NUMBERS}
        title={isPerfect ? practiceStrings.perfectRound : practiceStrings.roundComplete}
        progressText={practiceStrings.score(correctCount, QUESTION_COUNT)}
        value={correctCount}
        maximum={QUESTION_COUNT}
      />
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={commonStrings.done}
          onPress={goBack}
          className="flex-[2]"
        />
        <Button label={practiceStrings.anotherRound} onPress={onRestart} className="flex-[3]" />
      </View>
      <MissedCardList cardNumbers={missedCardNumbers} />
    </>
  );
}
