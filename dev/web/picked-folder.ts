import { choose } from '@/components/ui/dialogs';
import type { Listing, PickedFile, PickedFolder } from '@/core/services/picked-folder';

declare function showDirectoryPicker(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;

const webFile = (parent: FileSystemDirectoryHandle, handle: FileSystemFileHandle): PickedFile => ({
  size: async () => (await handle.getFile()).size,
  bytes: async () => new Uint8Array(await (await handle.getFile()).arrayBuffer()),
  text: async () => (await handle.getFile()).text(),
  write: async (content) => new Blob([content as BlobPart]).stream().pipeTo(await handle.createWritable()),
  remove: () => parent.removeEntry(handle.name),
});

const webFolder = (handle: FileSystemDirectoryHandle): PickedFolder => ({
  name: handle.name,
  async list() {
    const listing: Listing = { files: new Map(), folders: new Map() };
    for await (const [name, item] of handle.entries()) {
      if (item instanceof FileSystemDirectoryHandle) listing.folders.set(name, webFolder(item));
      else listing.files.set(name, webFile(handle, item as FileSystemFileHandle));
    }
    return listing;
  },
  createFolder: async (name) => webFolder(await handle.getDirectoryHandle(name, { create: true })),
  createFile: async (name) => webFile(handle, await handle.getFileHandle(name, { create: true })),
});

/** Stands in for the system's folder picker. */
export async function pickFolder(): Promise<PickedFolder | null> {
  const place = await choose('Choose a folder', [
    { value: 'browser', label: 'In this browser', icon: 'globe-outline' },
    { value: 'computer', label: 'On this computer', icon: 'laptop-outline' },
  ]);
  if (!place) return null;
  if (place === 'computer') return showDirectoryPicker({ mode: 'readwrite' }).then(webFolder, () => null);
  return webFolder(await navigator.storage.getDirectory()).createFolder('drive');
}
