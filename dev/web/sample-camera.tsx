import { useImperativeHandle, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Camera, CameraProps } from '@/hooks/capture-services';

import { tableState, takePhoto, viewAddress } from './sample-table';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

function SampleView({ ref, onReady }: CameraProps): ReactNode {
  const address = useStore(tableState, viewAddress);
  useImperativeHandle(ref, () => ({
    capture: async () => takePhoto(),
    async sample() {
      const response = await fetch(viewAddress(tableState.getState()));
      return { photo: new Uint8Array(await response.arrayBuffer()), turn: 0 };
    },
  }));
  return <img src={address} alt="Camera view" onLoad={onReady} style={FILL} />;
}

/** A camera for machines that have none. It looks at generated pieces on a kitchen table. */
export const sampleCamera: Camera = {
  requestAccess: async () => true,
  hasAccess: async () => true,
  View: SampleView,
};
