import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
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
import { rememberShot, scannedBefore } from '@/core/scanning/scanned-before';
import type { CameraHandle } from '@/hooks/capture-services';
import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';
import { useStayAwake } from '@/hooks/stay-awake';
import { themedStyles } from '@/hooks/theme';

import { LiveOutline } from './live-outline';
import { useLiveOutline } from './use-live-outline';

const HINTS: Record<Aim, string> = {
  none: 'Fit the whole piece in view',
  edgeless: 'No sheet in view. For a craft, tap the shutter',
  moving: 'Hold still',
  fingers: 'Fingers in the way?',
  steady: 'Ready',
  taken: 'Got it. Next piece',
  known: 'Already scanned. Next piece',
};
const RETAKE_HINTS = { ...HINTS, known: 'Show the piece to retake' };

export interface ViewfinderHandle extends Pick<CameraHandle, 'capture'> {
  /** Shows that the shot is safe, so that the sheet may be moved. */
  confirm(id: string): void;
}

interface Props {
  ref: Ref<ViewfinderHandle>;
  size: Size;
  torch: boolean;
  /** A shot is on its way, and has the camera to itself. */
  shooting: boolean;
  ready: boolean;
  /** The draft to retake. */
  replaces: string | undefined;
  onReadyChange(ready: boolean): void;
  onError(): void;
  onSteady(): void;
  children: ReactNode;
}

/** The camera, with the outline of each piece that it sees. */
export function Viewfinder({
  ref,
  size,
  torch,
  shooting,
  ready,
  replaces,
  onReadyChange,
  onError,
  onSteady,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { camera } = useServices();
  const view = useRef<CameraHandle>(null);
  const pegline = usePegline();
  const autoShutter = useMemo(
    () => createAutoShutter(() => scannedBefore(pegline, replaces)),
    [pegline, replaces],
  );
  const { outlines, aim } = useLiveOutline({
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
    confirm(id) {
      rememberShot(pegline, id, autoShutter.noteShot());
      blink.set(withSequence(withTiming(0.8, { duration: 0 }), withTiming(0, { duration: 240 })));
    },
  }));

  const several = outlines.length > 1 ? `${outlines.length} pieces · ` : '';
  const hint = (replaces ? RETAKE_HINTS : HINTS)[shooting ? 'moving' : aim];
  return (
    <View style={[styles.frame, size]}>
      <camera.View ref={view} torch={torch} onReady={() => onReadyChange(true)} onError={onError} />
      <LiveOutline outlines={outlines} size={size} steady={aim === 'steady'} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.blink, blinking]} />
      {children}
      <View style={styles.hint}>
        <Text variant="smallLabel" centred aria-live="polite">
          {ready ? several + hint : 'Starting the camera…'}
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
