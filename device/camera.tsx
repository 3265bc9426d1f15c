import { Camera as Permissions, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraProps } from '@/hooks/capture-services';

function LiveView({ ref, onReady }: CameraProps): ReactNode {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capture() {
      if (!view.current) throw new Error('The camera has closed.');
      return (await view.current.takePictureAsync({ quality: 1 })).uri;
    },
  }));
  return <CameraView ref={view} ratio="4:3" onCameraReady={onReady} style={StyleSheet.absoluteFill} />;
}

export const camera: Camera = {
  requestAccess: async () => (await Permissions.requestCameraPermissionsAsync()).granted,
  View: LiveView,
};
