import { requireNativeModule } from 'expo';
import { findNodeHandle, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { withDeadline } from '@/core/base/deadline';
import type { Rotation } from '@/core/base/geometry';

import type { Sampler } from './camera';
import { takeBytes } from './files';

const FRAME = { width: 480, height: 640, quality: 0.8 };

/** Android: a small copy of the preview's surface. */
export const sampleSurface: Sampler = async ({ preview }) => {
  const uri = await captureRef(preview, { ...FRAME, format: 'jpg', handleGLSurfaceViewOnAndroid: true });
  return { photo: await takeBytes(uri), turn: 0 };
};

/** `modules/preview-frames`. A `viewTag` is that of a view with expo-camera's inside it. */
interface PreviewFrames {
  attach(viewTag: number): Promise<void>;
  /** An sRGB JPEG, the way up that the sensor is. */
  nextFrame(longSide: number, quality: number): Promise<Uint8Array>;
  /** The clockwise turn from a frame to the live view. */
  previewAngle(viewTag: number): Promise<Rotation>;
}

/** A camera that is interrupted, as by a call, sends no frames and says nothing. */
const FRAME_DEADLINE = { ms: 1000, late: () => new Error('The camera sent no frame.') };

const previewFrames = (): PreviewFrames => requireNativeModule<PreviewFrames>('PreviewFrames');
const tagOf = (view: View | null): number => Number(findNodeHandle(view));

export const attachToSession = (preview: View | null): Promise<void> =>
  previewFrames().attach(tagOf(preview));

/** iOS: small frames from expo-camera's own session. */
export const sampleSession: Sampler = async ({ preview }) => {
  const [photo, turn] = await withDeadline(FRAME_DEADLINE, () =>
    Promise.all([
      previewFrames().nextFrame(FRAME.height, FRAME.quality),
      previewFrames().previewAngle(tagOf(preview)),
    ]),
  );
  return { photo, turn };
};
