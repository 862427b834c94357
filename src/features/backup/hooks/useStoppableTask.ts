import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '@/domain/backup/progress';

/** How long a task may hold the JavaScript thread before touches and renders get a turn. */
const YIELD_INTERVAL_MS = 50;

class TaskStoppedError extends Error {}

/** Runs one `task` at a time. Stopping it, or unmounting, makes its next progress report reject. */
export function useStoppableTask<Result>(task: (onProgress: ProgressListener) => Promise<Result>) {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: (signal: AbortSignal) => task(createProgressListener(signal, setProgress)),
    onSettled() {
      controllerRef.current = null;
    },
  });

  return {
    /** From 0 to 1. Null unless the task is running and has reported progress. */
    progress: mutation.isPending ? progress : null,
    isRunning: mutation.isPending,
    result: mutation.data,
    error: mutation.error instanceof TaskStoppedError ? null : mutation.error,
    start() {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setProgress(null);
      mutation.mutate(controllerRef.current.signal);
    },
    stop: () => controllerRef.current?.abort(),
    reset: mutation.reset,
  };
}

function createProgressListener(
  signal: AbortSignal,
  setProgress: (progress: number) => void,
): ProgressListener {
  let lastYieldTime = -Infinity;
  return async (completedFraction) => {
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      setProgress(completedFraction);
      await new Promise((resolve) => setTimeout(resolve));
      lastYieldTime = performance.now();
    }
    if (signal.aborted) throw new TaskStoppedError('The task was stopped.');
  };
}
