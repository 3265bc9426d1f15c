import { Directory, File, Paths } from 'expo-file-system';
import difference from 'lodash/difference';

/** Where expo-image-picker copies what is picked, location and all. */
const FOLDER = 'ImagePicker';

export const isPickerCopy = (uri: string): boolean =>
  uri.startsWith('file:') && uri.split('/').at(-2) === FOLDER;

export function listPickerCopies(): string[] {
  const folder = new Directory(Paths.cache, FOLDER);
  return folder.exists ? folder.list().map(({ uri }) => uri) : [];
}

export function deleteCopies(uris: string[]): void {
  for (const file of uris.map((uri) => new File(uri))) if (file.exists) file.delete();
}

/** A pick that fails has already copied some of its photos. */
export async function leavingNoCopies<Result>(pick: () => Promise<Result>): Promise<Result> {
  // An earlier import may still be taking its own in.
  const earlier = listPickerCopies();
  try {
    return await pick();
  } catch (error) {
    deleteCopies(difference(listPickerCopies(), earlier));
    throw error;
  }
}
