import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY } from '@/core/pixels/picture-jobs';
import type { Decoder } from '@/core/services';

import { files, takeBytes } from './files';

async function encode(image: ImageRef, format: SaveFormat): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(image);
  try {
    const upright = await context.renderAsync();
    const saving = upright.saveAsync({ format, compress: JPEG_QUALITY / 100 });
    const { uri } = await saving.finally(() => upright.release());
    return await takeBytes(uri);
  } finally {
    context.release();
  }
}

/** Both systems turn the picture upright and never enlarge it. Android converts to sRGB; iOS keeps the profile. */
export const decoder: Decoder = {
  async decode(path, { longSide, keepTransparency }) {
    const bounded = await Image.loadAsync(files.uri(path), { maxWidth: longSide, maxHeight: longSide });
    try {
      return await encode(bounded, keepTransparency ? SaveFormat.PNG : SaveFormat.JPEG);
    } finally {
      bounded.release();
      // Loading leaves a copy of the photo in the disk cache: on iOS, location and all.
      await Image.clearDiskCache();
    }
  },
};
