import { View } from 'react-native';

import { useDefaultDeck } from '@/queries/decks';

import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { TableSurface } from '../common/TableSurface';
import { CardFan } from './CardFan';

interface ProgressPanelProps {
  cardNumbers: number[];
  title: string;
  progressText: string;
  value: number;
  maximum: number;
}

/** A fan of cards on the table, above a heading and a progress bar. */
export function ProgressPanel(props: ProgressPanelProps) {
  const { cardNumbers, title, progressText, value, maximum } = props;
  return (
    <TableSurface className="gap-3 rounded-3xl p-5">
      <CardFan deck={useDefaultDeck()} slots={cardNumbers} cardWidth={76} />
      <AppText role="heading" variant="title" tone="on-table" className="text-center">
        {title}
      </AppText>
      <View className="gap-2">
        <ProgressBar label={progressText} value={value} maximum={maximum} isOnTable />
        <AppText variant="label" tone="on-table-muted" className="text-center">
          {progressText}
        </AppText>
      </View>
    </TableSurface>
  );
}
