import { useState, type ReactNode } from 'react';

import { COLOUR_NAMES } from '@/components/colour/choices';
import { chooseColour } from '@/components/colour/colour-sheet';
import { pickAlbum } from '@/components/pickers/album-picker';
import { pickChild } from '@/components/pickers/child-picker';
import { pickDate } from '@/components/pickers/date-picker';
import { Chip, Chips } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useReportError } from '@/components/use-action';
import { briefMadeOn, formatMadeOn } from '@/core/base/made-on';
import { counted } from '@/core/base/words';
import { childOf } from '@/core/library/captions';
import { sharedColour } from '@/core/pictures/colour';
import { listDrafts } from '@/core/scanning/batch';
import { chooseForBatch, type BatchDetails } from '@/core/scanning/choices';
import type { ChildAndDate } from '@/core/scanning/labels';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useBatchDetails } from '../labels/use-labels';
import { DetailPanel, type Detail } from './detail-panel';
import { OwnLabelsNote } from './own-labels-note';

/** The child, date, album and colour of the whole batch. */
export function BatchDetailsPanel({ ids }: { ids: string[] }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const { childId, albumId, madeOn, ownDates } = useBatchDetails();
  const { child, album, colour, dated, undated } = useRecords((records) => ({
    child: childOf(records, { childId }),
    album: albumId ? records.albums.get(albumId) : undefined,
    colour: sharedColour(records, ids),
    dated: listDrafts(records).filter(({ takenOn }) => takenOn).length,
    undated: listDrafts(records).filter((draft) => !draft.takenOn && !draft.madeOn).length,
  }));
  const usesOwnDates = !!ownDates && dated > 0;
  const onlyOwnDates = usesOwnDates && undated === 0;

  const [changed, setChanged] = useState<keyof ChildAndDate>();
  const choose = async (patch: Partial<BatchDetails>, field?: keyof ChildAndDate): Promise<void> => {
    const backedOut = Object.values(patch).some((value) => value === undefined);
    if (backedOut) return;
    await chooseForBatch(pegline, patch);
    setChanged(field);
  };

  const details: Detail[] = [
    {
      name: 'Child',
      value: child?.name ?? 'No child',
      dot: child?.colour,
      change: async () => choose({ childId: await pickChild(pegline, childId) }, 'childId'),
    },
    {
      name: 'Date made',
      ...(onlyOwnDates
        ? { value: 'From photos' }
        : { value: formatMadeOn(madeOn), brief: briefMadeOn(madeOn) }),
      change: async () =>
        choose(
          { madeOn: await pickDate(madeOn, childId), ...(onlyOwnDates && { ownDates: false }) },
          'madeOn',
        ),
    },
    {
      name: 'Album',
      value: album?.name ?? 'No album',
      change: async () => choose({ albumId: await pickAlbum(pegline, albumId) }),
    },
    { name: 'Colour', value: colour ? COLOUR_NAMES[colour] : 'Mixed', change: () => chooseColour(ids) },
  ];

  return (
    <>
      <DetailPanel details={details} />
      {dated > 0 && (
        <Chips>
          <Chip
            role="checkbox"
            label="Photos’ own dates"
            icon={ownDates ? 'checkmark-circle' : 'ellipse-outline'}
            selected={ownDates}
            onPress={() => choose({ ownDates: !ownDates }, 'madeOn').catch(reportError)}
          />
        </Chips>
      )}
      {usesOwnDates && undated > 0 && (
        <Text variant="meta" color="secondary">
          {`${counted(undated, 'piece')} with no date will get ${formatMadeOn(madeOn)}.`}
        </Text>
      )}
      <OwnLabelsNote changed={changed} />
    </>
  );
}
