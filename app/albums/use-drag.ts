import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HOLD_MS } from '@/components/art/art-cell';
import type { GridHandle } from '@/components/art/art-grid';
import { CELL_GAP, type GridGeometry } from '@/components/art/grid-geometry';
import { GUTTER } from '@/constants/theme';
import type { Point } from '@/core/base/geometry';

/** A finger this near the grid's top or bottom scrolls it, and the nearer the faster. */
const EDGE = 64;
const POINTS_PER_FRAME = 14;
/** A finger that strays no further than this was only holding. */
const SLOP = 10;

export interface Drag {
  id: string;
  /** Where it would land. */
  to: number;
  dropped: boolean;
}

interface Options {
  ids: string[];
  geometry: GridGeometry;
  /** Of the part of the grid that is on screen. */
  height: number;
  onMove(id: string, to: number): Promise<unknown>;
  /** The piece was held and let go without being moved. */
  onHold(id: string): void;
}

interface Dragging {
  drag: Drag | null;
  gesture: PanGesture;
  /** Measured from the grid's top left corner on screen. */
  finger: SharedValue<Point>;
  gridRef: RefObject<GridHandle | null>;
  onScroll: ScrollViewProps['onScroll'];
}

/**
 * Hold and drag in a grid of even rows. Places come from arithmetic, not from the cells, so the grid still mounts
 * only what is on screen, however far a piece is carried.
 */
export function useDrag({
  ids,
  geometry: { columns, side, rowHeight },
  height,
  onMove,
  onHold,
}: Options): Dragging {
  const gridRef = useRef<GridHandle>(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const scrolled = useSharedValue(0);
  const pickedAt = useSharedValue(0);
  const strayed = useSharedValue(false);
  const [drag, setDrag] = useState<Drag | null>(null);
  const last = ids.length - 1;

  const placeUnderFinger = (): number => {
    'worklet';
    const { x, y } = finger.get();
    const column = clamp(Math.floor((x - GUTTER + CELL_GAP / 2) / (side + CELL_GAP)), 0, columns - 1);
    return Math.max(0, Math.floor((y + scrolled.get()) / rowHeight)) * columns + column;
  };

  const lift = (from: number): void => {
    if (from <= last) setDrag({ id: ids[from], to: from, dropped: false });
  };
  const release = (from: number): void => {
    if (from <= last) onHold(ids[from]);
    setDrag(null);
  };
  const drop = async (from: number, place: number): Promise<void> => {
    if (from > last) return setDrag(null);
    const dropped = { id: drag?.id ?? ids[from], to: Math.min(place, last), dropped: true };
    setDrag(dropped);
    await onMove(dropped.id, dropped.to);
    setDrag((current) => (current === dropped ? null : current));
  };

  const follow = useEffectEvent(() => {
    const grid = gridRef.current;
    if (!grid || !strayed.get()) return;
    const { y } = finger.get();
    const overshoot = y - clamp(y, EDGE, height - EDGE);
    const offset = Math.max(0, scrolled.get() + (overshoot / EDGE) * POINTS_PER_FRAME);
    if (overshoot !== 0) grid.scrollToOffset({ offset, animated: false });
    const to = Math.min(placeUnderFinger(), last);
    if (to !== drag?.to) setDrag((current) => current && { ...current, to });
  });
  const carrying = drag?.dropped === false;
  useEffect(() => {
    if (!carrying) return;
    const timer = setInterval(() => follow(), 1000 / 60);
    return () => clearInterval(timer);
  }, [carrying]);

  // Just after the cell's own hold, which gives the haptic and stops the release from counting as a tap.
  const gesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_MS + 60)
    .onStart(({ x, y }) => {
      'worklet';
      finger.set({ x, y });
      pickedAt.set(placeUnderFinger());
      scheduleOnRN(lift, pickedAt.get());
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      'worklet';
      finger.set({ x, y });
      if (Math.hypot(translationX, translationY) > SLOP) strayed.set(true);
    })
    .onEnd((_, finished) => {
      'worklet';
      if (!finished) scheduleOnRN(setDrag, null);
      else if (strayed.get()) scheduleOnRN(drop, pickedAt.get(), placeUnderFinger());
      else scheduleOnRN(release, pickedAt.get());
      strayed.set(false);
    });

  return {
    drag,
    gesture,
    finger,
    gridRef,
    onScroll: ({ nativeEvent }) => scrolled.set(nativeEvent.contentOffset.y),
  };
}
