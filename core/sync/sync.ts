import debounce from 'lodash/debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CancelledError } from '../errors';
import type { Storage } from '../pegline';
import { requirePro } from '../pro/limits';
import { SYNCED_TABLES } from '../storage/records';
import type { SettingValues } from '../storage/settings';
import { createWorker } from '../worker';
import { exchange, type Transfer } from './exchange';
import { forgetCloud, queued } from './marks';
import { SyncPause, type PauseReason } from './sync-store';

export type SyncState =
  | { phase: 'idle' }
  | { phase: 'syncing'; transfer?: Transfer }
  | { phase: 'paused'; reason: PauseReason }
  | { phase: 'failed'; error: unknown };

/** Keeps the library in step with the owner's cloud, while sync is on. */
export interface Sync {
  state: StoreApi<SyncState>;
  /** Syncs now. It never rejects: `state` says how it went. */
  run(): Promise<void>;
  setEnabled(enabled: boolean): Promise<void>;
  /** The owner agrees to upload the library to a cloud that is another account's, or was erased. */
  startAfresh(): Promise<void>;
  /** Syncs when it is switched on and shortly after each change, until the returned function is called. */
  watch(): () => void;
}

const QUIET_MS = 3000;

const isOn = ({ syncEnabled, entitlement }: SettingValues): boolean => syncEnabled && entitlement.isPro;

export function createSync(storage: Storage): Sync {
  const { services, store, settings } = storage;
  const state = createStore<SyncState>(() => ({ phase: 'idle' }));
  const show = (next: SyncState): void => state.setState(next, true);
  let running: AbortController | undefined;
  let holdingOff = false;

  function pause({ reason, retryAfterMs }: SyncPause): void {
    show({ phase: 'paused', reason });
    if (retryAfterMs === undefined) return;
    holdingOff = true;
    setTimeout(() => {
      holdingOff = false;
      void run();
    }, retryAfterMs);
  }

  const run = createWorker(async () => {
    if (!services.syncStore || !isOn(settings.getState()) || holdingOff) return false;
    running = new AbortController();
    show({ phase: 'syncing' });
    try {
      await exchange({
        storage,
        cloud: services.syncStore,
        signal: running.signal,
        onTransfer: (transfer) => show({ phase: 'syncing', transfer }),
      });
      await settings.update({ lastSyncAt: services.now() });
      show({ phase: 'idle' });
    } catch (error) {
      if (error instanceof SyncPause) pause(error);
      else show(error instanceof CancelledError ? { phase: 'idle' } : { phase: 'failed', error });
    }
    return false;
  });

  function sendChanges(): void {
    const now = state.getState();
    // A connection may come back by itself. The other pauses wait for the owner, or for their time.
    const worthTrying = now.phase !== 'paused' || now.reason === 'unreachable';
    if (worthTrying && !queued(store).next().done) void run();
  }

  return {
    state,
    run,
    async setEnabled(syncEnabled) {
      if (syncEnabled) requirePro(storage, 'sync');
      await settings.update({ syncEnabled });
      if (!syncEnabled) running?.abort();
    },
    async startAfresh() {
      await store.write((tx) => forgetCloud(tx));
      await run();
    },
    watch() {
      const sendSoon = debounce(sendChanges, QUIET_MS);
      const stops = [
        sendSoon.cancel,
        settings.subscribe((now, before) => isOn(now) && !isOn(before) && void run()),
        store.subscribe((now, before) => {
          if (isOn(settings.getState()) && SYNCED_TABLES.some((table) => now[table] !== before[table]))
            sendSoon();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
