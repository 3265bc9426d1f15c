import { CancelledError, throwIfCancelled } from './work';

export interface Deadline {
  ms: number;
  /** What to fail with when the time is up. */
  late(): Error;
  signal?: AbortSignal;
}

export interface Watch {
  /** Aborts once nobody is waiting for the work. */
  signal: AbortSignal;
  /** Starts the time afresh. */
  onProgress(): void;
}

/** Gives up on work that stays silent for too long or is cancelled, even if the work itself never ends. */
export async function withDeadline<Result>(
  { ms, late, signal }: Deadline,
  work: (watch: Watch) => Promise<Result>,
): Promise<Result> {
  throwIfCancelled(signal);
  const abandoned = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let giveUp: (error: Error) => void;
  const givenUp = new Promise<never>((_, reject) => {
    giveUp = (error) => {
      reject(error);
      abandoned.abort();
    };
  });
  const cancel = (): void => giveUp(new CancelledError());
  function onProgress(): void {
    clearTimeout(timer);
    if (!abandoned.signal.aborted) timer = setTimeout(() => giveUp(late()), ms);
  }

  signal?.addEventListener('abort', cancel);
  onProgress();
  try {
    return await Promise.race([givenUp, work({ signal: abandoned.signal, onProgress })]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
}
