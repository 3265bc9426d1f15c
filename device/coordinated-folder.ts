import { withDeadline } from '@/core/base/deadline';
import { UserError } from '@/core/base/errors';
import type { Listing, PickedFile, PickedFolder } from '@/core/services/picked-folder';

/** `modules/coordinated-files`: each call goes through `NSFileCoordinator`, and so fetches what is only in the cloud. */
export interface CoordinatedFiles {
  list(folder: string): Promise<{ name: string; isFolder: boolean }[]>;
  /** Fetches nothing. Null if the provider doesn't say. */
  size(file: string): Promise<number | null>;
  read(file: string): Promise<Uint8Array>;
  readText(file: string): Promise<string>;
  /** Fails if the file exists. */
  write(file: string, content: Uint8Array): Promise<void>;
  createFolder(folder: string): Promise<void>;
  remove(file: string): Promise<void>;
}

/** How iCloud Drive may list a file that isn't on the phone. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const ALLOWED_MS = 3 * 60_000;
const late = (): Error =>
  new UserError(
    'That folder isn’t answering. If it is in iCloud Drive, check your connection, then try again.',
  );
const inTime = <Result>(call: () => Promise<Result>): Promise<Result> =>
  withDeadline({ ms: ALLOWED_MS, late }, call);

const coordinatedFile = (native: CoordinatedFiles, uri: string): PickedFile => ({
  size: () => inTime(async () => (await native.size(uri)) ?? (await native.read(uri)).length),
  bytes: () => inTime(() => native.read(uri)),
  text: () => inTime(() => native.readText(uri)),
  write: (content) =>
    inTime(() =>
      native.write(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content),
    ),
  remove: () => inTime(() => native.remove(uri)),
});

/** A folder that was picked on iOS. */
export function coordinatedFolder(
  native: CoordinatedFiles,
  { uri, name }: { uri: string; name: string },
): PickedFolder {
  const inside = (child: string): string => `${uri.replace(/\/$/, '')}/${encodeURIComponent(child)}`;
  const folderNamed = (child: string): PickedFolder =>
    coordinatedFolder(native, { uri: inside(child), name: child });
  return {
    name,
    async list() {
      const listing: Listing = { files: new Map(), folders: new Map() };
      for (const item of await inTime(() => native.list(uri))) {
        const child = item.name.replace(PLACEHOLDER, '$1');
        if (item.isFolder) listing.folders.set(child, folderNamed(child));
        else listing.files.set(child, coordinatedFile(native, inside(child)));
      }
      return listing;
    },
    createFolder: (child) => inTime(() => native.createFolder(inside(child))).then(() => folderNamed(child)),
    createFile: async (child) => coordinatedFile(native, inside(child)),
  };
}
