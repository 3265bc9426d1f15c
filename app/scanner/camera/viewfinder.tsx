import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { GAP, RADIUS } from '@/constants/theme';
import type { Size } from '@/core/base/geometry';
import { createAutoShutter, type Aim } from '@/core/scanning/auto-shutter';
import type { CameraHandle } from '@/hooks/capture-services';
import { useServices } from '@/hooks/services';
import { useStayAwake } from '@/hooks/stay-awake';
import { themedStyles } from '@/hooks/theme';

import { LiveOutline } from './live-outline';
import { useLiveOutline } from './use-live-outline';

const HINTS: Record<Aim, string> = {
  none: 'Fit the whole piece in view',
  moving: 'Hold still',
  steady: 'Ready',
  taken: 'Got it. Next piece',
};

export interface ViewfinderHandle extends Pick<CameraHandle, 'capture'> {
  /** Shows that the shot is safe, so that the sheet may be moved. */
  confirm(): void;
}

interface Props {
  ref: Ref<ViewfinderHandle>;
  size: Size;
  torch: boolean;
  /** A shot is on its way, and has the camera to itself. */
  shooting: boolean;
  ready: boolean;
  onReadyChange(ready: boolean): void;
  onError(): void;
  onSteady(): void;
}

/** The camera, with the outline of the sheet that it sees. */
export function Viewfinder({
  ref,
  size,
  torch,
  shooting,
  ready,
  onReadyChange,
  onError,
  onSteady,
}: Props): ReactNode {
  const styles = useStyles();
  const { camera } = useServices();
  const view = useRef<CameraHandle>(null);
  const [autoShutter] = useState(createAutoShutter);
  const { outline, aim } = useLiveOutline({
    enabled: ready,
    autoShutter,
    sample: () =>
      view.current && !shooting && AppState.currentState !== 'background' ? view.current.sample() : null,
    onSteady,
  });
  const blink = useSharedValue(0);
  const blinking = useAnimatedStyle(() => ({ opacity: blink.get() }));
  const onClosed = useEffectEvent(() => onReadyChange(false));
  useEffect(() => () => onClosed(), []);
  // With the auto shutter, a whole pile goes by without a touch.
  useStayAwake(true);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!view.current) throw new Error('The camera has closed.');
      return view.current.capture();
    },
    confirm() {
      autoShutter.noteShot();
      blink.set(withSequence(withTiming(0.8, { duration: 0 }), withTiming(0, { duration: 240 })));
    },
  }));

  return (
    <View style={[styles.frame, size]}>
      <camera.View ref={view} torch={torch} onReady={() => onReadyChange(true)} onError={onError} />
      <LiveOutline outline={outline} size={size} steady={aim === 'steady'} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.blink, blinking]} />
      <View style={styles.hint}>
        <Text variant="smallLabel" centred aria-live="polite">
          {ready ? HINTS[shooting ? 'moving' : aim] : 'Starting the camera…'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  blink: { backgroundColor: colors.page },
  hint: {
    margin: GAP,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    backgroundColor: colors.page,
  },
}));
