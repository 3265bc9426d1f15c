import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/core/services';

const fileAt = (path: string): File => new File(Paths.document, path);

function withFolder(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Reads a file that a library left in the cache, and deletes it. */
export async function takeBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const files: FileStore = {
  uri: (path) => fileAt(path).uri,
  read: (path) => fileAt(path).bytes(),
  async create(path) {
    const file = withFolder(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { append: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  adopt: async (uri, path) => new File(uri).move(withFolder(path)),
  move: async (from, to) => fileAt(from).move(withFolder(to), { overwrite: true }),
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async folderSize(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  freeSpace: async () => Paths.availableDiskSpace,
};
