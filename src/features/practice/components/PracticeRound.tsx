import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import { QUESTION_COUNT } from '@/domain/practice/createRound';
import { commonStrings } from '@/strings/common';
import { practiceStrings } from '@/strings/practice';

import { usePracticeRound } from '../hooks/usePracticeRound';
import { AnswerFeedback, QuestionView } from './QuestionView';
import { RoundSummary } from './RoundSummary';

interface PracticeRoundProps {
  records: PracticeRecord[];
  onRestart: () => void;
}

export function PracticeRound({ records, onRestart }: PracticeRoundProps) {
  const round = usePracticeRound(records);
  const { question, questionIndex, chosenIndex } = round;
  const errorBanner = <WriteErrorBanner error={round.writeError} onRetry={round.retryWrite} />;

  if (!question) {
    return (
      <ScrollScreen header={<Header title={practiceStrings.title} />}>
        {errorBanner}
        <RoundSummary missedCardNumbers={round.missedCardNumbers} onRestart={onRestart} />
      </ScrollScreen>
    );
  }

  const positionText = practiceStrings.questionNumber(questionIndex + 1, QUESTION_COUNT);
  const isLastQuestion = questionIndex === QUESTION_COUNT - 1;
  const header = (
    <>
      <Header title={practiceStrings.title} subtitle={positionText} />
      <View className="px-4 pb-3">
        <ProgressBar label={positionText} value={round.answerCount} maximum={QUESTION_COUNT} />
      </View>
    </>
  );
  const footer = (
    <>
      {errorBanner}
      {chosenIndex !== undefined && (
        <AnswerFeedback question={question} chosenIndex={chosenIndex} />
      )}
      <Button
        label={isLastQuestion ? practiceStrings.seeResults : commonStrings.next}
        disabled={chosenIndex === undefined}
        onPress={round.showNextQuestion}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} scrollResetKey={questionIndex}>
      <QuestionView
        key={questionIndex}
        question={question}
        chosenIndex={chosenIndex}
        onChoose={round.chooseAnswer}
      />
    </ScrollScreen>
  );
}
