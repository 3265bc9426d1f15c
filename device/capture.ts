import { Platform } from 'react-native';

import type { CaptureServices } from '@/hooks/capture-services';

import { createCamera } from './camera';
import { sampleStill, sampleSurface } from './camera-samplers';
import { pickPhotos, recoverPickedPhotos } from './photo-picker';
import { scanWithSystem } from './system-scanner';

export const captureServices: CaptureServices = {
  pickPhotos,
  recoverPickedPhotos,
  ...(Platform.OS === 'ios'
    ? { camera: createCamera(sampleStill), scanWithSystem }
    : { camera: createCamera(sampleSurface) }),
};
