import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Size } from '@/core/base/geometry';

/** How many pages on each side of the one in view are mounted. */
const NEAR = 2;

interface Props {
  count: number;
  labelOf(index: number): string;
  renderPage(index: number, room: Size): ReactNode;
}

/** Pages to swipe through, with buttons that do the same. */
export function PagePager({ count, labelOf, renderPage }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const reducedMotion = useReducedMotion();
  const [{ width, height }, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [reached, setReached] = useState(0);
  const last = count - 1;
  const shown = clamp(reached, 0, last);

  const turnTo = (index: number): void =>
    scroller.current?.scrollTo({
      x: index * width,
      animated: !reducedMotion && Math.abs(index - shown) === 1,
    });
  // Turning the device keeps the page.
  const stay = useEffectEvent(() => turnTo(shown));
  useEffect(() => stay(), [width]);

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        testID="pager"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          if (width > 0 && Math.abs(layoutMeasurement.width - width) < 1)
            setReached(Math.round(contentOffset.x / width));
        }}
        style={styles.pages}
      >
        {range(width > 0 ? count : 0).map((index) => (
          <View key={index} aria-hidden={index !== shown} style={[styles.place, { width, height }]}>
            {Math.abs(index - shown) <= NEAR && renderPage(index, { width, height })}
          </View>
        ))}
      </ScrollView>
      <View style={styles.controls}>
        <IconButton
          icon="play-skip-back-outline"
          label="First page"
          disabled={shown === 0}
          onPress={() => turnTo(0)}
        />
        <IconButton
          icon="chevron-back"
          label="Previous page"
          disabled={shown === 0}
          onPress={() => turnTo(shown - 1)}
        />
        <Text aria-live="polite" variant="smallLabel" centred style={styles.label}>
          {labelOf(shown)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          disabled={shown === last}
          onPress={() => turnTo(shown + 1)}
        />
        <IconButton
          icon="play-skip-forward-outline"
          label="Last page"
          disabled={shown === last}
          onPress={() => turnTo(last)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  place: { alignItems: 'center', justifyContent: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
  label: { flexShrink: 1, width: 140 },
});
