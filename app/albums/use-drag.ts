import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HOLD_MS } from '@/components/art/art-cell';
import type { GridHandle } from '@/components/art/art-grid';
import { CELL_GAP, type GridGeometry } from '@/components/art/grid-geometry';
import { GUTTER } from '@/constants/theme';
import type { Point } from '@/core/pictures/geometry';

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
}

/**
 * Hold and drag in a grid of even rows. Places come from arithmetic, not from the cells, so the grid still mounts
 * only what is on screen, however far a piece is carried.
 */
export function useDrag({ ids, geometry: { columns, side, rowHeight }, onMove, onHold }: Options): Dragging {
  const gridRef = useRef<GridHandle>(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const strayed = useSharedValue(false);
  const [drag, setDrag] = useState<Drag | null>(null);
  // The gesture can end before the render that follows its start.
  const held = useRef<string | null>(null);

  const scrolled = (): number => gridRef.current?.getAbsoluteLastScrollOffset() ?? 0;
  const placeAt = ({ x, y }: Point): number => {
    const column = clamp(Math.floor((x - GUTTER + CELL_GAP / 2) / (side + CELL_GAP)), 0, columns - 1);
    return Math.max(0, Math.floor((y + scrolled()) / rowHeight)) * columns + column;
  };
  const landing = (): number => Math.min(placeAt(finger.get()), ids.length - 1);

  const lift = (at: Point): void => {
    const id = ids.at(placeAt(at));
    held.current = id ?? null;
    if (id) setDrag({ id, to: placeAt(at), dropped: false });
  };
  const drop = async (finished: boolean): Promise<void> => {
    const id = held.current;
    held.current = null;
    if (id && finished && strayed.get()) {
      const to = landing();
      setDrag({ id, to, dropped: true });
      await onMove(id, to);
    } else if (id && finished) {
      onHold(id);
    }
    if (!held.current) setDrag(null);
  };

  const follow = useEffectEvent(() => {
    const grid = gridRef.current;
    if (!grid || !held.current || !strayed.get()) return;
    const { y } = finger.get();
    const overshoot = y - clamp(y, EDGE, grid.getWindowSize().height - EDGE);
    const offset = Math.max(0, scrolled() + (overshoot / EDGE) * POINTS_PER_FRAME);
    if (overshoot !== 0) grid.scrollToOffset({ offset, animated: false });
    if (drag && drag.to !== landing()) setDrag({ ...drag, to: landing() });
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
      strayed.set(false);
      scheduleOnRN(lift, { x, y });
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      'worklet';
      finger.set({ x, y });
      if (Math.hypot(translationX, translationY) > SLOP) strayed.set(true);
    })
    .onEnd((_, finished) => {
      'worklet';
      scheduleOnRN(drop, finished);
    });

  return { drag, gesture, finger, gridRef };
}
