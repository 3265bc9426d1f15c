import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { TOUCH } from '@/constants/theme';
import { outlineOf } from '@/core/base/bends';
import { turned, type Point } from '@/core/base/geometry';
import type { Recipe } from '@/core/base/recipe';
import { reachOf, turnOutline, turnQuad, withBend, type Outline } from '@/core/scanning/corners';

import { Measured } from '../measured';
import { BEND_GRIPS, CORNER_GRIPS, DIRECTIONS, directionsOf, moveGrip, type Grip } from './grips';
import { Handle } from './handle';
import { Magnifier } from './magnifier';
import { OriginalPhoto } from './original-photo';
import { OutlineOverlay } from './outline-overlay';
import { onStage, stageFor, type Stage } from './stage';

interface BoardProps {
  recipe: Recipe;
  stage: Stage;
  grips: Grip[];
  selected: Grip | undefined;
  onSelect(grip: Grip): void;
  onMove(grip: Grip, shift: Point): void;
}

function Board({ recipe, stage, grips, selected, onSelect, onMove }: BoardProps): ReactNode {
  const outline = useSharedValue(turnOutline(recipe, recipe.rotation));
  const held = useSharedValue<Point | null>(null);
  useLayoutEffect(() => outline.set(turnOutline(recipe, recipe.rotation)), [outline, recipe]);
  const edge = useDerivedValue(() => outlineOf(outline.get().cropQuad, outline.get().bends));
  const edgeOnStage = useDerivedValue(() =>
    edge.get().map((point) => {
      const { x, y } = onStage(point, stage);
      return { x: x / stage.width, y: y / stage.height };
    }),
  );
  const origin = onStage({ x: 0, y: 0 }, stage);

  return (
    // Padded, since Android sends no touch to the part of a handle that overhangs its parent.
    <View role="radiogroup" aria-label="Corners and edges" style={styles.board}>
      <View style={{ width: stage.width, height: stage.height }}>
        <View style={[styles.photo, { left: origin.x, top: origin.y }]}>
          <OriginalPhoto recipe={recipe} size={stage.photo} />
        </View>
        <OutlineOverlay outline={edgeOnStage} size={stage} />
        {grips.map((grip) => (
          <Handle
            key={grip.name}
            {...{ grip, outline, held, stage }}
            selected={grip === selected}
            onSelect={() => onSelect(grip)}
            onMove={(shift) => onMove(grip, shift)}
          />
        ))}
        <Magnifier {...{ recipe, edge, held, stage }} />
      </View>
    </View>
  );
}

interface Props {
  recipe: Recipe;
  /** Outlines whose corners stay within reach, though they may lie outside the photo. */
  within: Outline[];
  onChange(change: (outline: Outline) => Outline): void;
}

/** The original with the crop on it, and arrows that move the chosen handle a little at a time. */
export function CornerEditor({ recipe, within, onChange }: Props): ReactNode {
  const { rotation } = recipe;
  const [bending, setBending] = useState(false);
  const [selected, setSelected] = useState<Grip>();
  const reach = reachOf([recipe, ...within].map(({ cropQuad }) => turnQuad(cropQuad, rotation)));
  const change = (how: (shown: Outline) => Outline): void =>
    onChange((current) => turnOutline(how(turnOutline(current, rotation)), turned(0, -rotation)));
  const move = (grip: Grip, shift: Point): void => {
    setSelected(grip);
    change((shown) => moveGrip(shown, grip, shift, reach));
  };
  const switchGrips = (): void => {
    setBending(!bending);
    setSelected(undefined);
  };

  return (
    <>
      <Measured>
        {(room) => (
          <Board
            {...{ recipe, selected }}
            stage={stageFor(recipe, reach, room)}
            grips={bending ? BEND_GRIPS : CORNER_GRIPS}
            onSelect={setSelected}
            onMove={move}
          />
        )}
      </Measured>
      <View style={styles.row}>
        <Chip
          role="checkbox"
          label="Bend"
          spokenLabel="Bend the sides"
          selected={bending}
          onPress={switchGrips}
        />
        {selected ? (
          directionsOf(selected).map((direction) => (
            <IconButton
              instant
              key={direction}
              icon={DIRECTIONS[direction].icon}
              label={`Move ${direction}`}
              ground="inset"
              onPress={() => move(selected, DIRECTIONS[direction].shift)}
            />
          ))
        ) : (
          <Text variant="small" color="secondary" style={styles.hint}>
            {bending
              ? 'Drag a dot to follow a curl. Tap one to straighten its side.'
              : 'Drag the corners to fit the paper.'}
          </Text>
        )}
        {bending && selected && (
          <Chip
            label="Straighten"
            spokenLabel="Straighten this side"
            onPress={() => change((shown) => withBend(shown, selected.side, []))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  board: { padding: TOUCH / 2 },
  photo: { position: 'absolute' },
  row: {
    width: '100%',
    maxWidth: 350,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 16,
  },
  hint: { flex: 1, paddingLeft: 4 },
});
