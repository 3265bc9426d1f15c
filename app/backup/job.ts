import { create } from 'zustand';

import type { WorkOptions } from '@/core/services';

export type JobKind = 'backup' | 'restore';

export interface Job {
  kind: JobKind;
  percent: number;
  cancel(): void;
}

/** The backup or restore under way. It goes on when the user leaves the screen. */
export const useJob = create<Job | null>(() => null);

export const jobLabel = ({ kind, percent }: Job): string =>
  `${kind === 'backup' ? 'Backing up' : 'Restoring'}… ${percent}%`;

export function runJob<Result>(
  kind: JobKind,
  work: (options: WorkOptions) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const show = (percent: number): void => {
    if (percent !== useJob.getState()?.percent)
      useJob.setState({ kind, percent, cancel: () => controller.abort() }, true);
  };
  show(0);
  const onProgress = (done: number, total: number): void => show(Math.floor((100 * done) / total));
  return work({ signal: controller.signal, onProgress }).finally(() => useJob.setState(null, true));
}
