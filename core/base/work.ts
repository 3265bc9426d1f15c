import { createStore, type StoreApi } from 'zustand/vanilla';

/** How long work reports its progress and learns that it was cancelled. */
export interface WorkOptions {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}

/** Thrown by long work when the user cancels it. Nothing is shown for it. */
export class CancelledError extends Error {}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

export interface Progress {
  done: number;
  /** In whole percent. */
  percent: number;
}

/** Runs one piece of long work at a time, for a screen to follow and cancel. */
export interface Task {
  /** Null while nothing runs. */
  progress: StoreApi<Progress | null>;
  run<Result>(work: (options: Required<WorkOptions>) => Promise<Result>): Promise<Result>;
  cancel(): void;
}

export function createTask(): Task {
  const progress = createStore<Progress | null>(() => null);
  let running: AbortController | undefined;
  const onProgress = (done: number, total: number): void =>
    progress.setState({ done, percent: Math.floor((100 * done) / (total || 1)) }, true);
  return {
    progress,
    cancel: () => running?.abort(),
    async run(work) {
      if (running) throw new CancelledError();
      running = new AbortController();
      onProgress(0, 1);
      try {
        return await work({ signal: running.signal, onProgress });
      } finally {
        running = undefined;
        progress.setState(null, true);
      }
    },
  };
}
