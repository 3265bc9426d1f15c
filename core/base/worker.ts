/**
 * A background loop that calls `step` until it returns false. The returned function wakes it, and resolves
 * once it has run out of work. `step` deals with its own errors.
 */
export function createWorker(step: () => Promise<boolean>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let wokenMeanwhile = false;

  async function drain(): Promise<void> {
    try {
      do wokenMeanwhile = false;
      while ((await step()) || wokenMeanwhile);
    } finally {
      running = null;
    }
  }

  return () => {
    wokenMeanwhile = true;
    // Starts after the caller's own work, so that a write is never slowed by the worker it wakes.
    return (running ??= new Promise<void>((resolve) => setTimeout(resolve)).then(drain));
  };
}
