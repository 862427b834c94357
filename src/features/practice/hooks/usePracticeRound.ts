import { useState } from 'react';

import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import { createRound } from '@/domain/practice/createRound';
import { applyAnswer, isMissed } from '@/domain/practice/practiceProgress';
import { useSavePracticeRecords } from '@/queries/practiceRecords';
import { useServices } from '@/services/useServices';

interface Answer {
  choiceIndex: number;
  record: PracticeRecord;
}

/** Runs one round, and stores the progress after each answer. */
export function usePracticeRound(records: PracticeRecord[]) {
  const { clock, random, haptics } = useServices();
  const saveRecords = useSavePracticeRecords();
  const [questions] = useState(() => createRound(records, random.createSeed()));
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const question = questions[questionIndex];
  const chosenIndex = answers[questionIndex]?.choiceIndex;

  // Every write holds the whole round, so that it also makes up for an earlier write that failed.
  function saveAnswers(answersToSave: Answer[]) {
    saveRecords.mutate(answersToSave.map(({ record }) => record));
  }

  function chooseAnswer(choiceIndex: number) {
    if (!question || chosenIndex !== undefined) return;
    const isCorrect = choiceIndex === question.correctIndex;
    const now = clock.getNow().getTime();
    const record = applyAnswer(records, { cardNumber: question.cardNumber, isCorrect }, now);
    const nextAnswers = [...answers, { choiceIndex, record }];
    haptics.play(isCorrect ? 'pick' : 'ignoredTap');
    setAnswers(nextAnswers);
    saveAnswers(nextAnswers);
  }

  return {
    /** Undefined once the round is over. */
    question,
    questionIndex,
    /** Undefined until the current question is answered. */
    chosenIndex,
    answerCount: answers.length,
    missedCardNumbers: answers.flatMap(({ record }) => (isMissed(record) ? record.cardNumber : [])),
    chooseAnswer,
    showNextQuestion: () => setQuestionIndex(answers.length),
    writeError: saveRecords.error,
    retryWrite: () => saveAnswers(answers),
  };
}
