import { create } from 'zustand';

/** Keeps the tour closed until the next launch, even if the setting could not be stored. */
export const useTourStore = create(() => ({ isDismissed: false }));
