import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Question } from '@/domain/practice/createRound';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { practiceStrings } from '@/strings/practice';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { describeQuestion } from '../services/describeQuestion';
import { ChoiceButton, type ChoiceState } from './ChoiceButton';
import { QuestionTable } from './QuestionTable';

interface QuestionViewProps {
  question: Question;
  /** Undefined until the question is answered. */
  chosenIndex?: number;
  onChoose: (choiceIndex: number) => void;
}

export function QuestionView({ question, chosenIndex, onChoose }: QuestionViewProps) {
  const { prompt, choiceTexts } = describeQuestion(question);
  useAnnouncement(prompt);

  function getChoiceState(choiceIndex: number): ChoiceState {
    if (chosenIndex === undefined) return 'open';
    if (choiceIndex === question.correctIndex) return 'correct';
    return choiceIndex === chosenIndex ? 'incorrect' : 'unchosen';
  }

  return (
    <>
      <QuestionTable question={question} isAnswered={chosenIndex !== undefined} />
      <AppText role="heading" variant="heading" className="text-center">
        {prompt}
      </AppText>
      <View role="group" aria-label={practiceStrings.choices} className="gap-2">
        {choiceTexts.map((text, index) => (
          <ChoiceButton
            key={text}
            text={text}
            cardNumber={
              question.kind === 'keywordsToCard' ? question.choices[index]?.[0] : undefined
            }
            state={getChoiceState(index)}
            onPress={() => onChoose(index)}
          />
        ))}
      </View>
    </>
  );
}

export function AnswerFeedback({
  question,
  chosenIndex,
}: {
  question: Question;
  chosenIndex: number;
}) {
  const isCorrect = chosenIndex === question.correctIndex;
  const message = isCorrect
    ? practiceStrings.correct
    : practiceStrings.incorrect(describeQuestion(question).answerText);
  useAnnouncement(message);
  return (
    <AppText
      variant="labelStrong"
      tone={isCorrect ? 'primary' : 'danger'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      className="text-center"
    >
      {message}
    </AppText>
  );
}
