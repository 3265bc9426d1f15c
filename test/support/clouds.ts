import seedrandom from 'seedrandom';
import { onTestFinished } from 'vitest';

import { createCloudKitStore } from '@/core/sync/cloudkit/store';
import { pathNamed } from '@/core/sync/file-names';

import { createCloudKitStandIn } from './cloudkit-stand-in';
import { refusal, startDriveStandIn } from './drive-stand-in';
import { createMemorySyncStore } from './memory-sync-store';

const catchUp = () => {};

export async function openDrive() {
  const drive = await startDriveStandIn();
  onTestFinished(drive.close);
  const { server } = drive;
  const stored = () => [...server.folder(server.user).files.values()];
  return {
    ...drive,
    stored,
    words: () =>
      stored()
        .flatMap(({ name, content }) => (pathNamed(name) ? name : [name, content]))
        .join(),
    paths: () => stored().flatMap(({ name }) => pathNamed(name) ?? []),
    erase: () => stored().forEach((file) => server.folder().remove(file, server.lag(file.name))),
    catchUp() {
      server.lag = () => 0;
      server.folder().catchUp();
    },
  };
}

/**
 * Each makes one cloud. `newStore` is a device's way to it, `words` and `paths` are all the text and files that it
 * holds, and `catchUp` ends any lag.
 */
export const CLOUDS = {
  async 'the in-memory store'() {
    const cloud = createMemorySyncStore();
    const words = () => JSON.stringify([...cloud.records]);
    return { newStore: () => cloud, words, paths: () => [...cloud.files.keys()], catchUp };
  },
  async iCloud() {
    const { cloudKit, server } = createCloudKitStandIn();
    Object.assign(server, { pageSize: 3, recordsPerRequest: 4 });
    const stored = () => [...(server.zones.get(server.user) ?? [])];
    return {
      server,
      newStore: () => createCloudKitStore(cloudKit),
      words: () =>
        stored()
          .map(([name, { body, encryptedBody }]) => name + body + encryptedBody)
          .join(),
      paths: () => stored().flatMap(([name, { file }]) => (file ? pathNamed(name) : [])),
      erase: () => server.zones.clear(),
      catchUp,
    };
  },
  async 'Google Drive'() {
    const drive = await openDrive();
    const { server } = drive;
    const troubles = {
      11: refusal(403, 'userRateLimitExceeded'),
      23: 'forget',
      31: refusal(429, 'rateLimitExceeded'),
    };
    Object.assign(server, { pageSize: 7, tokenLife: 150, trouble: () => troubles[server.requests % 53] });
    return drive;
  },
  async 'a Google Drive whose listings lag'() {
    const drive = await openDrive();
    const random = seedrandom('lag');
    drive.server.lag = () => [0, 1, 3, 8, 20, Infinity][Math.floor(random() * 6)];
    return drive;
  },
};
