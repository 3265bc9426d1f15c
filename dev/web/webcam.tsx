import type { ReactNode } from 'react';

import { createCamera } from '@/device/camera';
import type { Camera, CameraProps } from '@/hooks/capture-services';

const camera = createCamera(async ({ takeStill }) => {
  const { uri } = await takeStill({ quality: 0.8 });
  return { photo: new Uint8Array(await (await fetch(uri)).arrayBuffer()), turn: 0 };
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
