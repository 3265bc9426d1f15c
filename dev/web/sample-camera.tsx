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
      const sheet = usePile.getState().top;
      usePile.setState({ top: sheet + 1 });
      return photoOf(sheet);
    },
    async sample() {
      const response = await fetch(photoOf(usePile.getState().top));
      return { photo: new Uint8Array(await response.arrayBuffer()), turn: 0 };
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
export const sampleCamera: Camera = {
  requestAccess: async () => true,
  hasAccess: async () => true,
  View: SampleView,
};
