import { useRouter } from 'expo-router';

import { ProgressPanel } from '@/components/cards/ProgressPanel';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { ROUTES } from '@/constants/routes';
import { CARD_COUNT } from '@/domain/entities/Card';
import { BACK_SLOT } from '@/domain/entities/Deck';
import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import { isLearnt, isMissed, LEARNT_STREAK_LENGTH } from '@/domain/practice/practiceProgress';
import { usePracticeRecords } from '@/queries/practiceRecords';
import { practiceStrings } from '@/strings/practice';

import { MissedCardList } from '../components/MissedCardList';

const PANEL_CARD_NUMBERS = [BACK_SLOT, BACK_SLOT, 24];

export function PracticeScreen() {
  const router = useRouter();
  const recordsQuery = usePracticeRecords();
  const footer = recordsQuery.data && (
    <Button label={practiceStrings.start} onPress={() => router.navigate(ROUTES.practiceRound)} />
  );
  return (
    <ScrollScreen header={<Header title={practiceStrings.title} />} footer={footer}>
      <QueryBoundary query={recordsQuery}>
        {(records) => <PracticeProgress records={records} />}
      </QueryBoundary>
    </ScrollScreen>
  );
}

function PracticeProgress({ records }: { records: PracticeRecord[] }) {
  const learntCount = records.filter(isLearnt).length;
  const correctCount = records.reduce((sum, record) => sum + record.correctCount, 0);
  const incorrectCount = records.reduce((sum, record) => sum + record.incorrectCount, 0);
  return (
    <>
      <ProgressPanel
        cardNumbers={PANEL_CARD_NUMBERS}
        title={practiceStrings.heroTitle}
        progressText={practiceStrings.progress(learntCount, CARD_COUNT)}
        value={learntCount}
        maximum={CARD_COUNT}
      />
      <AppText tone="muted">{practiceStrings.explanation(LEARNT_STREAK_LENGTH)}</AppText>
      {records.length === 0 ? (
        <RowGroup>
          <ListRow icon="image" {...practiceStrings.kinds.cardToKeywords} />
          <ListRow icon="search" {...practiceStrings.kinds.keywordsToCard} />
          <ListRow icon="combinations" {...practiceStrings.kinds.pairToMeaning} />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="decks"
            title={practiceStrings.cardsMet}
            value={practiceStrings.fraction(records.length, CARD_COUNT)}
          />
          <ListRow
            icon="check"
            title={practiceStrings.rightAnswers}
            value={practiceStrings.fraction(correctCount, correctCount + incorrectCount)}
          />
        </RowGroup>
      )}
      <MissedCardList cardNumbers={records.filter(isMissed).map((record) => record.cardNumber)} />
    </>
  );
}
