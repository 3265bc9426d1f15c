import { pickPhotos, recoverPickedPhotos } from '@/device/photo-picker';
import type { CaptureServices } from '@/hooks/capture-services';

import { sampleCamera } from './sample-camera';
import { webcam } from './webcam';

export const captureServices: CaptureServices = {
  camera: localStorage.getItem('dev.camera') === 'webcam' ? webcam : sampleCamera,
  pickPhotos,
  recoverPickedPhotos,
};
