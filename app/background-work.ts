import noop from 'lodash/noop';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { keepExportsTidy } from '@/core/books/tidy';
import { resumeWork, sweepLeftovers } from '@/core/pegline';
import { refreshEntitlement } from '@/core/pro/purchases';
import { usePegline } from '@/hooks/pegline';
import { useStayAwake } from '@/hooks/stay-awake';

import { useJob } from './backup/job';

/** The sweep lists every file, which would hold up the first screen of a large library. */
const SWEEP_DELAY_MS = 10_000;

/** What runs unasked, at launch and on each return to the app. Whatever fails is tried again next time. */
export function BackgroundWork(): null {
  const pegline = usePegline();
  useEffect(() => {
    const onForeground = (): void => {
      refreshEntitlement(pegline).catch(noop);
      void pegline.sync.run();
    };
    resumeWork(pegline).catch(noop);
    onForeground();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && onForeground());
    return () => listener.remove();
  }, [pegline]);
  useEffect(() => {
    const timer = setTimeout(() => sweepLeftovers(pegline).catch(noop), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pegline]);
  useEffect(() => pegline.sync.watch(), [pegline]);
  useEffect(() => keepExportsTidy(pegline), [pegline]);
  // A phone that locks itself suspends the app, and a backup or restore with it.
  useStayAwake(useJob((job) => job !== null));
  return null;
}
