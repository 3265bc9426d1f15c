import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { BackedUp } from '@/core/backup/status';
import { usePegline } from '@/hooks/pegline';

/** What the user's backups hold. Null for the moment that it takes to load. */
export function useBackedUp(): BackedUp | null {
  const { backupStatus } = usePegline();
  useEffect(() => void backupStatus.load(), [backupStatus]);
  return useStore(backupStatus.backedUp);
}
