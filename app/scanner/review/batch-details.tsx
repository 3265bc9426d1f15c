import type { ReactNode } from 'react';

import { AlbumPicker } from '@/components/pickers/album-picker';
import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { Chip, Chips } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useReportError } from '@/components/use-action';
import { formatMadeOn } from '@/core/base/made-on';
import { counted } from '@/core/base/words';
import { listDrafts, type BatchDetails } from '@/core/scanning/batch';
import { chooseForBatch } from '@/core/scanning/choices';
import { usePegline, useRecords } from '@/hooks/pegline';

/** The child, album and date that every piece in the batch gets. */
export function BatchDetailChips({ childId, albumId, madeOn, ownDates }: BatchDetails): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const { dated, all } = useRecords((records) => ({
    dated: listDrafts(records).filter(({ takenOn }) => takenOn).length,
    all: listDrafts(records).length,
  }));
  const usesOwnDates = !!ownDates && dated > 0;
  return (
    <>
      <Chips>
        <ChildPicker value={childId} onChange={(childId) => chooseForBatch(pegline, { childId })} />
        <AlbumPicker value={albumId} onChange={(albumId) => chooseForBatch(pegline, { albumId })} />
        {!(usesOwnDates && dated === all) && (
          <DatePicker value={madeOn} onChange={(madeOn) => chooseForBatch(pegline, { madeOn })} />
        )}
        {dated > 0 && (
          <Chip
            role="checkbox"
            label="Photos’ own dates"
            icon={ownDates ? 'checkmark-circle' : 'ellipse-outline'}
            selected={ownDates}
            onPress={() => chooseForBatch(pegline, { ownDates: !ownDates }).catch(reportError)}
          />
        )}
      </Chips>
      {usesOwnDates && dated < all && (
        <Text variant="meta" color="secondary">
          {`${counted(all - dated, 'piece')} with no date will get ${formatMadeOn(madeOn)}.`}
        </Text>
      )}
    </>
  );
}
