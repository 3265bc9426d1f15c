import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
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
  // A phone that locks itself suspends the app, and the job with it.
  const awake = activateKeepAwakeAsync(kind);
  const onProgress = (done: number, total: number): void => show(Math.floor((100 * done) / total));
  return work({ signal: controller.signal, onProgress }).finally(() => {
    useJob.setState(null, true);
    awake.then(() => deactivateKeepAwake(kind)).catch(noop);
  });
}
