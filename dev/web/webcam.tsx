import type { ReactNode } from 'react';

import { capped } from '@/core/base/geometry';
import { createCamera } from '@/device/camera';
import type { Camera, CameraProps } from '@/hooks/capture-services';

const FRAME_LONG_SIDE = 640;

/** A small copy of the video, as on a phone. */
const camera = createCamera(async ({ preview }) => {
  const video = (preview as unknown as HTMLElement).getElementsByTagName('video')[0];
  if (video.videoWidth === 0) throw new Error('The webcam shows nothing.');
  const { width, height } = capped({ width: video.videoWidth, height: video.videoHeight }, FRAME_LONG_SIDE);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { photo: new Uint8Array(await jpeg.arrayBuffer()), turn: 0 };
});

/** In a browser, expo-camera mirrors the preview but not the photo, and is "ready" before it has a frame. */
function WebcamView({ onReady, ...props }: CameraProps): ReactNode {
  return (
    <div onCanPlayThroughCapture={onReady}>
      <style>{'video { transform: none !important }'}</style>
      <camera.View {...props} onReady={() => undefined} />
    </div>
  );
}

export const webcam: Camera = { ...camera, View: WebcamView };
