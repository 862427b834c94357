import { create } from 'zustand';

export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  const changeCount = (delta: number) =>
    useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));
  changeCount(1);
  return () => changeCount(-1);
}
