import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue } from '../base/queue';
import { listCards } from './batch';
import type { Scanning } from './intake';

/** About what one photo takes. Asked for first, so that the parent hears of a full disk while the sheet is still there. */
const SHOT_BYTES = 6 * 1024 * 1024;

/** Turns every press into a shot on disk, in order. A press waits for the camera alone. */
export interface Shutter {
  /** Resolves, with the shot's id, once it is on disk. */
  press(capture: () => Promise<string>, replaces?: string): Promise<string>;
  /** How many presses have not reached the disk yet. */
  pending: StoreApi<number>;
  settled(): Promise<void>;
}

export function createShutter({ intake, store, fileKeeper }: Scanning): Shutter {
  const pending = createStore(() => 0);
  const [atCamera, atDisk] = [createQueue(), createQueue()];
  return {
    pending,
    settled: () => atDisk(async () => undefined),
    press(capture, replaces) {
      pending.setState((count) => count + 1);
      const photo = atCamera(() => fileKeeper.requireSpace(SHOT_BYTES).then(capture));
      // Its failure is reported in its turn, below.
      photo.catch(noop);
      return atDisk(async () => {
        try {
          const name = replaces ? 'Retake' : `Scan ${listCards(store.getState()).length + 1}`;
          return await intake.add({ uri: await photo, name, source: 'scan', replaces });
        } finally {
          pending.setState((count) => count - 1);
        }
      });
    },
  };
}
