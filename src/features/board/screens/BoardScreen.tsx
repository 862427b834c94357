import { useLocalSearchParams } from 'expo-router';

import { ReadingLoader } from '@/features/readings/components/ReadingLoader';

import { ReadingBoard } from '../components/ReadingBoard';

export function BoardScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingLoader readingId={id} Content={ReadingBoard} />;
}
