import {
  Camera as Permissions,
  CameraView,
  type CameraCapturedPicture,
  type CameraPictureOptions,
} from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createQueue } from '@/core/queue';
import type { Frame } from '@/core/scanning/live-view';
import type { Camera, CameraProps } from '@/hooks/capture-services';

type TakeStill = (options: CameraPictureOptions) => Promise<CameraCapturedPicture>;

/** expo-camera hands out no preview frames, so each platform has its own way to a look at the live view. */
export type Sampler = (camera: { takeStill: TakeStill; preview: View | null }) => Promise<Frame>;

function LiveView({ ref, torch, onReady, onError, sampler }: CameraProps & { sampler: Sampler }): ReactNode {
  const camera = useRef<CameraView>(null);
  const preview = useRef<View>(null);
  // iOS rejects a still while another is in flight.
  const [enqueue] = useState(createQueue);

  useImperativeHandle(ref, () => {
    const takeStill: TakeStill = (options) =>
      enqueue(async () => {
        if (!camera.current) throw new Error('The camera has closed.');
        return camera.current.takePictureAsync({ imageType: 'jpg', ...options });
      });
    return {
      // Unprocessed, Android hands over the camera's own JPEG, neither decoded nor compressed again.
      capture: async () => (await takeStill({ quality: 0.95, skipProcessing: true })).uri,
      sample: async () => sampler({ takeStill, preview: preview.current }),
    };
  });

  return (
    <View ref={preview} collapsable={false} style={StyleSheet.absoluteFill}>
      <CameraView
        ref={camera}
        ratio="4:3"
        animateShutter={false}
        enableTorch={torch}
        onCameraReady={onReady}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export const createCamera = (sampler: Sampler): Camera => ({
  requestAccess: async () => (await Permissions.requestCameraPermissionsAsync()).granted,
  hasAccess: async () => (await Permissions.getCameraPermissionsAsync()).granted,
  View: (props) => <LiveView {...props} sampler={sampler} />,
});
