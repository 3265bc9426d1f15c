import sum from 'lodash/sum';

import { EXPORT_FOLDERS, SET_ASIDE_FOLDER } from './folders';
import { filesOf, folderOf } from './relations';
import type { Storage } from './storage';
import { recordsIn } from './tables';

const PICTURE_FOLDERS = ['inbox', 'originals', 'pictures', 'thumbs', SET_ASIDE_FOLDER];

/** In bytes. */
export interface StorageUsed {
  pictures: number;
  voiceNotes: number;
  recentlyDeleted: number;
  exports: number;
}

/** The files that emptying Recently Deleted would free. */
function filesOfDeleted({ store }: Storage): string[] {
  const { artworks, drafts, pictures, voiceNotes } = store.getState();
  const inUse = new Set([...artworks.values(), ...drafts.values(), ...voiceNotes.values()].flatMap(filesOf));
  const hidden = [...pictures.values()].filter(({ id }) => !artworks.has(id) && !drafts.has(id));
  const named = [...recordsIn(store.rows, 'artworks'), ...recordsIn(store.rows, 'voiceNotes'), ...hidden];
  return [...new Set(named.flatMap(filesOf))].filter((path) => !inUse.has(path));
}

export async function measureStorage(storage: Storage): Promise<StorageUsed> {
  const { files } = storage.services;
  const deleted = { pictures: 0, voiceNotes: 0 };
  for (const path of filesOfDeleted(storage))
    deleted[folderOf(path) === 'voice' ? 'voiceNotes' : 'pictures'] += (await files.size(path)) ?? 0;
  const sizeOf = async (folders: string[]): Promise<number> =>
    sum(await Promise.all(folders.map((folder) => files.folderSize(folder))));
  return {
    pictures: (await sizeOf(PICTURE_FOLDERS)) - deleted.pictures,
    voiceNotes: (await sizeOf(['voice'])) - deleted.voiceNotes,
    recentlyDeleted: deleted.pictures + deleted.voiceNotes,
    exports: await sizeOf(EXPORT_FOLDERS),
  };
}

/** "840 KB", "12.4 MB", "1.3 GB", in the decimal units that phones use. */
export function formatBytes(bytes: number): string {
  if (bytes <= 999e3) return `${Math.ceil(bytes / 1e3)} KB`;
  const [amount, unit] = bytes < 999.5e6 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  return `${Number(amount.toFixed(amount < 100 ? 1 : 0))} ${unit}`;
}
