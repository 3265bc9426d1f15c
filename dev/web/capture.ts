import { pickPhotos } from '@/device/photo-picker';
import type { CaptureServices, PickedPhoto } from '@/hooks/capture-services';

import { sampleCamera } from './sample-camera';
import { webcam } from './webcam';

const drawings = (): PickedPhoto[] =>
  [0, 1].map((seed) => ({
    uri: `${location.origin}/dev/samples/drawing/${seed}.jpg`,
    name: `Drawing ${seed}`,
  }));

// A browser has no system scanner and no pick to recover. Tests switch on a stand-in for each.
export const captureServices: CaptureServices = {
  camera: localStorage.getItem('dev.camera') === 'webcam' ? webcam : sampleCamera,
  pickPhotos,
  recoverPickedPhotos: async () => (localStorage.getItem('dev.pendingPick') ? drawings() : []),
  scanWithSystem: localStorage.getItem('dev.systemScanner') ? async () => drawings() : undefined,
};
