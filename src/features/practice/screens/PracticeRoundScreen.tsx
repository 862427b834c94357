import { useState } from 'react';

import { Header } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryBoundary';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { usePracticeRecords } from '@/queries/practiceRecords';
import { practiceStrings } from '@/strings/practice';

import { PracticeRound } from '../components/PracticeRound';

export function PracticeRoundScreen() {
  const recordsQuery = usePracticeRecords();
  const [roundIndex, setRoundIndex] = useState(0);

  if (!recordsQuery.data) {
    return (
      <ScrollScreen header={<Header title={practiceStrings.title} />}>
        <QueryFallback query={recordsQuery} />
      </ScrollScreen>
    );
  }

  return (
    <PracticeRound
      key={roundIndex}
      records={recordsQuery.data}
      onRestart={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
