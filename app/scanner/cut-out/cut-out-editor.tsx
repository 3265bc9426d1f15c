import { useState, type ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Tool, Tools } from '@/components/ui/tools';
import { GUTTER } from '@/constants/theme';
import type { Recipe } from '@/core/base/recipe';

import { Measured } from '../measured';
import { PreviewChip } from '../preview-chip';
import { ResultPicture } from '../result-picture';
import { CuttingBoard } from './cutting-board';
import { Arrows, Hint, Warning } from './guidance';
import { CANT_CUT_OUT, useCuttingOut } from './use-cutting-out';
import { CLOSE_ZOOM, NO_ZOOM } from './zoom';

const MODES = { keep: 'Keep', remove: 'Remove' };
const HINTS = {
  keep: 'Tap or brush over a part to keep it.',
  remove: 'Tap or brush over a part to remove it.',
};
const BRUSH_WIDTH = { fine: 12, broad: 32 };

interface Props {
  piece: Recipe & { id: string };
  onClose(): void;
}

/** Each change is saved as it is made. Cancel puts back what was there before. */
export function CutOutEditor({ piece, onClose }: Props): ReactNode {
  const { cutting, found, busy, canUndo, auto, tap, run, leave } = useCuttingOut(piece, onClose);
  const [mode, setMode] = useState<keyof typeof MODES>('keep');
  const [fine, setFine] = useState(false);
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [previewing, setPreviewing] = useState(false);
  const keep = mode === 'keep';
  const zoomed = zoom.scale > 1;
  const failed = !!found && !found.cutOut;

  function guidance(): ReactNode {
    if (previewing) return <Hint busy={busy} words="This is how it will be kept." />;
    if (zoomed) return <Arrows onZoom={setZoom} />;
    if (failed && !piece.cutOut) return <Warning message={CANT_CUT_OUT} />;
    return <Hint busy={busy} words={busy ? 'Cutting out…' : HINTS[mode]} />;
  }

  return (
    <Screen
      fill
      title="Cut out"
      actions={<PreviewChip on={previewing} onChange={setPreviewing} />}
      footer={
        <>
          <Segments
            label="What a tap or the brush does"
            options={MODES}
            value={mode}
            onChange={(chosen) => {
              setMode(chosen);
              setPreviewing(false);
            }}
          />
          <Tools>
            {failed ? (
              <Tool
                icon="color-wand-outline"
                label="Best guess"
                disabled={!found.guess}
                onPress={() => run(cutting.startFrom(found.guess))}
              />
            ) : (
              <Tool icon="color-wand-outline" label="Auto" onPress={auto} />
            )}
            <Tool
              role="switch"
              icon="brush-outline"
              label="Fine"
              spokenLabel="Fine brush"
              checked={fine}
              onPress={() => setFine(!fine)}
            />
            <Tool
              role="switch"
              icon="search-outline"
              label="Zoom"
              checked={zoomed}
              disabled={previewing}
              onPress={() => setZoom(zoomed ? NO_ZOOM : CLOSE_ZOOM)}
            />
            <Tool
              instant
              icon="arrow-undo-outline"
              label="Undo"
              disabled={!canUndo}
              onPress={() => run(cutting.undo())}
            />
            <Tool
              icon="image-outline"
              label="No cut-out"
              disabled={!piece.cutOut}
              onPress={() => run(cutting.startFrom(null))}
            />
          </Tools>
          <ButtonRow
            buttons={[
              { label: 'Cancel', kind: 'quiet', onPress: () => leave(cutting.cancel) },
              { label: 'Done', onPress: () => leave(cutting.finish) },
            ]}
          />
        </>
      }
    >
      <Measured>
        {(room) =>
          previewing ? (
            <ResultPicture
              id={piece.id}
              box={{ width: room.width - 2 * GUTTER, height: room.height - GUTTER }}
            />
          ) : (
            <CuttingBoard
              {...{ room, zoom, keep }}
              recipe={piece}
              brushWidth={BRUSH_WIDTH[fine ? 'fine' : 'broad']}
              onZoom={setZoom}
              onTap={(point) => tap(point, keep)}
              onStroke={(stroke) => run(cutting.brush(stroke, keep))}
            />
          )
        }
      </Measured>
      {guidance()}
    </Screen>
  );
}
