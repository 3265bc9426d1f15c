import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import type { Crop, Look } from '@/core/base/recipe';
import { foundCropOf } from '@/core/scanning/adjustments';
import { addPieceFrom, anotherCrop } from '@/core/scanning/pieces';
import { recropPiece } from '@/core/scanning/recrop';
import type { Draft } from '@/core/storage/local-records';
import type { Artwork } from '@/core/storage/records';
import { useLatestResult } from '@/hooks/latest-result';
import { usePegline, useRecords } from '@/hooks/pegline';

import { DarkScreen } from '../dark-screen';
import { PictureAwaited } from '../result-picture';
import { CropEditor, type NextStep } from './crop-editor';

const ANOTHER = { title: 'Another piece', subtitle: 'From this photo' };

export function PieceGone({ title }: { title: string }): ReactNode {
  return (
    <Screen fill title={title}>
      <EmptyState title="This piece has gone" message="It may have been deleted on another device.">
        <Button label="Go back" onPress={useNavigation().goBack} />
      </EmptyState>
    </Screen>
  );
}

interface AnotherProps extends Pick<ComponentProps<typeof CropEditor>, 'onKeep' | 'onCancel'> {
  piece: Draft | Artwork;
}

function AnotherPiece({ piece, onKeep, onCancel }: AnotherProps): ReactNode {
  const pegline = usePegline();
  const { result: crop, failure } = useLatestResult(piece.id, () => anotherCrop(pegline, piece.id));
  return crop ? (
    <CropEditor
      {...ANOTHER}
      start={{ ...piece, ...crop }}
      found={'foundPieces' in piece ? piece.foundPieces : undefined}
      doneLabel="Add piece"
      onKeep={(changes, next) => onKeep({ ...crop, ...changes }, next)}
      onCancel={onCancel}
    />
  ) : (
    <Screen fill {...ANOTHER}>
      <PictureAwaited failure={failure} />
    </Screen>
  );
}

/** A saved piece doesn't remember what was found in its photo. */
function foundFor(piece: Draft | Artwork): Crop[] | undefined {
  return 'foundQuad' in piece ? [foundCropOf(piece) ?? []].flat() : undefined;
}

type Series = {
  ids: string[];
  /** Starts on another piece from the first one's photo. */
  another?: boolean;
};

/** Takes the user through some pieces, one after another. */
function CropSeries({ title, ids, another }: Series & { title: string }): ReactNode {
  const navigation = useNavigation();
  const pegline = usePegline();
  const [{ index, addingAfter }, setStep] = useState({ index: 0, addingAfter: another ? ids[0] : null });
  const id = addingAfter ?? ids[index];
  const piece = useRecords(({ drafts, artworks }) => drafts.get(id) ?? artworks.get(id));
  const isLast = index === ids.length - 1;
  if (!piece) return <PieceGone title={title} />;

  const moveOn = (kept: string, next: NextStep): void => {
    if (!navigation.isFocused()) return;
    if (next === 'cutOut') navigation.dispatch(StackActions.replace('CutOut', { id: kept }));
    else if (next === 'another') setStep({ index, addingAfter: kept });
    else if (isLast) navigation.goBack();
    else setStep({ index: index + 1, addingAfter: null });
  };
  const add = async (look: Partial<Look>, next: NextStep): Promise<void> => {
    const added = await addPieceFrom(pegline, id, look);
    toast('foundQuad' in piece ? 'Added to this batch' : 'Added to your Library');
    moveOn(added, next);
  };

  return (
    <DarkScreen key={`${id} ${piece.originalPath}`}>
      {addingAfter ? (
        <AnotherPiece piece={piece} onKeep={add} onCancel={navigation.goBack} />
      ) : (
        <CropEditor
          start={piece}
          found={foundFor(piece)}
          title={title}
          subtitle={ids.length > 1 ? `${index + 1} of ${ids.length}` : undefined}
          doneLabel={isLast ? 'Done' : 'Next'}
          onKeep={(changes, next) => recropPiece(pegline, id, changes).then(() => moveOn(id, next))}
          onCancel={navigation.goBack}
        />
      )}
    </DarkScreen>
  );
}

/** For cards in Review. */
export function CropScreen({ route }: StaticScreenProps<Series>): ReactNode {
  return <CropSeries title="Crop" {...route.params} />;
}

/** For a saved piece. It starts from the original, so the crop can be widened again. */
export function RecropScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <CropSeries title="Re-crop" ids={[route.params.id]} />;
}
