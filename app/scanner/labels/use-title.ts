import { useRef, useState } from 'react';

import { toast } from '@/components/ui/toast';
import { messageOf } from '@/core/base/errors';
import { quoted } from '@/core/base/words';
import { labelPieces } from '@/core/scanning/labels';
import { usePegline } from '@/hooks/pegline';

interface Typed {
  id: string;
  text: string;
  error?: string;
}

interface Title extends Omit<Typed, 'id'> {
  /** Something has been typed for this piece. */
  touched: boolean;
  type(text: string): void;
  /** Calls `go`, unless the field holds text that still can't be saved. */
  leave(go: () => void): void;
}

/** Saves every keystroke of one field that serves piece after piece, so that the keyboard never has to close. */
export function useTitle(id: string, stored: string): Title {
  const pegline = usePegline();
  const [typed, setTyped] = useState<Typed>();
  const latest = useRef<Typed & { left?: true }>(undefined);
  const touched = typed?.id === id;
  const { text, error } = typed && touched ? typed : { text: stored, error: undefined };

  async function save(next: string): Promise<boolean> {
    const entry: typeof latest.current = (latest.current = { id, text: next });
    setTyped({ ...entry, error });
    const failure = await labelPieces(pegline, [id], { title: next }).then(() => undefined, messageOf);
    if (failure && entry.left) toast(`${quoted(next)} wasn’t saved. ${failure}`, { tone: 'error' });
    if (latest.current === entry) setTyped({ ...entry, error: failure });
    return !failure;
  }

  function leave(go: () => void): void {
    if (error) return void save(text).then((saved) => saved && go());
    // Waiting for the disk here would give the next piece's first letters to this one.
    if (latest.current) latest.current.left = true;
    go();
  }

  return { text, error, touched, type: (next) => void save(next), leave };
}
