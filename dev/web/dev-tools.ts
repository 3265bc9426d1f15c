import { useEffect } from 'react';

import type { Pegline } from '@/core/pegline';
import { refreshEntitlement } from '@/core/pro/purchases';
import { useIsPro, usePegline } from '@/hooks/pegline';

import type { StoreState } from '../local-billing';
import { loadSampleLibrary, type SampleOptions, type SampleSource } from '../sample-library';
import { sampleTable, type SampleTable } from './sample-table';
import { billing } from './services';

/** What the panel, the browser tests and the benchmarks can do from outside the app. */
export interface Dev {
  pegline: Pegline;
  setStore(state: Partial<StoreState>): Promise<void>;
  loadSamples(options?: SampleOptions): Promise<string[]>;
  table: SampleTable;
}

declare global {
  interface Window {
    dev: Dev;
  }
}

const fromServer: SampleSource = async (kind, seed) =>
  new Uint8Array(await (await fetch(`/dev/samples/${kind}/${seed}.jpg`)).arrayBuffer());

export function DevTools(): null {
  const pegline = usePegline();
  const isPro = useIsPro();
  useEffect(() => {
    window.dev = {
      pegline,
      setStore: (state) => billing.set(state).then(() => refreshEntitlement(pegline)),
      loadSamples: (options) => loadSampleLibrary(pegline, fromServer, options),
      table: sampleTable,
    };
    window.parent.postMessage({ isPro }, location.origin);
  }, [pegline, isPro]);
  return null;
}
