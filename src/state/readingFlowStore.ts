import { create } from 'zustand';

import type { ShuffleSettings } from '@/domain/entities/AppSettings';
import type { ReadingSetup } from '@/domain/readings/createReading';

interface ReadingFlowState {
  /** What New Reading hands to the Shuffle screen. */
  setup: ReadingSetup | null;
  /** The settings of the last deal. They replace the stored defaults until the app restarts. */
  shuffleSettings: ShuffleSettings | null;
  guidedStepsById: Partial<Record<string, number>>;
}

export const useReadingFlowStore = create<ReadingFlowState>(() => ({
  setup: null,
  shuffleSettings: null,
  guidedStepsById: {},
}));

export function setReadingSetup(setup: ReadingSetup): void {
  useReadingFlowStore.setState({ setup });
}

/** Returns the setup once and null after that, so that a double tap deals one reading. */
export function takeReadingSetup(): ReadingSetup | null {
  const { setup } = useReadingFlowStore.getState();
  useReadingFlowStore.setState({ setup: null });
  return setup;
}

export function setShuffleSettings(shuffleSettings: ShuffleSettings | null): void {
  useReadingFlowStore.setState({ shuffleSettings });
}

export function setGuidedStep(readingId: string, stepIndex: number): void {
  useReadingFlowStore.setState(({ guidedStepsById }) => ({
    guidedStepsById: { ...guidedStepsById, [readingId]: stepIndex },
  }));
}

export function resetReadingFlow(): void {
  useReadingFlowStore.setState(useReadingFlowStore.getInitialState());
}
