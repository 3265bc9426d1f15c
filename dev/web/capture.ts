import { camera } from '@/device/camera';
import { pickPhotos } from '@/device/photo-picker';
import type { CaptureServices } from '@/hooks/capture-services';

import { sampleCamera } from './sample-camera';

export const captureServices: CaptureServices = {
  camera: localStorage.getItem('dev.camera') === 'webcam' ? camera : sampleCamera,
  pickPhotos,
};
