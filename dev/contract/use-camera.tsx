import { createRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera, CameraHandle, CameraProps } from '@/hooks/capture-services';

import { needed, type Subject } from './check';

/** The live view, which shows only while a check has the camera. */
export function useCamera(camera: Camera): Pick<Subject, 'withCamera'> & { liveView: ReactNode } {
  const [props, setProps] = useState<CameraProps | null>(null);
  return {
    liveView: props && (
      <View style={styles.view}>
        <camera.View {...props} />
      </View>
    ),
    async withCamera(work) {
      needed(await camera.requestAccess(), 'The camera was not allowed');
      const ref = createRef<CameraHandle>();
      return new Promise<CameraHandle>((resolve, reject) => {
        const onError = (): void => reject(new Error('The camera didn’t start.'));
        setProps({
          ref,
          torch: false,
          onError,
          onReady: () => (ref.current ? resolve(ref.current) : onError()),
        });
      })
        .then(work)
        .finally(() => setProps(null));
    },
  };
}

const styles = StyleSheet.create({
  view: { width: 150, height: 200, alignSelf: 'center' },
});
