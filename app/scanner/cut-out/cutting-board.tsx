import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { PALETTES } from '@/constants/theme';
import { FRACTIONS, ringsOf, svgLine, svgShape } from '@/core/base/cut-out';
import {
  invert,
  project,
  squareToQuad,
  startingAt,
  turnedSize,
  type Point,
  type Size,
} from '@/core/base/geometry';
import type { Recipe } from '@/core/base/recipe';
import type { Stroke } from '@/core/pixels/cut-out/marks';
import { useColors } from '@/hooks/theme';

import { OriginalPhoto } from '../crop/original-photo';
import { useTouches } from './use-touches';
import { CLOSE_ZOOM, cornersInRoom, fitted, pinched, type Zoom } from './zoom';

/** What is removed still shows faintly, so that a missing part can be seen and brought back. */
const VEIL = { fill: PALETTES.light.card, fillOpacity: 0.78 };
const STROKE_OPACITY = 0.6;

/** Where a screen reader can tap, in fractions of the photo as it is shown. */
const PLACES: Record<string, Point> = {
  middle: { x: 0.5, y: 0.5 },
  top: { x: 0.5, y: 0.2 },
  right: { x: 0.8, y: 0.5 },
  bottom: { x: 0.5, y: 0.8 },
  left: { x: 0.2, y: 0.5 },
};

interface Props {
  recipe: Recipe;
  room: Size;
  zoom: Zoom;
  keep: boolean;
  /** In points on the screen, so it is finer on an enlarged photo. */
  brushWidth: number;
  onZoom(change: (zoom: Zoom) => Zoom): void;
  onTap(point: Point): void;
  onStroke(stroke: Stroke): Promise<void>;
}

/** The photo, paled outside its cut-out, to be tapped and brushed. */
export function CuttingBoard({
  recipe,
  room,
  zoom,
  keep,
  brushWidth,
  onZoom,
  onTap,
  onStroke,
}: Props): ReactNode {
  const colors = useColors();
  const { originalWidth, originalHeight, rotation, cutOut } = recipe;
  // Strokes stay in view until the outline has taken them in.
  const [waiting, setWaiting] = useState<Point[][]>([]);
  const size = fitted(turnedSize({ width: originalWidth, height: originalHeight }, rotation), room);
  const corners = cornersInRoom(size, room, zoom);
  const toRoom = squareToQuad(startingAt(corners, rotation / 90));
  const toPhoto = invert(toRoom);

  const tapAt = (inRoom: Point): void => {
    const { x, y } = project(toPhoto, inRoom);
    if (Math.min(x, y) >= 0 && Math.max(x, y) <= 1) onTap({ x, y });
  };
  const { gesture, line } = useTouches({
    onTap: tapAt,
    onPinch: (pinch) => onZoom((current) => pinched(current, size, room, pinch)),
    onStroke: (drawn) => {
      setWaiting((lines) => [...lines, drawn]);
      void onStroke({
        points: drawn.map((point) => project(toPhoto, point)),
        width: brushWidth / zoom.scale / Math.max(size.width, size.height),
      }).then(() => setWaiting((lines) => lines.slice(1)));
    },
  });

  const rings = cutOut ? ringsOf(cutOut, FRACTIONS) : [];
  const outline = svgShape(rings.map((ring) => ring.map((point) => project(toRoom, point))));
  const strokes = [...waiting, line]
    .filter((points) => points.length > 0)
    .map(svgLine)
    .join('');
  // The photo is laid out large and scaled down, since phones decode a picture at the size of its view.
  const large = { width: size.width * CLOSE_ZOOM.scale, height: size.height * CLOSE_ZOOM.scale };
  const place = {
    left: (corners[0].x + corners[2].x - large.width) / 2,
    top: (corners[0].y + corners[2].y - large.height) / 2,
    transform: [{ scale: zoom.scale / CLOSE_ZOOM.scale }],
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={cutOut ? 'The photo, with the craft outlined' : 'The whole photo'}
        accessibilityActions={Object.keys(PLACES).map((name) => ({
          name,
          label: `${keep ? 'Keep' : 'Remove'} the part at the ${name}`,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          tapAt(project(squareToQuad(corners), PLACES[nativeEvent.actionName]))
        }
        style={[styles.board, room]}
      >
        <View style={[styles.layer, place]}>
          <OriginalPhoto recipe={recipe} size={large} />
        </View>
        <View style={styles.layer}>
          <Svg {...room}>
            {cutOut && <Path d={svgShape([corners]) + outline} fillRule="evenodd" {...VEIL} />}
            {cutOut && (
              <Path
                d={outline}
                fill="none"
                stroke={colors.outline}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            )}
            {!!strokes && (
              <Path
                d={strokes}
                fill="none"
                stroke={keep ? colors.success : colors.danger}
                strokeOpacity={STROKE_OPACITY}
                strokeWidth={brushWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  board: { overflow: 'hidden' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
