import { requireNativeModule } from 'expo';
import { Directory, type File } from 'expo-file-system';
import { Platform } from 'react-native';

import { UserError } from '@/core/base/errors';
import type { Listing, PickedFile, PickedFolder } from '@/core/services/picked-folder';

import { coordinatedFolder, type CoordinatedFiles } from './coordinated-folder';

/** How iOS and Android each report a picker that was closed. */
const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** A listing gives addresses only. These hold the file's name; those of Android's cloud drives don't. */
const NAMED_ADDRESS = 'content://com.android.externalstorage.documents/';

const BUSY_MS = 50;
let restedAt = 0;

/** Most calls here block the JavaScript thread, so a long run of them must stop for touches and drawing. */
async function politely<Result>(call: () => Result): Promise<Result> {
  if (performance.now() - restedAt > BUSY_MS) {
    await new Promise((resolve) => setTimeout(resolve));
    restedAt = performance.now();
  }
  return call();
}

/** At the top of one of Android's drives, the address ends in `drive:name`. */
const nameOf = ({ name }: File | Directory): string => name.slice(name.indexOf(':') + 1);

const androidFile = (file: File): PickedFile => ({
  size: () => politely(() => file.size),
  bytes: () => file.bytes(),
  text: () => file.text(),
  // `copy` won't do on Android: onto a file it deletes that file first, and into a folder it searches the folder.
  write: (content) => politely(() => file.write(content)),
  remove: () => politely(() => file.delete()),
});

function list(directory: Directory): Listing {
  const listing: Listing = { files: new Map(), folders: new Map() };
  for (const item of directory.list()) {
    if (item instanceof Directory) listing.folders.set(nameOf(item), androidFolder(item));
    else listing.files.set(nameOf(item), androidFile(item));
  }
  return listing;
}

const androidFolder = (directory: Directory): PickedFolder => ({
  name: nameOf(directory),
  list: () => politely(() => list(directory)),
  createFolder: (name) => politely(() => androidFolder(directory.createDirectory(name))),
  // Given any other type, Android may add an extension of its own to the name.
  createFile: (name) => politely(() => androidFile(directory.createFile(name, 'application/octet-stream'))),
});

/** iOS grants the folder only until the app quits, so it is picked each time. */
export async function pickFolder(): Promise<PickedFolder | null> {
  const directory = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (CANCELLED.includes(error.code ?? '')) return null;
    throw error;
  });
  if (!directory) return null;
  if (Platform.OS === 'ios')
    return coordinatedFolder(requireNativeModule<CoordinatedFiles>('CoordinatedFiles'), directory);
  if (!directory.uri.startsWith(NAMED_ADDRESS)) {
    throw new UserError(
      'Pegline can’t use that place. Choose a folder in the phone’s storage, or on an SD card or USB drive.',
    );
  }
  return androidFolder(directory);
}
