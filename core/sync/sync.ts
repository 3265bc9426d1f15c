import debounce from 'lodash/debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CancelledError } from '../base/work';
import { createWorker } from '../base/worker';
import { requirePro } from '../pro/limits';
import { SyncPause, type PauseReason, type SyncStore } from '../services/sync-store';
import { SYNCED_TABLES } from '../storage/records';
import type { SettingValues } from '../storage/settings';
import type { Storage } from '../storage/storage';
import { checkCloudFiles, mendLostFiles } from './files';
import { forgetCloud, queued, unreadRecords } from './marks';
import { receive } from './receive';
import { send } from './send';
import { requireSameAccount, type Session } from './session';

interface Transfer {
  direction: 'receiving' | 'sending';
  /** From 0 to 1. */
  progress: number;
}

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
  /** It stays off if the cloud needs the owner's consent and they decline. */
  setEnabled(enabled: boolean): Promise<void>;
  /** Asks again for a consent that has been withdrawn, and syncs. */
  allowAccess(): Promise<void>;
  /** The owner agrees to upload the library to a cloud that is another account's, or was erased. */
  startAfresh(): Promise<void>;
  /** Syncs when it is switched on, shortly after each change and once a minute, until the returned function is called. */
  watch(): () => void;
}

const QUIET_MS = 3000;
const PULL_EVERY_MS = 60_000;

const WATCHED = [...SYNCED_TABLES, 'deleted'] as const;

const isOn = ({ syncEnabled, entitlement }: SettingValues): boolean => syncEnabled && entitlement.isPro;

export function createSync(storage: Storage): Sync {
  const { services, store, settings } = storage;
  const state = createStore<SyncState>(() => ({ phase: 'idle' }));
  const show = (next: SyncState): void => state.setState(next, true);
  let running: AbortController | undefined;
  let holdingOff = false;
  /** The cloud's files are held against the library's once a launch, and when it has lost one that is needed here. */
  let cloudFilesChecked = false;

  function pause({ reason, retryAfterMs }: SyncPause): void {
    show({ phase: 'paused', reason });
    if (retryAfterMs === undefined) return;
    holdingOff = true;
    setTimeout(() => {
      holdingOff = false;
      void run();
    }, retryAfterMs);
  }

  async function queuedByFileCheck(session: Session): Promise<boolean> {
    if (cloudFilesChecked) return false;
    await checkCloudFiles(session);
    cloudFilesChecked = true;
    return !queued(store).next().done;
  }

  /** Receives and sends until this device and the cloud hold the same. It can be cut short at any point. */
  async function exchange(cloud: SyncStore, signal: AbortSignal): Promise<void> {
    const session = (direction: Transfer['direction']): Session => ({
      storage,
      cloud,
      signal,
      onProgress: (done, total) =>
        show({ phase: 'syncing', transfer: { direction, progress: done / total } }),
    });
    cloud.connect(signal);
    do {
      await requireSameAccount(session('receiving'));
      const removedFiles = await receive(session('receiving'));
      if (removedFiles.some(store.names)) cloudFilesChecked = false;
      await mendLostFiles(session('receiving'));
    } while ((await send(session('sending'))) || (await queuedByFileCheck(session('sending'))));
    // All the rest is in step, but the user must know that something waits for an update.
    if (unreadRecords(store).length > 0) throw new SyncPause('newerVersion');
  }

  const run = createWorker(async () => {
    if (!services.syncStore || !isOn(settings.getState()) || holdingOff) return false;
    running = new AbortController();
    show({ phase: 'syncing' });
    try {
      await exchange(services.syncStore, running.signal);
      await settings.update({ lastSyncAt: services.now() });
      show({ phase: 'idle' });
    } catch (error) {
      if (error instanceof SyncPause) pause(error);
      else show(error instanceof CancelledError ? { phase: 'idle' } : { phase: 'failed', error });
    } finally {
      running.abort();
    }
    return false;
  });

  settings.subscribe((now) => isOn(now) || running?.abort());

  const hasConsent = async (): Promise<boolean> => (await services.syncStore?.askConsent?.()) ?? true;

  function runUnlessPaused(): void {
    const now = state.getState();
    // A connection may come back by itself, and other records still cross. The other pauses wait for the owner.
    if (now.phase !== 'paused' || now.reason === 'unreachable' || now.reason === 'newerVersion') void run();
  }

  return {
    state,
    run,
    async setEnabled(syncEnabled) {
      if (syncEnabled) requirePro(storage, 'sync');
      if (!syncEnabled || (await hasConsent())) await settings.update({ syncEnabled });
    },
    async allowAccess() {
      if (await hasConsent()) await run();
    },
    async startAfresh() {
      await store.write((tx) => forgetCloud(tx));
      await run();
    },
    watch() {
      const sendSoon = debounce(() => queued(store).next().done || runUnlessPaused(), QUIET_MS);
      const pulls = setInterval(runUnlessPaused, PULL_EVERY_MS);
      const stops = [
        sendSoon.cancel,
        () => clearInterval(pulls),
        settings.subscribe((now, before) => isOn(now) && !isOn(before) && void run()),
        store.subscribe((now, before) => {
          if (isOn(settings.getState()) && WATCHED.some((table) => now[table] !== before[table])) sendSoon();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
