import sum from 'lodash/sum';

import { EXPORT_FOLDERS } from './books/folders';
import type { FileStore } from './services';

const PICTURE_FOLDERS = ['inbox', 'originals', 'pictures', 'thumbs'];

/** In bytes. */
export interface StorageUsed {
  pictures: number;
  voiceNotes: number;
  exports: number;
}

export async function measureStorage(files: FileStore): Promise<StorageUsed> {
  const sizeOf = async (folders: string[]): Promise<number> =>
    sum(await Promise.all(folders.map((folder) => files.folderSize(folder))));
  return {
    pictures: await sizeOf(PICTURE_FOLDERS),
    voiceNotes: await sizeOf(['voice']),
    exports: await sizeOf(EXPORT_FOLDERS),
  };
}

/** "840 KB", "12.4 MB", "1.3 GB", in the decimal units that phones use. */
export function formatBytes(bytes: number): string {
  if (bytes <= 999e3) return `${Math.ceil(bytes / 1e3)} KB`;
  const [amount, unit] = bytes < 999.5e6 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  return `${Number(amount.toFixed(amount < 100 ? 1 : 0))} ${unit}`;
}
