import { useStore } from 'zustand';

import { createTask } from '@/core/base/work';

/** These go on when the user leaves the screen. */
export const backingUp = createTask();
export const restoring = createTask();

export interface BackupWork {
  label: string;
  /** From 0 to 1. */
  progress: number;
  cancel(): void;
}

/** The backup or restore under way. */
export function useBackupWork(): BackupWork | null {
  const backedUp = useStore(backingUp.progress, (progress) => progress?.percent);
  const restored = useStore(restoring.progress, (progress) => progress?.percent);
  const percent = backedUp ?? restored;
  if (percent === undefined) return null;
  const [verb, { cancel }] = backedUp === undefined ? ['Restoring', restoring] : ['Backing up', backingUp];
  return { label: `${verb}… ${percent}%`, progress: percent / 100, cancel };
}
