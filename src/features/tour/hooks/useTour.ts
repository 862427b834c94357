import { useState } from 'react';

import { useSettings, useUpdateSettings } from '@/queries/settings';
import { useTourStore } from '@/state/tourStore';

export function useTour() {
  // Only the value at launch counts, so that a reset or a restore does not interrupt with the tour.
  const [isFirstRun] = useState(!useSettings().tourCompleted);
  const isDismissed = useTourStore((state) => state.isDismissed);
  const updateSettings = useUpdateSettings();

  function close() {
    useTourStore.setState({ isDismissed: true });
    updateSettings.mutate({ tourCompleted: true });
  }

  return { isOpen: isFirstRun && !isDismissed, close };
}
