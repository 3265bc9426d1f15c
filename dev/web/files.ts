import type { FileStore } from '@/core/services';

/** The document folder, in the browser's private file system. `public/files-worker.js` serves it. */
const ROOT = 'documents';

async function folderAt(names: string[]): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of [ROOT, ...names]) folder = await folder.getDirectoryHandle(name, { create: true });
  return folder;
}

async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  return [await folderAt(names.slice(0, -1)), names[names.length - 1]];
}

async function handleAt(path: string, create: boolean = false): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path);
  return folder.getFileHandle(name, { create });
}

function nullIfAbsent(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

interface Movable {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

export const fileAt = async (path: string): Promise<File> => (await handleAt(path)).getFile();

export const files: FileStore = {
  uri: (path) => `${location.origin}/${ROOT}/${path.split('/').map(encodeURIComponent).join('/')}`,
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  async create(path) {
    const stream = await (await handleAt(path, true)).createWritable();
    let failed = false;
    return {
      append: (bytes) =>
        stream.write(bytes as Uint8Array<ArrayBuffer>).catch((error: unknown) => {
          failed = true;
          throw error;
        }),
      // Closing a stream that has failed would throw again, and hide the cause.
      close: async () => (failed ? undefined : stream.close()),
    };
  },
  async adopt(uri, path) {
    const content = await (await fetch(uri)).blob();
    await content.stream().pipeTo(await (await handleAt(path, true)).createWritable());
    URL.revokeObjectURL(uri);
  },
  move: async (from, to) =>
    ((await handleAt(from)) as FileSystemFileHandle & Movable).move(...(await locate(to))),
  async remove(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name).catch(nullIfAbsent);
  },
  size: (path) => fileAt(path).then(({ size }) => size, nullIfAbsent),
  list: async (folder) => Array.fromAsync((await folderAt(folder.split('/'))).keys()),
  async folderSize(folder) {
    const sizes = await Promise.all(
      (await files.list(folder)).map((name) => files.size(`${folder}/${name}`)),
    );
    return sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
  },
  async freeSpace() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};

/** Resolves once the addresses from `files.uri` load. */
export async function serveFiles(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controlled = new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
  await serviceWorker.register('/files-worker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await controlled;
}
