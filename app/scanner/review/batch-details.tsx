import type { ReactNode } from 'react';

import { COLOUR_NAMES } from '@/components/colour/choices';
import { chooseColour } from '@/components/colour/colour-sheet';
import { AlbumPicker } from '@/components/pickers/album-picker';
import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { Chip, Chips } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useReportError } from '@/components/use-action';
import { formatMadeOn } from '@/core/base/made-on';
import { counted } from '@/core/base/words';
import { sharedColour } from '@/core/pictures/colour';
import { listCards, listDrafts } from '@/core/scanning/batch';
import { chooseForBatch, type BatchDetails } from '@/core/scanning/choices';
import { followBatch, hasOwn, type ChildAndDate } from '@/core/scanning/labels';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useBatchDetails } from '../labels/use-labels';

const FIELD_NAMES = { childId: 'child', madeOn: 'date' };

const haveTheirOwn = (count: number, what: string): string =>
  `${counted(count, 'piece has its', 'pieces have their')} own ${what}`;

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
  const { dated, undated, labelled } = useRecords((records) => ({
    dated: listDrafts(records).filter(({ takenOn }) => takenOn).length,
    undated: listDrafts(records).filter((draft) => !draft.takenOn && !draft.madeOn).length,
    labelled: listCards(records).filter((card) => hasOwn(card, 'childId') || hasOwn(card, 'madeOn')).length,
  }));
  const usesOwnDates = !!ownDates && dated > 0;

  const choose = async (field: keyof ChildAndDate, patch: Partial<BatchDetails>): Promise<void> => {
    await chooseForBatch(pegline, patch);
    const exempt = listCards(pegline.store.getState()).filter((card) => hasOwn(card, field)).length;
    if (exempt === 0) return;
    toast(haveTheirOwn(exempt, FIELD_NAMES[field]), {
      tone: 'info',
      action: { label: 'Set for all', onPress: () => followBatch(pegline, field).catch(reportError) },
    });
  };
  const notes = [
    labelled > 0 && `${haveTheirOwn(labelled, 'child or date')}.`,
    usesOwnDates &&
      undated > 0 &&
      `${counted(undated, 'piece')} with no date will get ${formatMadeOn(madeOn)}.`,
  ].filter(Boolean);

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
      {notes.length > 0 && (
        <Text variant="meta" color="secondary">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}
