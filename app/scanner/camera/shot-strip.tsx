import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { listCardIds } from '@/core/scanning/batch';
import { useRecords } from '@/hooks/pegline';

import { CardThumb } from '../card-thumb';

const SIDE = 56;

/** The counter, and beside it the shots so far, newest first. */
export function ShotStrip({ tip, onPress }: { tip: string | null; onPress(): void }): ReactNode {
  const ids = useRecords(listCardIds);
  const list = useRef<FlatList<string>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [ids.length]);
  if (tip) {
    return (
      <View style={styles.strip}>
        <Text variant="small" color="secondary" centred style={styles.tip}>
          {tip}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      <Text role="status" variant="smallLabel" style={styles.counter}>
        {`${counted(ids.length, 'piece')}\nscanned`}
      </Text>
      <FlatList
        ref={list}
        horizontal
        data={[...ids].reverse()}
        keyExtractor={(id) => id}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <CardThumb id={item} number={ids.length - index} side={SIDE} onPress={onPress} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: SIDE + 20, flexDirection: 'row', alignItems: 'center' },
  tip: { flex: 1, paddingHorizontal: GUTTER },
  counter: { flexShrink: 0, paddingLeft: GUTTER, paddingRight: 10 },
});
