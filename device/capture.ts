import { Platform } from 'react-native';

import type { CaptureServices } from '@/hooks/capture-services';

import { createCamera } from './camera';
import { attachToSession, sampleSession, sampleSurface } from './camera-samplers';
import { pickPhotos, recoverPickedPhotos } from './photo-picker';
import { leavingNoCopies } from './picker-cache';
import { scanWithSystem } from './system-scanner';

export const captureServices: CaptureServices = {
  pickPhotos: () => leavingNoCopies(pickPhotos),
  recoverPickedPhotos: () => leavingNoCopies(recoverPickedPhotos),
  ...(Platform.OS === 'ios'
    ? { camera: createCamera(sampleSession, attachToSession), scanWithSystem }
    : { camera: createCamera(sampleSurface) }),
};
