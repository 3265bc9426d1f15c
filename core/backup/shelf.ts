import orderBy from 'lodash/orderBy';

import { UserError } from '../errors';
import type { PickedFolder } from './folder';
import { parseIndex, type BackupIndex } from './index-file';
import { nameKey, openTree, type Tree } from './tree';

const SHELF_NAME = 'Pegline Backup';

export interface Backup extends BackupIndex {
  tree: Tree;
  indexName: string;
}

/** The folder that backups are kept in. Each library has an index of its own there, and they share the files. */
export interface Shelf {
  tree: Tree;
  /** Newest first. */
  backups: Backup[];
  /** Why each of the other indexes can't be used, by its name. */
  unreadable: Map<string, UserError>;
}

const isIndexName = (name: string): boolean => /^pegline-index.*\.json$/.test(name);

/** The user may pick the shelf itself, even renamed, or the folder that it is in. */
async function locate(picked: PickedFolder): Promise<Tree | undefined> {
  const tree = openTree(picked);
  const { files, folders } = await tree.top();
  if ([...files.keys()].some(isIndexName)) return tree;
  const inside = folders.get(nameKey(SHELF_NAME));
  if (inside) return openTree(inside);
  return nameKey(picked.name) === nameKey(SHELF_NAME) ? tree : undefined;
}

async function read(tree: Tree): Promise<Shelf> {
  const backups: Backup[] = [];
  const unreadable: Shelf['unreadable'] = new Map();
  for (const [indexName, file] of (await tree.top()).files) {
    if (!isIndexName(indexName)) continue;
    try {
      backups.push({ ...parseIndex(indexName, await file.text()), tree, indexName });
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      unreadable.set(indexName, error);
    }
  }
  return { tree, backups: orderBy(backups, 'createdAt', 'desc'), unreadable };
}

export async function openShelf(picked: PickedFolder): Promise<Shelf> {
  return read((await locate(picked)) ?? openTree(await picked.createFolder(SHELF_NAME)));
}

/** The backups in a folder, newest first. Throws if there is none that can be read. */
export async function findBackups(picked: PickedFolder): Promise<Backup[]> {
  const tree = await locate(picked);
  const shelf = tree && (await read(tree));
  if (shelf?.backups.length) return shelf.backups;
  const [problem] = shelf?.unreadable.values() ?? [];
  if (problem) throw problem;
  throw new UserError(
    shelf
      ? 'This backup was never finished, or its index file is missing. Its pictures can still be imported as photos.'
      : `There is no Pegline backup in this folder. Look for one named “${SHELF_NAME}”.`,
  );
}
