/** Awaited after each image and each page of readings. Rejecting stops the operation. */
export type ProgressListener = (completedFraction: number) => Promise<void>;

/** Returns a function that reports one more of `stepCount` steps as completed. */
export function createStepReporter(stepCount: number, onProgress: ProgressListener) {
  let completedCount = 0;
  return () => onProgress(++completedCount / stepCount);
}
