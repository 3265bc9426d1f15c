import noop from 'lodash/noop';

import type { Listing, PickedFile, PickedFolder } from './folder';

/** Where a backup keeps one of the app's files. */
export interface Copy {
  name: string;
  size: number;
}

/**
 * A picked folder by path (`Pictures/2024/name.jpg`). Each folder in it is listed once, and only what a listing
 * holds is ever opened, so no path leads out of it.
 */
export interface Tree {
  /** What lies directly in the folder, by `nameKey`. */
  top(): Promise<Listing>;
  /** Whether the file is there, at its full size. */
  holds(copy: Copy): Promise<boolean>;
  read(path: string): Promise<Uint8Array | undefined>;
  /** Replaces a file of the same name. */
  write(path: string, content: Uint8Array | string): Promise<PickedFile>;
  remove(path: string): Promise<void>;
}

/** Drives differ in whether they keep a name's case, and in how they spell its accents. */
export const nameKey = (name: string): string => name.normalize().toLowerCase();

const byKey = <Item>(items: Map<string, Item>): Map<string, Item> =>
  new Map(Array.from(items, ([name, item]) => [nameKey(name), item]));

function split(path: string): [folders: string[], name: string] {
  const names = path.split('/');
  return [names.slice(0, -1), names[names.length - 1]];
}

export function openTree(root: PickedFolder): Tree {
  const listings = new Map<PickedFolder, Listing>();

  async function list(folder: PickedFolder): Promise<Listing> {
    let listing = listings.get(folder);
    if (!listing) {
      const { files, folders } = await folder.list();
      listing = { files: byKey(files), folders: byKey(folders) };
      listings.set(folder, listing);
    }
    return listing;
  }

  async function filesIn(names: string[]): Promise<Listing['files']> {
    let folder: PickedFolder | undefined = root;
    for (const name of names) folder &&= (await list(folder)).folders.get(nameKey(name));
    return folder ? (await list(folder)).files : new Map();
  }

  async function makeFolders(names: string[]): Promise<PickedFolder> {
    let folder = root;
    for (const name of names) {
      const { folders } = await list(folder);
      folder = folders.get(nameKey(name)) ?? (await folder.createFolder(name));
      folders.set(nameKey(name), folder);
    }
    return folder;
  }

  async function find(path: string): Promise<PickedFile | undefined> {
    const [folders, name] = split(path);
    return (await filesIn(folders)).get(nameKey(name));
  }

  async function remove(path: string): Promise<void> {
    const [folders, name] = split(path);
    const files = await filesIn(folders);
    await files.get(nameKey(name))?.remove();
    files.delete(nameKey(name));
  }

  return {
    remove,
    top: () => list(root),
    holds: async ({ name, size }) => (await (await find(name))?.size()) === size,
    read: async (path) => (await find(path))?.bytes(),
    async write(path, content) {
      await remove(path);
      const [names, name] = split(path);
      const folder = await makeFolders(names);
      const { files } = await list(folder);
      const file = await folder.createFile(name);
      files.set(nameKey(name), file);
      try {
        await file.write(content);
      } catch (error) {
        await remove(path).catch(noop);
        throw error;
      }
      return file;
    },
  };
}
