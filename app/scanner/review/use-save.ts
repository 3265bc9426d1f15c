import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { dismissOverlays } from '@/components/ui/overlays';
import { toast } from '@/components/ui/toast';
import { useAction } from '@/components/use-action';
import { listCards, saveBatch, type BatchDetails } from '@/core/scanning/batch';
import { counted } from '@/core/words';
import { usePegline } from '@/hooks/pegline';
import { useStayAwake } from '@/hooks/stay-awake';

interface Saving {
  save(): void;
  busy: boolean;
  /** How many pieces are finished. */
  done: number;
}

/** Saves the batch and goes to the Library. Leaving Review meanwhile stops it, and the batch stays as it was. */
export function useSave(details: BatchDetails): Saving {
  const navigation = useNavigation();
  const pegline = usePegline();
  const { run, busy } = useAction();
  useStayAwake(busy);
  const [done, setDone] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const save = async (): Promise<void> => {
    setDone(0);
    running.current = new AbortController();
    const saved = await saveBatch(pegline, details, {
      signal: running.current.signal,
      onProgress: (count) => setDone(count),
    });
    if (saved.length > 0) toast(`${counted(saved.length, 'piece')} saved`);
    // A file that has only now turned out unreadable is still to be named here.
    if (listCards(pegline.store.getState()).length > 0) return;
    dismissOverlays();
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  };
  return { save: () => run(save), busy, done };
}
