import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WorkOptions } from '../base/work';
import type { Scanning } from '../scanning/intake';
import { fetchWaitingRecording } from '../voice/voice-notes';
import { recoverStrays, type Recovered } from './recover';
import { sweep } from './sweep';

/** Finds the photos and recordings that have lost their records, and makes pieces of them when asked. */
export interface Recovery {
  /** Their paths, as of the last sweep. */
  strays: StoreApi<string[]>;
  sweep(): Promise<string[]>;
  recover(options?: WorkOptions): Promise<Recovered>;
}

export function createRecovery(scanning: Scanning): Recovery {
  const strays = createStore<string[]>(() => []);

  async function sweepNow(): Promise<string[]> {
    await fetchWaitingRecording(scanning);
    strays.setState(await sweep(scanning), true);
    return strays.getState();
  }

  return {
    strays,
    sweep: sweepNow,
    async recover(options = {}) {
      const recovered = await recoverStrays(scanning, await sweepNow(), options).finally(sweepNow);
      await scanning.settings.update({ databaseSetAside: false });
      return recovered;
    },
  };
}
