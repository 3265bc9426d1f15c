import noop from 'lodash/noop';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { ArtGrid } from '@/components/art/art-grid';
import { ArtMount } from '@/components/art/art-mount';
import { CELL_GAP, useGridGeometry } from '@/components/art/grid-geometry';
import type { SelectionMode } from '@/components/art/selection';
import { RADIUS, SHADOW } from '@/constants/theme';

import { useDrag } from './use-drag';

const MAKE_WAY_MS = 160;

/** Where the piece at `index` goes when the one at `from` is put at `to`. */
function displaced(index: number, from: number, to: number): number {
  if (index === from) return to;
  if (from < index && index <= to) return index - 1;
  return to <= index && index < from ? index + 1 : index;
}

interface Props {
  ids: string[];
  selection: SelectionMode;
  onPress(id: string): void;
  onMove(id: string, to: number): Promise<unknown>;
}

/** An album's pieces. Holding one lifts it: carry it to move it, or let go to select it. */
export function SortableGrid({ ids, selection, onPress, onMove }: Props): ReactNode {
  const geometry = useGridGeometry();
  const { columns, side, rowHeight } = geometry;
  const [height, setHeight] = useState(0);
  const still = useReducedMotion();
  const { drag, gesture, finger, gridRef, onScroll } = useDrag({
    ids,
    geometry,
    height,
    onMove,
    onHold: selection.toggle,
  });
  const from = drag ? ids.indexOf(drag.id) : -1;
  const carrying = drag?.dropped === false;
  const carried = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - side / 2 },
      { translateY: finger.get().y - side / 2 },
      { scale: 1.08 },
    ],
  }));

  // The shifts are plain props, so they vanish in the very commit that shows the new order.
  const makeWay = (cell: ReactElement, index: number): ReactNode => {
    const place = drag && from >= 0 ? displaced(index, from, drag.to) : index;
    const translateX = ((place % columns) - (index % columns)) * (side + CELL_GAP);
    const translateY = (Math.floor(place / columns) - Math.floor(index / columns)) * rowHeight;
    return (
      <Animated.View
        style={[
          { transform: [{ translateX }, { translateY }] },
          carrying && !still && { transitionProperty: 'transform', transitionDuration: MAKE_WAY_MS },
          carrying && index === from && styles.vacant,
        ]}
      >
        {cell}
      </Animated.View>
    );
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.grid}
      >
        <ArtGrid
          ref={gridRef}
          sections={[{ ids }]}
          selection={selection.active ? selection : undefined}
          onPress={onPress}
          onHold={noop}
          onScroll={onScroll}
          wrapCell={makeWay}
        />
        {carrying && (
          <Animated.View testID="carried-piece" style={[styles.carried, carried]}>
            <ArtMount highlighted id={drag.id} side={side} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  vacant: { opacity: 0 },
  carried: {
    position: 'absolute',
    borderRadius: RADIUS.tile,
    boxShadow: SHADOW.button,
    pointerEvents: 'none',
  },
});
