import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { COLUMN_WIDTH, GUTTER, TOUCH } from '@/constants/theme';
import { useColors } from '@/hooks/theme';

import { DIRECTIONS } from '../crop/grips';
import { limited, type Zoom } from './zoom';

/** An arrow moves the view by this share of what it shows. */
const STEP = 0.4;

/** The line under the photo that says what to do, or what is being done. */
export function Hint({ words, busy }: { words: string; busy: boolean }): ReactNode {
  const { accent } = useColors();
  return (
    <View style={styles.row}>
      {busy && <ActivityIndicator aria-hidden color={accent} />}
      <Text variant="small" color="secondary" centred style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

/** In large text it scrolls, and leaves the photo its room. */
export function Warning({ message }: { message: string }): ReactNode {
  return (
    <ScrollView style={styles.warning}>
      <Notice message={message} />
    </ScrollView>
  );
}

/** Moves about an enlarged photo, as two fingers do. */
export function Arrows({ onZoom }: { onZoom(change: (zoom: Zoom) => Zoom): void }): ReactNode {
  return (
    <View style={styles.row}>
      {Object.entries(DIRECTIONS).map(([direction, { icon, shift }]) => (
        <IconButton
          key={direction}
          instant
          icon={icon}
          label={`Look ${direction}`}
          ground="inset"
          onPress={() =>
            onZoom(({ scale, x, y }) =>
              limited({
                scale,
                x: x + (Math.sign(shift.x) * STEP) / scale,
                y: y + (Math.sign(shift.y) * STEP) / scale,
              }),
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    marginTop: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: GUTTER,
  },
  words: { flexShrink: 1 },
  warning: {
    flexGrow: 0,
    maxHeight: '45%',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    marginTop: 4,
  },
});
