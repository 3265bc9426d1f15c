import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { GUTTER, TOUCH } from '@/constants/theme';
import { turned, type Point, type Quad } from '@/core/base/geometry';
import type { Recipe } from '@/core/base/recipe';
import { moveCorners, reachOf, turnQuad } from '@/core/scanning/corners';

import { Measured } from '../measured';
import { QuadOverlay } from '../quad-overlay';
import { DIRECTIONS, GRIPS, type Direction, type Grip } from './grips';
import { Handle } from './handle';
import { Magnifier } from './magnifier';
import { OriginalPhoto } from './original-photo';
import { onStage, stageFor, type Stage } from './stage';

interface BoardProps {
  recipe: Recipe;
  /** On the turned photo, as are the corners given to `onDrop`. */
  corners: Quad;
  stage: Stage;
  selected: Grip | undefined;
  onSelect(grip: Grip): void;
  onNudge(grip: Grip, direction: Direction): void;
  onDrop(corners: Quad): void;
}

function Board({ recipe, corners, stage, selected, onSelect, onNudge, onDrop }: BoardProps): ReactNode {
  const quad = useSharedValue(corners);
  const held = useSharedValue<Point | null>(null);
  useLayoutEffect(() => quad.set(corners), [quad, corners]);
  const outline = useDerivedValue(
    () =>
      quad.get().map((corner) => {
        const { x, y } = onStage(corner, stage);
        return { x: x / stage.width, y: y / stage.height };
      }) as Quad,
  );
  const origin = onStage({ x: 0, y: 0 }, stage);

  return (
    // Padded, since Android sends no touch to the part of a handle that overhangs its parent.
    <View role="radiogroup" aria-label="Corners and edges" style={styles.board}>
      <View style={{ width: stage.width, height: stage.height }}>
        <View style={[styles.photo, { left: origin.x, top: origin.y }]}>
          <OriginalPhoto recipe={recipe} size={stage.photo} />
        </View>
        <QuadOverlay quad={outline} size={stage} color="rose" />
        {GRIPS.map((grip) => (
          <Handle
            key={grip.name}
            {...{ grip, quad, held, stage }}
            selected={grip === selected}
            onSelect={() => onSelect(grip)}
            onNudge={(direction) => onNudge(grip, direction)}
            onDrop={(dropped) => {
              onSelect(grip);
              onDrop(dropped);
            }}
          />
        ))}
        <Magnifier {...{ recipe, quad, held, stage }} />
      </View>
    </View>
  );
}

interface Props {
  recipe: Recipe;
  /** Outlines whose corners stay within reach, though they may lie outside the photo. */
  within: Quad[];
  onChange(change: (cropQuad: Quad) => Quad): void;
}

/** The original with the crop on it, and arrows that move the chosen handle a little at a time. */
export function CornerEditor({ recipe, within, onChange }: Props): ReactNode {
  const { cropQuad, rotation } = recipe;
  const [selected, setSelected] = useState<Grip>();
  const corners = turnQuad(cropQuad, rotation);
  const reach = reachOf([cropQuad, ...within].map((quad) => turnQuad(quad, rotation)));
  const change = (move: (shown: Quad) => Quad): void =>
    onChange((current) => turnQuad(move(turnQuad(current, rotation)), turned(0, -rotation)));
  const nudge = (grip: Grip, direction: Direction): void =>
    change((shown) => moveCorners(shown, grip.corners, DIRECTIONS[direction].shift, reach));

  return (
    <>
      <Measured>
        {(room) => (
          <Board
            {...{ recipe, corners, selected }}
            stage={stageFor(recipe, reach, room)}
            onSelect={setSelected}
            onNudge={nudge}
            onDrop={(dropped) => change(() => dropped)}
          />
        )}
      </Measured>
      <View style={styles.arrows}>
        {selected ? (
          (Object.keys(DIRECTIONS) as Direction[]).map((direction) => (
            <IconButton
              key={direction}
              icon={DIRECTIONS[direction].icon}
              label={`Move ${direction}`}
              ground="inset"
              onPress={() => nudge(selected, direction)}
            />
          ))
        ) : (
          <Text variant="small" color="secondary" centred>
            Drag the corners to fit the paper.
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  board: { padding: TOUCH / 2 },
  photo: { position: 'absolute' },
  arrows: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: GUTTER,
  },
});
