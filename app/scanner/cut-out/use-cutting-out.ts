import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { toast } from '@/components/ui/toast';
import { useAction, useReportError } from '@/components/use-action';
import type { Point } from '@/core/base/geometry';
import type { Recipe } from '@/core/base/recipe';
import type { FoundCraft } from '@/core/pixels/cut-out/find-craft';
import { startCuttingOut, type CuttingOut } from '@/core/scanning/cutting-out';
import { useAnnouncement } from '@/hooks/announcement';
import { usePegline } from '@/hooks/pegline';

export const CANT_CUT_OUT =
  'The craft’s edge isn’t clear, so the photo is kept. Tap or brush over the craft to cut it out.';

const CUT_OUT_STAYS = 'The craft’s edge isn’t clear, so your cut-out is kept as it is.';
const ALREADY_KEPT = 'That part is kept already. Choose Remove to take it away.';
const ALREADY_REMOVED = 'That part is removed already. Choose Keep to bring it back.';

interface Editing {
  cutting: CuttingOut;
  found: FoundCraft | null;
  busy: boolean;
  canUndo: boolean;
  /** Searches for the craft, and says so if a cut-out stays because none was found. */
  auto(): void;
  /** Says why, if the tap changes nothing. */
  tap(point: Point, keep: boolean): void;
  /** Reports a change's failure. */
  run(change: Promise<unknown>): Promise<void>;
  leave(how: () => Promise<void>): void;
}

/** A piece that isn't cut out yet is searched at once. */
export function useCuttingOut(piece: Recipe & { id: string }, onClose: () => void): Editing {
  const pegline = usePegline();
  const reportError = useReportError();
  const leaving = useAction();
  const [cutting] = useState(() => startCuttingOut(pegline, piece));
  const { steps, found, waiting } = useStore(cutting.state);
  useAnnouncement(found && !found.cutOut && !piece.cutOut ? CANT_CUT_OUT : undefined);

  const run = async (change: Promise<unknown>): Promise<void> => void (await change.catch(reportError));
  const runOrSay = (change: Promise<boolean>, otherwise: string | null): void =>
    void run(change.then((done) => done || (otherwise && toast(otherwise, { tone: 'info' }))));
  const auto = (): void => runOrSay(cutting.auto(), piece.cutOut && CUT_OUT_STAYS);
  const onOpen = useEffectEvent(() => {
    if (!piece.cutOut) auto();
  });
  useEffect(() => onOpen(), []);

  return {
    cutting,
    found,
    busy: waiting > 0,
    canUndo: steps.length > 1,
    auto,
    tap: (point, keep) => runOrSay(cutting.tap(point, keep), keep ? ALREADY_KEPT : ALREADY_REMOVED),
    run,
    leave: (how) => leaving.run(() => how().then(onClose)),
  };
}
