import { create } from 'zustand';

interface WidgetState {
  /** The failure of the latest update, or null if it succeeded. */
  updateError: Error | null;
  updateRequestCount: number;
}

export const useWidgetStore = create<WidgetState>(() => ({
  updateError: null,
  updateRequestCount: 0,
}));

export function setWidgetUpdateError(updateError: Error | null): void {
  useWidgetStore.setState({ updateError });
}

export function requestWidgetUpdate(): void {
  useWidgetStore.setState((state) => ({ updateRequestCount: state.updateRequestCount + 1 }));
}
