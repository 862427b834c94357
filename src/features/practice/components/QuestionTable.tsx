import { useWindowDimensions, View } from 'react-native';

import { CardImage } from '@/components/cards/CardImage';
import { FlipCard } from '@/components/cards/FlipCard';
import { FlipView } from '@/components/cards/FlipView';
import { AppText } from '@/components/common/AppText';
import { TableSurface } from '@/components/common/TableSurface';
import { getCard } from '@/content/cards';
import { CARD_ASPECT_RATIO } from '@/domain/entities/Card';
import { getItemAt } from '@/domain/getItemAt';
import type { Question } from '@/domain/practice/createRound';
import { useDefaultDeck } from '@/queries/decks';
import { CARD_RADIUS_RATIO, CARD_SHADOW } from '@/theme/metrics';

import { listMainKeywords } from '../services/describeQuestion';

const CARD_WIDTH_TO_WINDOW_HEIGHT = 0.15;
/** The narrowest card whose keyword side fits "Crossroads". */
const MIN_CARD_WIDTH = 108;

/** The cards of a question, which turn over to show the answer. */
export function QuestionTable({
  question,
  isAnswered,
}: {
  question: Question;
  isAnswered: boolean;
}) {
  const deck = useDefaultDeck();
  const windowHeight = useWindowDimensions().height;
  const width = Math.max(MIN_CARD_WIDTH, windowHeight * CARD_WIDTH_TO_WINDOW_HEIGHT);

  function renderCard(cardNumber: number) {
    if (question.kind === 'keywordsToCard') {
      const cardProps = { deck, cardNumber, width };
      return <FlipCard key={cardNumber} {...cardProps} isFaceUp={isAnswered} />;
    }
    return (
      <FlipView
        key={cardNumber}
        firstSide={<CardImage deck={deck} slot={cardNumber} width={width} hasShadow />}
        secondSide={<KeywordSide cardNumber={cardNumber} width={width} />}
        isFlipped={isAnswered}
      />
    );
  }

  return (
    <TableSurface aria-hidden className="flex-row justify-center gap-4 rounded-3xl py-4">
      {getItemAt(question.choices, question.correctIndex).map(renderCard)}
    </TableSurface>
  );
}

function KeywordSide({ cardNumber, width }: { cardNumber: number; width: number }) {
  const textProps = { tone: 'ink', allowFontScaling: false, className: 'text-center' } as const;
  return (
    <View
      className="bg-paper p-1"
      style={{
        width,
        height: width / CARD_ASPECT_RATIO,
        borderRadius: width * CARD_RADIUS_RATIO,
        boxShadow: CARD_SHADOW,
      }}
    >
      <View className="flex-1 items-center justify-center rounded-sm border border-highlight">
        <AppText variant="heading" {...textProps}>
          {getCard(cardNumber).name}
        </AppText>
        <View className="my-2 h-px w-8 bg-table" />
        <AppText variant="caption" {...textProps}>
          {listMainKeywords(cardNumber).join('\n')}
        </AppText>
      </View>
    </View>
  );
}
