import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { dismissOverlays } from '@/components/ui/overlays';
import { toast } from '@/components/ui/toast';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { createTask } from '@/core/base/work';
import { listCards, saveBatch } from '@/core/scanning/batch';
import { choicesOf } from '@/core/scanning/choices';
import { usePegline } from '@/hooks/pegline';
import { useStayAwake } from '@/hooks/stay-awake';

interface Saving {
  save(): void;
  busy: boolean;
  /** How many pieces are finished. */
  done: number;
}

/** Saves the batch and goes to the Library. Leaving Review meanwhile stops it, and the batch stays as it was. */
export function useSave(): Saving {
  const navigation = useNavigation();
  const pegline = usePegline();
  const { run, busy } = useAction();
  useStayAwake(busy);
  const [saving] = useState(createTask);
  const done = useStore(saving.progress, (progress) => progress?.done ?? 0);
  useEffect(() => saving.cancel, [saving]);

  const save = async (): Promise<void> => {
    // Read in the store's own queue, behind a choice that was made a moment ago.
    const details = await pegline.store.write((tx) => choicesOf(pegline, tx.before));
    const saved = await saving.run((options) => saveBatch(pegline, details, options));
    if (saved.length > 0) toast(`${counted(saved.length, 'piece')} saved`);
    // A file that has only now turned out unreadable is still to be named here.
    if (listCards(pegline.store.getState()).length > 0) return;
    dismissOverlays();
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  };
  return { save: () => run(save), busy, done };
}
