import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Decoder } from '@/core/services';

import { files, takeBytes } from './files';

export const decoder: Decoder = {
  async decode(path, { longSide, keepTransparency }) {
    const bounded = await Image.loadAsync(files.uri(path), { maxWidth: longSide, maxHeight: longSide });
    const context = ImageManipulator.manipulate(bounded);
    try {
      const upright = await context.renderAsync();
      const format = keepTransparency ? SaveFormat.PNG : SaveFormat.JPEG;
      const { uri } = await upright.saveAsync({ format, compress: 1 }).finally(() => upright.release());
      return await takeBytes(uri);
    } finally {
      context.release();
      bounded.release();
      // On iOS, loading leaves a copy of the photo, location and all, in the disk cache.
      await Image.clearDiskCache();
    }
  },
};
