import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Rotation } from '@/core/base/geometry';

import type { Sampler } from './camera';
import { takeBytes } from './files';

/** Android: a small copy of the preview's surface. No photo is taken. */
export const sampleSurface: Sampler = async ({ preview }) => {
  const uri = await captureRef(preview, {
    format: 'jpg',
    quality: 0.8,
    width: 480,
    height: 640,
    handleGLSurfaceViewOnAndroid: true,
  });
  return { photo: await takeBytes(uri), turn: 0 };
};

/** By EXIF orientation. An iPhone's still follows the hand, while its screen stays upright. */
const TURN_TO_PORTRAIT: Record<number, Rotation> = { 6: 0, 1: 90, 8: 180, 3: 270 };

/** iOS: a silent still, since its preview can't be copied. */
export const sampleStill: Sampler = async ({ takeStill }) => {
  const { uri, exif } = await takeStill({ quality: 0.3, shutterSound: false, exif: true });
  const screenTurnsToo = Platform.OS === 'ios' && Platform.isPad;
  return {
    photo: await takeBytes(uri),
    turn: screenTurnsToo ? 0 : (TURN_TO_PORTRAIT[exif?.Orientation] ?? 0),
  };
};
