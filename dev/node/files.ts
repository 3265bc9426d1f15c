import { existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, readFile, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import sum from 'lodash/sum';

import type { FileStore } from '@/core/services';

export function createNodeFiles(root: string): FileStore {
  const at = (path: string): string => join(root, path);
  const withFolder = async (path: string): Promise<string> => {
    await mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  };
  const size: FileStore['size'] = async (path) => (existsSync(at(path)) ? (await stat(at(path))).size : null);
  const list: FileStore['list'] = async (folder) => (existsSync(at(folder)) ? readdir(at(folder)) : []);

  return {
    size,
    list,
    uri: (path) => pathToFileURL(at(path)).href,
    async read(path) {
      const { buffer, byteOffset, length } = await readFile(at(path));
      return new Uint8Array(buffer, byteOffset, length);
    },
    async create(path) {
      const handle = await open(await withFolder(path), 'w');
      return { append: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    // Copies, since here the source is the user's own file and not a temporary one.
    adopt: async (uri, path) => copyFile(fileURLToPath(uri), await withFolder(path)),
    move: async (from, to) => rename(at(from), await withFolder(to)),
    remove: (path) => rm(at(path), { force: true }),
    folderSize: async (folder) =>
      sum(await Promise.all((await list(folder)).map((name) => size(join(folder, name))))),
    async freeSpace() {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
  };
}
