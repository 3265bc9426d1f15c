import { createQueue, type Queue } from '../base/queue';
import type { CoreServices } from '../services';
import { createFileKeeper, type FileKeeper } from './file-keeper';
import { SET_ASIDE_FOLDER } from './folders';
import { isDamagedDatabase, migrate } from './migrations';
import { openSettings, type Settings } from './settings';
import { openStore, type Store } from './store';

/** The user's records, files and settings. Operations in `core/` take it as their first argument. */
export interface Storage {
  services: CoreServices;
  store: Store;
  fileKeeper: FileKeeper;
  settings: Settings;
  /** A merge counts on files that have no record yet, so other merges and the sweep wait their turn here. */
  betweenMerges: Queue;
}

/** A damaged database is set aside, and the library opens empty, with every file still in its place. */
export async function openStorage(services: CoreServices): Promise<Storage> {
  const settings = await openSettings(services);
  const fileKeeper = createFileKeeper(services);

  async function open(isFirstTry: boolean): Promise<Store> {
    const database = await services.openDatabase();
    try {
      await migrate(database);
      return await openStore({
        database,
        fileKeeper,
        deviceId: settings.getState().deviceId,
        now: services.now,
      });
    } catch (error) {
      if (!isFirstTry || !isDamagedDatabase(error)) throw error;
      await settings.update({ databaseSetAside: true });
      await database.moveTo(`${SET_ASIDE_FOLDER}/${services.newId()}.db`);
      return open(false);
    }
  }

  const store = await open(true);
  // The settings were lost, and not the library.
  if (!settings.getState().onboarded && store.getState().artworks.size > 0)
    await settings.update({ onboarded: true });
  return { services, store, fileKeeper, settings, betweenMerges: createQueue() };
}
