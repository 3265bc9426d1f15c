import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { combineEntries } from '@/core/merge/merge';
import type { SyncRecord, SyncStore } from '@/core/services/sync-store';
import { pack, unpack } from '@/core/sync/bodies';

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

/** A cloud that keeps its records and files in memory. */
export function createMemorySyncStore(): SyncStore & {
  records: Map<string, SyncRecord & { storedAt: number }>;
  files: Map<string, Uint8Array>;
} {
  const records = new Map<string, SyncRecord & { storedAt: number }>();
  const files = new Map<string, Uint8Array>();
  const removedAt = new Map<string, number>();
  let clock = 0;
  return {
    records,
    files,
    cloudName: 'iCloud',
    connect() {},
    status: async () => ({ account: 'owner' }),
    async push(pushed) {
      for (const record of pushed) {
        const held = records.get(record.name)?.body ?? '';
        const [theirs, ours] = [held, record.body].map((body) => unpack(body)?.entry);
        const { name, body } = theirs && ours ? pack(combineEntries(theirs, ours)) : record;
        if (body !== held) records.set(name, { name, body, storedAt: ++clock });
      }
    },
    pull: async (since) => ({
      records: [...records.values()].filter(({ storedAt }) => storedAt > Number(since)),
      removedFiles: [...removedAt].flatMap(([path, at]) => (at > Number(since) ? path : [])),
      cursor: String(clock),
      complete: since === null,
    }),
    missingFiles: async (asked) => asked.filter(({ path }) => !files.has(path)),
    async upload(sent) {
      for (const { path, uri } of sent) if (!files.has(path)) files.set(path, await filesOnDisk.read(uri));
    },
    async download(wanted) {
      for (const { path, uri } of wanted) {
        const bytes = files.get(path);
        if (bytes) await filesOnDisk.write(uri, bytes);
      }
    },
    removeFiles: async (paths) => paths.forEach((path) => files.delete(path) && removedAt.set(path, ++clock)),
  };
}
