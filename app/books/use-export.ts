import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { create } from 'zustand';

import { useAction } from '@/components/use-action';
import { exportBook } from '@/core/books/export';
import type { ExportChoice } from '@/core/books/volumes';
import { throwIfCancelled } from '@/core/errors';
import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';
import { useStayAwake } from '@/hooks/stay-awake';

const PAGES_ONLY: ExportChoice = { kind: 'pages' };

/** By book. The editor and Preview share it, and it lasts until the app closes. */
const useChoices = create<Record<string, ExportChoice>>(() => ({}));

export const useExportChoice = (bookId: string): ExportChoice =>
  useChoices((choices) => choices[bookId] ?? PAGES_ONLY);

export const setExportChoice = (bookId: string, choice: ExportChoice): void =>
  useChoices.setState({ [bookId]: choice });

interface Exporting {
  /** From 0 to 1, or null when no export is running. */
  progress: number | null;
  start(): void;
  cancel(): void;
}

/** Exports a book and leads on to the ready screen. Leaving the screen cancels it. */
export function useExport(bookId: string): Exporting {
  const pegline = usePegline();
  const navigation = useNavigation();
  const { share } = useServices();
  const { run } = useAction();
  const choice = useExportChoice(bookId);
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));
  useStayAwake(progress !== null);

  const exportAndShare = async (): Promise<void> => {
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (done: number, total: number): void =>
      setProgress(Math.floor((100 * done) / total) / 100);
    setProgress(0);
    const files = await exportBook(pegline, bookId, { ...choice, signal, onProgress }).finally(() =>
      setProgress(null),
    );
    throwIfCancelled(signal);
    navigation.navigate('BookReady', { id: bookId, files });
    if (files.length === 1) await share(files[0].path, 'application/pdf');
  };
  return { progress, cancel, start: () => run(exportAndShare) };
}
