import clamp from 'lodash/clamp';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';
import { formatDuration } from '@/core/voice/voice-notes';
import { themedStyles } from '@/hooks/theme';

const STEP_MS = 5000;
const KNOB = 14;

interface Props {
  positionMs: number;
  durationMs: number;
  onSeek(positionMs: number): void;
}

/** How far a note has played. A tap or a drag moves it. */
export function Scrubber({ positionMs, durationMs, onSeek }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [heldMs, setHeldMs] = useState<number | null>(null);
  const within = (ms: number): number => clamp(ms, 0, durationMs);
  const at = (x: number): number => within((x / width) * durationMs);
  const shownMs = within(heldMs ?? positionMs);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .onUpdate(({ x }) => setHeldMs(at(x)))
    .onEnd(({ x }) => onSeek(at(x)))
    .onFinalize(() => setHeldMs(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSeek(at(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // iOS gives `role="slider"` no trait.
        accessibilityRole="adjustable"
        aria-label="Position in the voice note"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(shownMs / 1000)}
        aria-valuetext={`${formatDuration(shownMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(within(shownMs + (nativeEvent.actionName === 'increment' ? STEP_MS : -STEP_MS)))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: `${(100 * shownMs) / Math.max(1, durationMs)}%` }]}>
            <View style={styles.knob} />
          </View>
        </View>
        <View style={styles.times}>
          <Text variant="meta" color="secondary" style={styles.figures}>
            {formatDuration(shownMs)}
          </Text>
          <Text testID="note-duration" variant="meta" color="secondary" style={styles.figures}>
            {formatDuration(durationMs)}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  scrubber: { flex: 1, gap: 8, paddingTop: 26, marginRight: 4 },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.divider },
  played: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
  knob: {
    position: 'absolute',
    top: 2 - KNOB / 2,
    right: -KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    backgroundColor: colors.accent,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  figures: { fontVariant: ['tabular-nums'] },
}));
