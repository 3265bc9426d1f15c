import { Camera as Permissions, CameraView } from 'expo-camera';
import noop from 'lodash/noop';
import { useImperativeHandle, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { UserError } from '@/core/base/errors';
import { createQueue } from '@/core/base/queue';
import type { Frame } from '@/core/scanning/live-view';
import type { Camera, CameraProps } from '@/hooks/capture-services';

/** expo-camera hands out no preview frames, so each platform has its own way to them. None takes a photo. */
export type Sampler = (camera: { preview: View | null }) => Promise<Frame>;

/** Readies a camera that has just started for its sampler. */
type Prepare = (preview: View | null) => Promise<void>;

type LiveViewProps = CameraProps & { sampler: Sampler; prepare?: Prepare };

function LiveView({ ref, torch, onReady, onError, sampler, prepare }: LiveViewProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const preview = useRef<View>(null);
  const started = useRef(false);
  const [mayLight, setMayLight] = useState(false);
  // iOS rejects a still while another is in flight.
  const [enqueue] = useState(createQueue);

  async function start(): Promise<void> {
    // This changes the session, which would spoil a still and put out the torch. If it fails, only the outline is lost.
    await prepare?.(preview.current).catch(noop);
    if (!camera.current) return;
    started.current = true;
    setMayLight(true);
    onReady();
  }

  useImperativeHandle(ref, () => ({
    capture: () =>
      enqueue(async () => {
        if (!camera.current) throw new Error('The camera has closed.');
        if (!started.current) throw new UserError('The camera is still starting. Try again in a moment.');
        // Unprocessed, Android hands over the camera's own JPEG, neither decoded nor compressed again.
        const options = { imageType: 'jpg', quality: 0.95, skipProcessing: true } as const;
        return (await camera.current.takePictureAsync(options)).uri;
      }),
    sample: () => sampler({ preview: preview.current }),
  }));

  return (
    <View ref={preview} collapsable={false} style={StyleSheet.absoluteFill}>
      <CameraView
        ref={camera}
        ratio="4:3"
        animateShutter={false}
        enableTorch={torch && mayLight}
        onCameraReady={() => void start()}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function watchAppState(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/**
 * On iOS expo-camera stops whenever the app is inactive, as under Control Centre, and restarts without saying when.
 * Asking a stopped camera for a still can crash the app. A view mounted afresh does say when it is ready.
 */
function LiveViewWhileActive(props: LiveViewProps): ReactNode {
  const active = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return active && <LiveView {...props} />;
}

export const createCamera = (sampler: Sampler, prepare?: Prepare): Camera => ({
  requestAccess: async () => (await Permissions.requestCameraPermissionsAsync()).granted,
  hasAccess: async () => (await Permissions.getCameraPermissionsAsync()).granted,
  View: (props) => <LiveViewWhileActive {...props} sampler={sampler} prepare={prepare} />,
});
