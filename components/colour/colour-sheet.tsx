import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColourChoice } from '@/core/base/colour';
import { cropKeyOf, lookOf, type Recipe } from '@/core/base/recipe';
import { counted } from '@/core/base/words';
import { setColour, sharedColour } from '@/core/pictures/colour';
import { recipeOf } from '@/core/pictures/picture-maker';
import { useLatestResult } from '@/hooks/latest-result';
import { usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

import { Button, IconButton } from '../ui/button';
import { Notice } from '../ui/notice';
import { present } from '../ui/overlays';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useReportError } from '../use-action';
import { describeChoice } from './choices';
import { ColourOptions } from './colour-options';
import { HoldToCompare } from './hold-to-compare';

interface ChooserProps {
  /** The piece that the choices are shown on. A photo that is still being read has none. */
  recipe: Recipe | undefined;
  pieceId?: string;
  /** Null where several pieces differ. */
  chosen: ColourChoice | null;
  onChoose(choice: ColourChoice): void;
  onClose(): void;
  children?: ReactNode;
}

function Chooser({ recipe, pieceId, chosen, onChoose, onClose, children }: ChooserProps): ReactNode {
  const { files, pixels } = useServices();
  const { result: previews, failure } = useLatestResult(
    recipe && `${cropKeyOf({ ...recipe, colour: 'asShot' })} ${recipe.rotation}`,
    async () =>
      recipe &&
      pixels.run('previewColours', { ...lookOf(recipe), original: await files.read(recipe.originalPath) }),
  );
  return (
    <Sheet title="Colour" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {children}
      {failure ? (
        <Notice
          tone="error"
          message="This piece’s original photo can’t be read, so its colour can’t change for now."
        />
      ) : (
        <HoldToCompare pieceId={pieceId} previews={previews} choice={chosen ?? recipe?.colour ?? 'auto'} />
      )}
      <ColourOptions previews={previews} chosen={chosen} onChoose={onChoose} />
      <Text variant="small" color="secondary" centred aria-live="polite" style={styles.words}>
        {describeChoice(chosen, previews)}
      </Text>
    </Sheet>
  );
}

function PiecesChooser({ ids, onClose }: { ids: string[]; onClose(): void }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const [shown, setShown] = useState(0);
  const { recipe, chosen } = useRecords((records) => ({
    recipe: recipeOf(records, ids[shown]),
    chosen: sharedColour(records, ids),
  }));
  const step = (by: number): void => setShown((shown + by + ids.length) % ids.length);
  return (
    <Chooser
      recipe={recipe}
      pieceId={ids[shown]}
      chosen={chosen}
      onChoose={(colour) => setColour(pegline, ids, colour).catch(reportError)}
      onClose={onClose}
    >
      {ids.length > 1 && (
        <View style={styles.pager}>
          <IconButton instant icon="chevron-back" label="Show the previous piece" onPress={() => step(-1)} />
          <View style={styles.count}>
            <Text variant="smallLabel" centred>
              For {ids.length === 2 ? 'both pieces' : `all ${counted(ids.length, 'piece')}`}
            </Text>
            <Text variant="meta" color="secondary" centred>
              Showing piece {shown + 1}
            </Text>
          </View>
          <IconButton instant icon="chevron-forward" label="Show the next piece" onPress={() => step(1)} />
        </View>
      )}
    </Chooser>
  );
}

function RecipeChooser({
  recipe,
  onClose,
}: {
  recipe: Recipe;
  onClose(choice: ColourChoice): void;
}): ReactNode {
  const [chosen, setChosen] = useState(recipe.colour);
  return <Chooser recipe={recipe} chosen={chosen} onChoose={setChosen} onClose={() => onClose(chosen)} />;
}

/** Lets the user choose the colour of saved pieces or drafts. A choice is saved as it is made. */
export const chooseColour = (ids: string[]): Promise<unknown> =>
  present((close) => <PiecesChooser ids={ids} onClose={close} />);

/** The same choice for a recipe that isn't saved yet. */
export const pickColour = (recipe: Recipe): Promise<ColourChoice | undefined> =>
  present<ColourChoice>((close) => <RecipeChooser recipe={recipe} onClose={close} />);

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  count: { flex: 1 },
  // Room for three lines, so that the choices stay under the finger as the words change.
  words: { minHeight: 60 },
});
