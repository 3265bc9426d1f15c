import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { fileOf, isNewer, keyOf, type Entry } from '@/core/sync/entries';
import { SyncPause, type SyncStore } from '@/core/sync/sync-store';

/** How a stand-in cloud reaches a device's files. */
export interface DeviceFiles {
  read(uri: string): Promise<Uint8Array>;
  write(uri: string, bytes: Uint8Array): Promise<void>;
}

export const filesOnDisk: DeviceFiles = {
  read: (uri) => readFile(new URL(uri)),
  async write(uri, bytes) {
    await mkdir(new URL('.', uri), { recursive: true });
    await writeFile(new URL(uri), bytes);
  },
};

interface Stored {
  entry: Entry;
  file?: Uint8Array;
  storedAt: number;
}

/** A cloud that keeps its records and files in memory. */
export function createMemorySyncStore(): SyncStore & { stored: Map<string, Stored> } {
  const stored = new Map<string, Stored>();
  let clock = 0;
  return {
    stored,
    status: async () => ({ account: 'owner' }),
    async push(parcels) {
      for (const { fileUri, ...entry } of parcels) {
        const file = fileUri ? await filesOnDisk.read(fileUri) : undefined;
        if (isNewer(entry.record, stored.get(keyOf(entry))?.entry.record))
          stored.set(keyOf(entry), { entry: structuredClone(entry), file, storedAt: ++clock });
      }
    },
    pull: async (since) => ({
      entries: [...stored.values()].flatMap(({ entry, storedAt }) => (storedAt > Number(since) ? entry : [])),
      cursor: String(clock),
      complete: since === null,
      async fetchFiles(parcels) {
        for (const parcel of parcels) {
          const held = stored.get(keyOf(parcel));
          if (!held?.file || !parcel.fileUri || fileOf(held.entry) !== fileOf(parcel))
            throw new SyncPause('busy');
          await filesOnDisk.write(parcel.fileUri, held.file);
        }
      },
    }),
  };
}
