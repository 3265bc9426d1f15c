import { useState, type ReactNode } from 'react';

import { COLOUR_NAMES } from '@/components/colour/choices';
import { chooseColour } from '@/components/colour/colour-sheet';
import { AlbumPicker } from '@/components/pickers/album-picker';
import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { Chip, Chips } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useReportError } from '@/components/use-action';
import { formatMadeOn } from '@/core/base/made-on';
import { counted } from '@/core/base/words';
import { sharedColour } from '@/core/pictures/colour';
import { listDrafts } from '@/core/scanning/batch';
import { chooseForBatch, type BatchDetails } from '@/core/scanning/choices';
import type { ChildAndDate } from '@/core/scanning/labels';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useBatchDetails } from '../labels/use-labels';
import { OwnLabelsNote } from './own-labels-note';

function BatchColourChip({ ids }: { ids: string[] }): ReactNode {
  const colour = useRecords((records) => sharedColour(records, ids));
  const name = colour ? COLOUR_NAMES[colour] : 'Mixed';
  return (
    <Chip
      label="Colour"
      spokenLabel={`Colour for all: ${name}`}
      icon="color-wand-outline"
      trailingIcon="chevron-down"
      onPress={() => chooseColour(ids)}
    />
  );
}

/** The child, album, date and colour of the whole batch. */
export function BatchDetailChips({ ids }: { ids: string[] }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const { childId, albumId, madeOn, ownDates } = useBatchDetails();
  const { dated, undated } = useRecords((records) => ({
    dated: listDrafts(records).filter(({ takenOn }) => takenOn).length,
    undated: listDrafts(records).filter((draft) => !draft.takenOn && !draft.madeOn).length,
  }));
  const usesOwnDates = !!ownDates && dated > 0;

  const [changed, setChanged] = useState<keyof ChildAndDate>();
  const choose = (field: keyof ChildAndDate, patch: Partial<BatchDetails>): Promise<void> =>
    chooseForBatch(pegline, patch).then(() => setChanged(field));

  return (
    <>
      <Chips>
        <ChildPicker value={childId} onChange={(childId) => choose('childId', { childId })} />
        <AlbumPicker value={albumId} onChange={(albumId) => chooseForBatch(pegline, { albumId })} />
        {!(usesOwnDates && undated === 0) && (
          <DatePicker value={madeOn} childId={childId} onChange={(madeOn) => choose('madeOn', { madeOn })} />
        )}
        {ids.length > 1 && <BatchColourChip ids={ids} />}
        {dated > 0 && (
          <Chip
            role="checkbox"
            label="Photos’ own dates"
            icon={ownDates ? 'checkmark-circle' : 'ellipse-outline'}
            selected={ownDates}
            onPress={() => choose('madeOn', { ownDates: !ownDates }).catch(reportError)}
          />
        )}
      </Chips>
      {usesOwnDates && undated > 0 && (
        <Text variant="meta" color="secondary">
          {`${counted(undated, 'piece')} with no date will get ${formatMadeOn(madeOn)}.`}
        </Text>
      )}
      <OwnLabelsNote changed={changed} />
    </>
  );
}
