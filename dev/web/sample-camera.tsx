import { Image } from 'expo-image';
import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import type { Camera, CameraProps } from '@/hooks/capture-services';

const usePile = create(() => ({ top: 0 }));
const photoOf = (sheet: number): string => `${location.origin}/dev/samples/photo/${sheet}.jpg`;

function SampleView({ ref, onReady }: CameraProps): ReactNode {
  const { top } = usePile();
  useImperativeHandle(ref, () => ({
    async capture() {
      usePile.setState({ top: top + 1 });
      return photoOf(top);
    },
  }));
  return (
    <Image
      source={photoOf(top)}
      accessibilityLabel="Camera view"
      onLoad={onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A camera for machines that have none. It looks at a pile of generated drawings, one for each shot. */
export const sampleCamera: Camera = { requestAccess: async () => true, View: SampleView };
