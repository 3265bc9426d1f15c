import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { choose, confirm } from '@/components/ui/dialogs';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import type { Pegline } from '@/core/pegline';
import { discardBatch, listCards } from '@/core/scanning/batch';
import { usePegline } from '@/hooks/pegline';

async function mayLeave(pegline: Pegline): Promise<boolean> {
  const count = listCards(pegline.store.getState()).length;
  if (count === 0) return true;
  const pieces = counted(count, 'piece');
  const answer = await choose(`${pieces} not saved yet`, [
    { value: 'keep', label: 'Keep for later', detail: 'Carry on from the Library', icon: 'time-outline' },
    { value: 'discard', label: 'Discard', icon: 'trash-outline', danger: true },
  ]);
  if (answer !== 'discard') return answer === 'keep';
  const sure = await confirm({
    title: `Discard ${pieces}?`,
    message: 'Nothing from this batch will be kept. This can’t be undone.',
    confirmLabel: 'Discard',
    danger: true,
  });
  if (sure) await discardBatch(pegline);
  return sure;
}

interface Options {
  /** Whether to ask what becomes of the batch. */
  ask: boolean;
  /** Work that must end before the screen closes. */
  waitFor?: () => Promise<void>;
}

/** Holds up going back. Moving on, or following a link, needs no question: the batch is on disk. */
export function useLeaveQuestion({ ask, waitFor }: Options): void {
  const navigation = useNavigation();
  const pegline = usePegline();
  const { run } = useAction();
  usePreventRemove(ask || !!waitFor, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') return navigation.dispatch(action);
    run(async () => {
      await waitFor?.();
      if (!ask || (await mayLeave(pegline))) navigation.dispatch(action);
    });
  });
}
