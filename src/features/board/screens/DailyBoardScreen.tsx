import { useLocalSearchParams } from 'expo-router';

import { getDailyReadingId } from '@/domain/daily-draw/dailyReading';
import { ReadingLoader } from '@/features/readings/components/ReadingLoader';

import { ReadingBoard } from '../components/ReadingBoard';

export function DailyBoardScreen() {
  const { date } = useLocalSearchParams<{ date: string }>();
  return <ReadingLoader readingId={getDailyReadingId(date)} Content={ReadingBoard} />;
}
