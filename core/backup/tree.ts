import noop from 'lodash/noop';

import type { Listing, PickedFile, PickedFolder } from '../services/picked-folder';

/**
 * A picked folder by path (`Pictures/2024/name.jpg`). Each folder in it is listed once, and only what a listing
 * holds is ever opened, so no path leads out of it.
 */
export interface Tree {
  /** What lies directly in the folder, by `nameKey`. */
  top(): Promise<Listing>;
  /** The path of every file in it, however deep. */
  allFiles(): Promise<string[]>;
  size(path: string): Promise<number | undefined>;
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
  const spellings = new Map<PickedFile, string>();

  async function list(folder: PickedFolder): Promise<Listing> {
    let listing = listings.get(folder);
    if (!listing) {
      const { files, folders } = await folder.list();
      for (const [name, file] of files) spellings.set(file, name);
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

  async function filesUnder(folder: PickedFolder, prefix: string): Promise<string[]> {
    const { files, folders } = await list(folder);
    let paths = Array.from(files, ([key, file]) => prefix + (spellings.get(file) ?? key));
    for (const inner of folders.values())
      paths = paths.concat(await filesUnder(inner, `${prefix}${inner.name}/`));
    return paths;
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
    allFiles: () => filesUnder(root, ''),
    size: async (path) => (await find(path))?.size(),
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
