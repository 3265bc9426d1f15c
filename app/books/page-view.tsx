import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ArtPicture } from '@/components/art/art-picture';
import { SERIF } from '@/constants/theme';
import {
  handlesOf,
  INK,
  mixed,
  type Box,
  type Fill,
  type Page,
  type Placed,
  type TextBlock,
} from '@/core/books/page';

/** Smaller than this, words are only a smudge. */
const SMALLEST_TEXT = 2.5;
/** Wider than this on screen, a thumbnail looks soft. */
const THUMBNAIL_SIDE = 200;
/** At a smaller scale, the thinnest line that a screen can draw would look heavy. */
const SMALLEST_FRAMED = 0.24;
const THINNEST_CORD = 0.6;
/** The share of a line's spare room that lies before it. */
const BEFORE = { left: 0, center: 0.5, right: 1 };

export const placed = ({ x, y, width, height }: Box, scale: number): ViewStyle => ({
  position: 'absolute',
  left: x * scale,
  top: y * scale,
  width: Math.max(width * scale, StyleSheet.hairlineWidth),
  height: Math.max(height * scale, StyleSheet.hairlineWidth),
});

const tilted = ({ box, tilt }: Placed, scale: number): ViewStyle =>
  tilt ? { ...placed(box, scale), transform: [{ rotate: `${tilt}deg` }] } : placed(box, scale);

function Fills({ fills, scale }: { fills: Fill[]; scale: number }): ReactNode {
  return fills.map((fill, index) => (
    <View
      key={index}
      style={[tilted(fill, scale), { backgroundColor: fill.colour }, fill.round && styles.round]}
    />
  ));
}

function Cords({ page: { cords, width, height }, scale }: { page: Page; scale: number }): ReactNode {
  if (cords.length === 0) return null;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      {cords.map((cord, index) => {
        const [from, ...curve] = [cord.from, ...handlesOf(cord), cord.to].map(({ x, y }) => `${x} ${y}`);
        const thickness = Math.max(cord.thickness, THINNEST_CORD / scale);
        return (
          <Path
            key={index}
            d={`M ${from} C ${curve.join(' ')}`}
            fill="none"
            stroke={cord.colour}
            strokeWidth={thickness}
          />
        );
      })}
    </Svg>
  );
}

function PageText({ text, scale }: { text: TextBlock; scale: number }): ReactNode {
  const { lines, box, face, size, colour, align, sideways } = text;
  if (lines.length === 0 || size * scale < SMALLEST_TEXT) return null;
  // Phones round small type up, so it gets twice the room: its lines must not wrap again or be cut off.
  const roomy = { ...box, x: box.x - box.width * BEFORE[align], width: 2 * box.width };
  return (
    <View style={[tilted({ box: roomy, tilt: sideways ? 90 : 0 }, scale), styles.unbounded]}>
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
      <Cords page={page} scale={scale} />
      <Fills fills={page.fills} scale={scale} />
      {page.pictures.map(({ artworkId, box, tilt, framed }, index) => (
        <View key={`${index} ${artworkId}`} style={tilted({ box, tilt }, scale)}>
          <ArtPicture
            flat
            id={artworkId}
            box={{ width: box.width * scale, height: box.height * scale }}
            full={Math.max(box.width, box.height) * scale > THUMBNAIL_SIDE}
          />
          {framed && scale > SMALLEST_FRAMED && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
        </View>
      ))}
      <Fills fills={page.pegs} scale={scale} />
      {page.texts.map((text, index) => (
        <PageText key={index} text={text} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', pointerEvents: 'none' },
  outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: mixed(INK.rule, INK.paper, 0.4) },
  unbounded: { height: 'auto' },
  round: { borderRadius: '50%' },
});
