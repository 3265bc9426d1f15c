import intersection from 'lodash/intersection';
import noop from 'lodash/noop';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { toast } from '@/components/ui/toast';
import { useAction, useReportError } from '@/components/use-action';
import { counted, listed } from '@/core/base/words';
import type { BookPiece } from '@/core/books/contents';
import { nameOf, type BookPlan } from '@/core/books/plan';
import { softPieces } from '@/core/books/resolution';
import { setColour, setColours } from '@/core/pictures/colour';
import { dimPieces } from '@/core/pictures/colour-dim';
import { usePegline, useRecords } from '@/hooks/pegline';

const MOST_NAMED = 3;

export function SoftPrintNotice({ plan: latest }: { plan: BookPlan }): ReactNode {
  const plan = useDeferredValue(latest);
  const named = softPieces(plan).map((piece) => nameOf(plan, piece));
  if (named.length === 0) return null;
  const advice = plan.contents.book.template === 'grid' ? 'A closer photo' : 'The grid, or a closer photo,';
  return (
    <Notice
      icon="eye-outline"
      message={`${listed(named, MOST_NAMED)} may print soft. ${advice} is sharper.`}
    />
  );
}

/** Offers true colour for the pieces that still have the light that they were photographed in. */
export function DimNotice({ pieces }: { pieces: BookPiece[] }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const { run } = useAction();
  const [found, setFound] = useState<string[]>([]);
  // Stays the same array while it lists the same pieces.
  const asShot = useRecords(() =>
    pieces.flatMap(({ id, artwork }) => (artwork.colour === 'asShot' ? id : [])),
  );
  useEffect(() => {
    let isLatest = true;
    dimPieces(pegline, asShot).then((ids) => isLatest && setFound(ids), noop);
    return () => void (isLatest = false);
  }, [pegline, asShot]);

  const dim = intersection(found, asShot);
  if (dim.length === 0) return null;
  const brighten = async (): Promise<void> => {
    const replaced = await setColour(pegline, dim, 'auto');
    const undo = (): void => void setColours(pegline, replaced).catch(reportError);
    toast(`${counted(dim.length, 'piece')} brightened`, { action: { label: 'Undo', onPress: undo } });
  };
  return (
    <Notice
      icon="sunny-outline"
      message={`${counted(dim.length, 'piece looks', 'pieces look')} dim, and would print grey.`}
    >
      <Button
        kind="soft"
        icon="color-wand-outline"
        label={dim.length > 1 ? 'Brighten them' : 'Brighten it'}
        onPress={() => run(brighten)}
      />
    </Notice>
  );
}
