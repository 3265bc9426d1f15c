import noop from 'lodash/noop';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { keepExportsTidy } from '@/core/books/tidy';
import { purgeExpired } from '@/core/library/countdown';
import { resumeWork } from '@/core/pegline';
import { refreshEntitlement } from '@/core/pro/purchases';
import { usePegline } from '@/hooks/pegline';
import { useStayAwake } from '@/hooks/stay-awake';

import { useBackupWork } from './backup/tasks';
import { useIsExporting } from './books/use-export';

/** The sweep lists every file, which would hold up the first screen of a large library. */
const SWEEP_DELAY_MS = { perPiece: 10, most: 10_000 };

/** What runs unasked, at launch and on each return to the app. Whatever fails is tried again next time. */
export function BackgroundWork(): null {
  const pegline = usePegline();
  useEffect(() => {
    const onForeground = (): void => {
      refreshEntitlement(pegline).catch(noop);
      purgeExpired(pegline).catch(noop);
      void pegline.sync.run();
    };
    resumeWork(pegline).catch(noop);
    onForeground();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && onForeground());
    return () => listener.remove();
  }, [pegline]);
  useEffect(() => {
    const delay = Math.min(SWEEP_DELAY_MS.most, SWEEP_DELAY_MS.perPiece * pegline.store.rows.artworks.size);
    const timer = setTimeout(() => pegline.recovery.sweep().catch(noop), delay);
    return () => clearTimeout(timer);
  }, [pegline]);
  useEffect(() => {
    const { settings, recovery } = pegline;
    // Sync may have brought the strays' records.
    return settings.subscribe((now, before) => {
      if (now.lastSyncAt !== before.lastSyncAt && recovery.strays.getState().length > 0)
        recovery.sweep().catch(noop);
    });
  }, [pegline]);
  useEffect(() => pegline.sync.watch(), [pegline]);
  useEffect(() => keepExportsTidy(pegline), [pegline]);
  // A phone that locks itself suspends the app, and a backup, restore or export with it.
  useStayAwake(useBackupWork() !== null);
  useStayAwake(useIsExporting());
  return null;
}
