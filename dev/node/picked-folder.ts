import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { Listing, PickedFile, PickedFolder } from '@/core/services/picked-folder';

const nodeFile = (path: string): PickedFile => ({
  size: async () => (await stat(path)).size,
  bytes: () => readFile(path),
  text: () => readFile(path, 'utf8'),
  write: (content) => writeFile(path, content, { flag: 'r+' }),
  remove: () => rm(path),
});

/** A folder on this computer. As on a phone, a name that is taken can't be created again. */
export const nodeFolder = (path: string): PickedFolder => ({
  name: basename(path),
  async list() {
    const listing: Listing = { files: new Map(), folders: new Map() };
    for (const item of await readdir(path, { withFileTypes: true })) {
      if (item.isDirectory()) listing.folders.set(item.name, nodeFolder(join(path, item.name)));
      else listing.files.set(item.name, nodeFile(join(path, item.name)));
    }
    return listing;
  },
  async createFolder(name) {
    await mkdir(join(path, name));
    return nodeFolder(join(path, name));
  },
  async createFile(name) {
    await writeFile(join(path, name), '', { flag: 'wx' });
    return nodeFile(join(path, name));
  },
});
