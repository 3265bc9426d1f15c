import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** A second tap this soon, and this near, is a slip of the finger. */
const GUARD_MS = 350;
const REACH = 28;

interface Tap {
  x: number;
  y: number;
  at: number;
}

const useLastTap = create<Tap | null>(() => null);

/** Whether a press counts. If it does, its spot takes no other tap for a moment. */
export function takeTap({ nativeEvent, timeStamp: at }: Partial<GestureResponderEvent> = {}): boolean {
  const { pageX: x, pageY: y } = nativeEvent ?? {};
  // A keyboard or a screen reader presses without a finger.
  if (!x || !y || at === undefined) return true;
  const last = useLastTap.getState();
  // On a busy phone, the second tap can land before the guard has been drawn.
  if (last && at - last.at < GUARD_MS && Math.hypot(x - last.x, y - last.y) < REACH) return false;
  useLastTap.setState({ x, y, at }, true);
  return true;
}

/** Covers the spot that was just tapped, so whatever has appeared or moved under the finger isn't tapped too. */
export function TapGuard(): ReactNode {
  const tap = useLastTap();
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => useLastTap.setState(null, true), GUARD_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  return (
    tap && (
      <View
        testID="tap-guard"
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.guard, { left: tap.x - REACH, top: tap.y - REACH }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  // Gesture Handler on Android looks through a view that has no background.
  guard: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, backgroundColor: 'transparent' },
});
