import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { SERIF } from '@/constants/theme';
import { INK, type Box, type Page, type TextBlock } from '@/core/books/page';

/** Smaller than this, words are only a smudge. */
const SMALLEST_TEXT = 2.5;
/** Wider than this on screen, a thumbnail looks soft. */
const THUMBNAIL_SIDE = 200;
/** The share of a line's spare room that lies before it. */
const BEFORE = { left: 0, center: 0.5, right: 1 };

const placed = ({ x, y, width, height }: Box, scale: number): ViewStyle => ({
  position: 'absolute',
  left: x * scale,
  top: y * scale,
  width: Math.max(width * scale, StyleSheet.hairlineWidth),
  height: Math.max(height * scale, StyleSheet.hairlineWidth),
});

function PageText({ text, scale }: { text: TextBlock; scale: number }): ReactNode {
  const { lines, box, face, size, colour, align } = text;
  if (lines.length === 0 || size * scale < SMALLEST_TEXT) return null;
  // Phones round small type up, so it gets twice the room: its lines must not wrap again or be cut off.
  const roomy = { ...box, x: box.x - box.width * BEFORE[align], width: 2 * box.width };
  return (
    <View style={[placed(roomy, scale), styles.unbounded]}>
      <Text
        allowFontScaling={false}
        style={{
          fontFamily: face === 'serif' ? SERIF : undefined,
          fontSize: size * scale,
          lineHeight: (box.height / lines.length) * scale,
          color: colour,
          textAlign: align,
        }}
      >
        {lines.join('\n')}
      </Text>
    </View>
  );
}

/** A laid-out page at any width. The control around it supplies the label. */
export function PageView({ page, width }: { page: Page; width: number }): ReactNode {
  const scale = width / page.width;
  return (
    <View
      aria-hidden
      style={[styles.page, { width, height: page.height * scale, backgroundColor: page.ground }]}
    >
      {page.fills.map(({ box, colour, round }, index) => (
        <View key={index} style={[placed(box, scale), { backgroundColor: colour }, round && styles.round]} />
      ))}
      {page.pictures.map(({ artworkId, box }) => (
        <View key={artworkId} style={placed(box, scale)}>
          <ArtPicture
            flat
            id={artworkId}
            box={{ width: box.width * scale, height: box.height * scale }}
            full={Math.max(box.width, box.height) * scale > THUMBNAIL_SIDE}
          />
          {width > THUMBNAIL_SIDE && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
        </View>
      ))}
      {page.texts.map((text, index) => (
        <PageText key={index} text={text} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', pointerEvents: 'none' },
  outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: INK.rule },
  unbounded: { height: 'auto' },
  round: { borderRadius: '50%' },
});
