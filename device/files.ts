import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { FileStore } from '@/core/services';
import { EXPORT_FOLDERS } from '@/core/storage/folders';

import { deleteCopies, isPickerCopy } from './picker-cache';

/** iOS puts the whole document folder in the device's backup, so what can be made again is kept out of it. */
const homeOf = (path: string): Directory =>
  Platform.OS === 'ios' && EXPORT_FOLDERS.includes(path.split('/')[0]) ? Paths.cache : Paths.document;

const fileAt = (path: string): File => new File(homeOf(path), path);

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
  async adopt(uri, path) {
    // For a file of unknown type, Android's picker makes no copy: the address is that of the user's own document.
    if (uri.startsWith('content:')) return new File(uri).copy(withFolder(path));
    try {
      await new File(uri).move(withFolder(path));
    } catch (error) {
      // The photo is still in the user's own library. A recording is the only copy, and stays.
      if (isPickerCopy(uri)) deleteCopies([uri]);
      throw error;
    }
  },
  move: async (from, to) => fileAt(from).move(withFolder(to), { overwrite: true }),
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  // Only the library's older calls list and measure a folder away from the JavaScript thread.
  async list(folder) {
    const { exists, uri } = new Directory(homeOf(folder), folder);
    return exists ? readDirectoryAsync(uri) : [];
  },
  async folderSize(folder) {
    const { exists, uri } = new Directory(homeOf(folder), folder);
    const info = exists ? await getInfoAsync(uri) : undefined;
    return info?.exists ? info.size : 0;
  },
  freeSpace: async () => Paths.availableDiskSpace,
};
