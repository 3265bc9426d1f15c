import { useRef, useState } from 'react';

import { messageOf } from '@/core/base/errors';
import { labelPieces } from '@/core/scanning/labels';
import { usePegline } from '@/hooks/pegline';

interface Typed {
  id: string;
  text: string;
  error?: string;
}

interface Title extends Omit<Typed, 'id'> {
  type(text: string): void;
  /** Whether what the field holds has been stored. A write that failed is tried once more. */
  isSaved(): Promise<boolean>;
}

/** Saves every keystroke of one field that serves piece after piece, so that the keyboard never has to close. */
export function useTitle(id: string, stored: string): Title {
  const pegline = usePegline();
  const [typed, setTyped] = useState<Typed>();
  const latest = useRef<Typed>(undefined);

  async function save(text: string): Promise<boolean> {
    const entry = { id, text };
    latest.current = entry;
    setTyped((before) => ({ ...entry, error: before?.id === id ? before.error : undefined }));
    const error = await labelPieces(pegline, [id], { title: text }).then(() => undefined, messageOf);
    if (latest.current === entry) setTyped({ ...entry, error });
    return !error;
  }

  const { text, error } = typed?.id === id ? typed : { text: stored, error: undefined };
  return { text, error, type: (next) => void save(next), isSaved: async () => !error || save(text) };
}
