import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { create, useStore } from 'zustand';

import { useAction } from '@/components/use-action';
import { createTask, throwIfCancelled } from '@/core/base/work';
import { exportBook } from '@/core/books/export';
import type { ExportChoice } from '@/core/books/volumes';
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
  const [{ cancel, ...exporting }] = useState(createTask);
  const progress = useStore(exporting.progress, (now) => now && now.percent / 100);
  useFocusEffect(useCallback(() => cancel, [cancel]));
  useStayAwake(progress !== null);

  const exportAndShare = async (): Promise<void> => {
    const files = await exporting.run(async (options) => {
      const made = await exportBook(pegline, bookId, { ...choice, ...options });
      throwIfCancelled(options.signal);
      return made;
    });
    navigation.navigate('BookReady', { id: bookId, files });
    if (files.length === 1) await share(files[0].path, 'application/pdf');
  };
  return { progress, cancel, start: () => run(exportAndShare) };
}
