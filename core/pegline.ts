import { createDarkroom, type Darkroom } from './pictures/darkroom';
import { createQueue, type Queue } from './queue';
import { createIntake, type Intake } from './scanning/intake';
import type { CoreServices } from './services';
import { migrate } from './storage/migrations';
import { openSettings, type Settings } from './storage/settings';
import { openStore, type Store } from './storage/store';
import { createVault, RECORD_FOLDERS, type Vault } from './storage/vault';
import { createSync, type Sync } from './sync/sync';

/** The user's records, files and settings. */
export interface Storage {
  services: CoreServices;
  store: Store;
  vault: Vault;
  settings: Settings;
  /** A merge holds files that have no record yet, so other merges and the sweep wait their turn here. */
  betweenMerges: Queue;
}

/** An open library with its background workers. Operations in `core/` take it as their first argument. */
export interface Pegline extends Storage {
  darkroom: Darkroom;
  intake: Intake;
  sync: Sync;
}

export async function openPegline(services: CoreServices): Promise<Pegline> {
  const database = await services.openDatabase();
  await migrate(database);
  const settings = await openSettings(services);
  const vault = createVault(services);
  const store = await openStore({
    database,
    vault,
    deviceId: settings.getState().deviceId,
    now: services.now,
  });
  const storage = { services, store, vault, settings, betweenMerges: createQueue() };
  return {
    ...storage,
    darkroom: createDarkroom(storage),
    intake: createIntake(storage),
    sync: createSync(storage),
  };
}

/** Clears the last run's temporary files, and finishes the work that it left undone. */
export async function resumeWork({ store, vault, intake, darkroom }: Pegline): Promise<void> {
  await vault.sweep(['temp'], store.getState);
  await intake.settled();
  await darkroom.settled();
}

/** Deletes the files that a kill left behind. */
export const sweepLeftovers = ({ store, vault, betweenMerges }: Storage): Promise<void> =>
  betweenMerges(() => vault.sweep(RECORD_FOLDERS, store.getState));
