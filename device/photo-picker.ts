import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import { UserError } from '@/core/base/errors';
import type { PickedPhoto } from '@/hooks/capture-services';

// One photo that can't be fetched fails the whole pick, and the system doesn't say which.
const NOT_HANDED_OVER =
  'Those photos couldn’t be opened. One may not be a picture, or may be only in the cloud. Try again with fewer.';

const photosIn = ({ assets }: ImagePickerResult): PickedPhoto[] =>
  (assets ?? []).map(({ uri, fileName }, index) => ({ uri, name: fileName ?? `Photo ${index + 1}` }));

export function pickPhotos(): Promise<PickedPhoto[]> {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    // At full quality the file is copied as it is, with its date and colour profile.
    quality: 1,
  }).then(photosIn, (cause: unknown) => {
    throw new UserError(NOT_HANDED_OVER, { cause });
  });
}

export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new UserError(NOT_HANDED_OVER);
  return result ? photosIn(result) : [];
}
