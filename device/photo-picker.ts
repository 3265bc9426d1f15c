import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedPhoto } from '@/hooks/capture-services';

export async function pickPhotos(): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    exif: true,
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName }, index) => ({ uri, name: fileName ?? `Photo ${index + 1}` }));
}
