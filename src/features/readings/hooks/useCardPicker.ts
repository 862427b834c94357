import { useState } from 'react';

import { isReadingComplete } from '@/domain/entities/Reading';
import { placeCard } from '@/domain/readings/placeCard';
import { useServices } from '@/services/useServices';

import type { ReadingEditor } from '../components/ReadingLoader';

/** Fills positions in order. A filled position can be selected, then replaced or swapped. */
export function useCardPicker({ reading, update }: ReadingEditor, onComplete: () => void) {
  const { haptics } = useServices();
  const { placements } = reading;
  const isComplete = isReadingComplete(reading);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [history, setHistory] = useState<number[][]>([]);

  function pickCard(cardNumber: number) {
    const isIgnored = selectedIndex === null && (isComplete || placements.includes(cardNumber));
    if (isIgnored) return haptics.play('ignoredTap');

    const nextPlacements = placeCard(placements, selectedIndex ?? placements.length, cardNumber);
    haptics.play('pick');
    setHistory([...history, placements]);
    setSelectedIndex(null);
    update({ placements: nextPlacements });
    if (!isComplete && nextPlacements.length === reading.spread.positions.length) onComplete();
  }

  function pressPosition(index: number) {
    const cardNumber = placements[index];
    if (cardNumber === undefined || index === selectedIndex) setSelectedIndex(null);
    else if (selectedIndex === null) setSelectedIndex(index);
    else pickCard(cardNumber);
  }

  /** A resumed draft has no history, so undo then removes its last card. */
  function undoPick() {
    update({ placements: history.at(-1) ?? placements.slice(0, -1) });
    setHistory(history.slice(0, -1));
    setSelectedIndex(null);
  }

  const canUndo = history.length > 0 || (!isComplete && placements.length > 0);
  return { selectedIndex, canUndo, pickCard, pressPosition, undoPick };
}
