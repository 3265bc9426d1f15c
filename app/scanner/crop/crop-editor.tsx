import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState, type ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { Tool, Tools } from '@/components/ui/tools';
import { useAction, useReportError } from '@/components/use-action';
import { GUTTER } from '@/constants/theme';
import { isWholePhoto, WHOLE_PHOTO, type Quad } from '@/core/base/geometry';
import { createQueue } from '@/core/base/queue';
import type { Recipe } from '@/core/base/recipe';
import { adjustPiece, findSheetIn, type Adjustment } from '@/core/scanning/adjustments';
import type { Draft } from '@/core/storage/local-records';
import type { Artwork } from '@/core/storage/records';
import { usePegline } from '@/hooks/pegline';

import { Measured } from '../measured';
import { BrightenTool, RotateTool } from '../piece-tools';
import { ResultPicture } from '../result-picture';
import { CornerEditor } from './corner-editor';

interface Props {
  piece: Draft | Artwork;
  title: string;
  subtitle?: string;
  doneLabel: string;
  onDone(): void;
  onCancel(): void;
}

/** Each change is saved as it is made. Cancel puts back what was there before. */
export function CropEditor({ piece, title, subtitle, doneLabel, onDone, onCancel }: Props): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const leaving = useAction();
  const search = useAction();
  const [before] = useState(piece);
  // A saved piece is searched again when Auto is first asked for.
  const [found, setFound] = useState('foundQuad' in piece ? piece.foundQuad : undefined);
  const [previewing, setPreviewing] = useState(false);

  // The search takes a moment, and whatever is tapped meanwhile must come after it.
  const [inTurn] = useState(createQueue);
  const adjust = (how: (current: Recipe) => Adjustment): Promise<void> =>
    inTurn(() => adjustPiece(pegline, piece.id, how));
  const crop = (how: (cropQuad: Quad) => Quad): void =>
    void adjust(({ cropQuad }) => ({ cropQuad: how(cropQuad) })).catch(reportError);
  const cropToSheet = async (): Promise<void> => {
    const cropQuad = found === undefined ? await findSheetIn(pegline, piece) : found;
    setFound(cropQuad);
    if (cropQuad) await adjustPiece(pegline, piece.id, () => ({ cropQuad }));
    else toast('No sheet was found in this photo. Drag the corners to crop it.', { tone: 'info' });
  };
  const cancel = (): Promise<void> =>
    adjust(() => pick(before, 'cropQuad', 'rotation', 'colour', 'doubtful')).then(onCancel);
  const accept = (): Promise<void> => adjust(() => ({ doubtful: false })).then(onDone);

  return (
    <Screen
      fill
      title={title}
      subtitle={subtitle}
      actions={
        <Chip
          role="checkbox"
          label="Preview"
          icon="eye-outline"
          selected={previewing}
          onPress={() => setPreviewing(!previewing)}
        />
      }
      footer={
        <>
          <Tools>
            <Tool
              role="radio"
              icon="scan-outline"
              label="Auto"
              checked={isEqual(piece.cropQuad, found)}
              busy={search.busy && found === undefined}
              onPress={() => search.run(() => inTurn(cropToSheet))}
            />
            <Tool
              role="radio"
              icon="expand-outline"
              label="Whole photo"
              checked={isWholePhoto(piece.cropQuad)}
              onPress={() => crop(() => WHOLE_PHOTO)}
            />
            <RotateTool piece={piece} />
            <BrightenTool piece={piece} onChange={() => setPreviewing(true)} />
          </Tools>
          <ButtonRow
            buttons={[
              { label: 'Cancel', kind: 'quiet', onPress: () => leaving.run(cancel) },
              { label: doneLabel, onPress: () => leaving.run(accept) },
            ]}
          />
        </>
      }
    >
      {previewing ? (
        <Measured>
          {({ width, height }) => (
            <ResultPicture id={piece.id} box={{ width: width - 2 * GUTTER, height: height - GUTTER }} />
          )}
        </Measured>
      ) : (
        <CornerEditor recipe={piece} within={[before.cropQuad, found ?? WHOLE_PHOTO]} onChange={crop} />
      )}
    </Screen>
  );
}
