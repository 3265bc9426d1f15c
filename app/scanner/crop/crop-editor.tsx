import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pickColour } from '@/components/colour/colour-sheet';
import { ButtonRow } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Tool, Tools } from '@/components/ui/tools';
import { useAction } from '@/components/use-action';
import { isWholePhoto, turned } from '@/core/base/geometry';
import { UNCROPPED, type Crop, type Look, type Recipe } from '@/core/base/recipe';
import { changesTo } from '@/core/scanning/recrop';

import { PreviewChip } from '../preview-chip';
import { CornerEditor } from './corner-editor';
import { CropPreview } from './crop-preview';
import { useCropping } from './use-cropping';

export type NextStep = 'done' | 'cutOut' | 'another';

interface Props {
  start: Recipe;
  /** The pieces in its photo. Without them, the photo is searched when Auto is first asked for. */
  found: Crop[] | undefined;
  title: string;
  subtitle?: string;
  doneLabel: string;
  onKeep(changes: Partial<Look>, next: NextStep): Promise<void>;
  onCancel(): void;
}

/** Nothing is saved until the user moves on, so Cancel and Back both leave the piece as it was. */
export function CropEditor({ start, found, title, subtitle, doneLabel, onKeep, onCancel }: Props): ReactNode {
  const [before] = useState(start);
  const { cropping, recipe, auto } = useCropping(before, found);
  const keeping = useAction();
  const [heading, setHeading] = useState<NextStep>();
  const [previewing, setPreviewing] = useState(!!before.cutOut);

  const keepAnd = (next: NextStep): { busy: boolean; onPress(): void } => ({
    busy: keeping.busy && heading === next,
    onPress: () =>
      keeping.run(async () => {
        setHeading(next);
        await onKeep(changesTo(before, await cropping.settled()), next);
      }),
  });
  const recolour = async (): Promise<void> => {
    const colour = await pickColour(recipe);
    if (!colour || colour === recipe.colour) return;
    cropping.change({ colour });
    setPreviewing(true);
  };

  return (
    <Screen
      fill
      title={title}
      subtitle={subtitle}
      actions={<PreviewChip on={previewing} onChange={setPreviewing} />}
      footer={
        <>
          <View style={styles.tools}>
            <Tools>
              <Tool role="radio" icon="scan-outline" label="Auto" {...auto} />
              <Tool
                role="radio"
                icon="expand-outline"
                label="Whole photo"
                checked={isWholePhoto(recipe.cropQuad) && !recipe.bends && !recipe.cutOut}
                onPress={() => cropping.change(UNCROPPED)}
              />
              <Tool
                instant
                icon="refresh-outline"
                label="Rotate"
                onPress={() => cropping.change({ rotation: turned(recipe.rotation, 90) })}
              />
              <Tool icon="color-wand-outline" label="Colour" onPress={recolour} />
              <Tool icon="cut-outline" label="Cut out" {...keepAnd('cutOut')} />
              <Tool
                icon="duplicate-outline"
                label="Another"
                spokenLabel="Another piece from this photo"
                {...keepAnd('another')}
              />
            </Tools>
          </View>
          <ButtonRow
            buttons={[
              { label: 'Cancel', kind: 'quiet', disabled: keeping.busy, onPress: onCancel },
              { label: doneLabel, ...keepAnd('done') },
            ]}
          />
        </>
      }
    >
      {previewing ? (
        <CropPreview recipe={recipe} />
      ) : (
        <CornerEditor recipe={recipe} within={[before, ...(found ?? [])]} onChange={cropping.reshape} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Six tools need some of the gutter on the narrowest phones.
  tools: { marginHorizontal: -18 },
});
