import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import { UserError } from '../base/errors';
import type { PickedFolder } from '../services/picked-folder';
import { isLive } from '../storage/tables';
import { parseIndex, type BackupIndex } from './index-file';
import { nameKey, openTree, type Tree } from './tree';

const FOLDER_NAME = 'Pegline Backup';
/** Bounds the search of a large drive, on which each listing is slow. */
const MOST_FOLDERS_SEARCHED = 60;

/** One of the indexes in a backup folder. They all share its files. */
export interface Backup {
  tree: Tree;
  indexName: string;
  createdAt: number;
  pieces: number;
}

const isIndexName = (name: string): boolean => /^pegline-index.*\.json$/.test(name);

/** An index is named `pegline-index-<device>-<number>.json`. */
const numberIn = (indexName: string): number => Number(/-(\d+)\.json$/.exec(indexName)?.[1] ?? 0);
const seriesOf = (indexName: string): string => indexName.replace(/\d+\.json$/, '');

/** The names of each device's indexes, newest first, whatever its clock said. */
export async function listIndexes(tree: Tree): Promise<Record<string, string[]>> {
  const names = [...(await tree.top()).files.keys()].filter(isIndexName);
  return groupBy(orderBy(names, numberIn, 'desc'), seriesOf);
}

export const seriesFor = (deviceId: string): string => nameKey(`pegline-index-${deviceId.slice(0, 8)}-`);

export async function nextIndexName(tree: Tree, series: string): Promise<string> {
  const [newest = ''] = (await listIndexes(tree))[series] ?? [];
  return `${series}${numberIn(newest) + 1}.json`;
}

export const readIndex = async (tree: Tree, indexName: string): Promise<BackupIndex> =>
  parseIndex(indexName, (await (await tree.top()).files.get(indexName)?.text()) ?? '');

/** The index, or why it can't be used. */
export const tryIndex = (tree: Tree, indexName: string): Promise<BackupIndex | UserError> =>
  readIndex(tree, indexName).catch((error: unknown) => {
    if (error instanceof UserError) return error;
    throw error;
  });

/**
 * The user may pick the backup's folder, even renamed, or one that it lies in, as after unzipping. Gives the nearest
 * with an index, else the nearest with the usual name.
 */
async function locate(picked: PickedFolder, entered: (name: string) => boolean): Promise<Tree | undefined> {
  const queue = [picked];
  let named: Tree | undefined;
  for (let next = 0; next < Math.min(queue.length, MOST_FOLDERS_SEARCHED); next++) {
    const tree = openTree(queue[next]);
    const { files, folders } = await tree.top();
    if ([...files.keys()].some(isIndexName)) return tree;
    if (nameKey(queue[next].name) === nameKey(FOLDER_NAME)) named ??= tree;
    const inside = [...folders].filter(([name]) => entered(name));
    queue.push(...sortBy(inside, ([name]) => !name.includes('pegline')).map(([, folder]) => folder));
  }
  return named;
}

/** The folder to back up into, which is made if need be. */
export const openBackupFolder = async (picked: PickedFolder): Promise<Tree> =>
  (await locate(picked, (name) => name === nameKey(FOLDER_NAME))) ??
  openTree(await picked.createFolder(FOLDER_NAME));

export interface FoundBackups {
  /** Newest first. */
  backups: Backup[];
  /** Why a device's latest index can't be used, where only earlier ones are offered. */
  problem?: UserError;
}

/** Throws if there is no backup that can be read. */
export async function findBackups(picked: PickedFolder): Promise<FoundBackups> {
  const tree = await locate(picked, (name) => !name.startsWith('.'));
  if (!tree)
    throw new UserError(`There is no Pegline backup in this folder. Look for one named “${FOLDER_NAME}”.`);
  const found: (Backup & { order: number })[] = [];
  let problem: UserError | undefined;
  for (const names of Object.values(await listIndexes(tree))) {
    let order = -Infinity;
    for (const indexName of [...names].reverse()) {
      const index = await tryIndex(tree, indexName);
      if (index instanceof UserError) {
        if (indexName === names[0]) problem = index;
        continue;
      }
      const { createdAt, entries } = index;
      const pieces = entries.filter(({ table, record }) => table === 'artworks' && isLive(record)).length;
      order = Math.max(order + 1, createdAt);
      found.push({ tree, indexName, createdAt, pieces, order });
    }
  }
  if (found.length > 0) return { backups: orderBy(found, 'order', 'desc'), problem };
  throw (
    problem ??
    new UserError(
      'This backup was never finished, or its index file is missing. Its pictures can still be imported as photos.',
    )
  );
}
