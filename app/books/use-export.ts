import { useNavigation } from '@react-navigation/native';
import { create, useStore } from 'zustand';

import { toast } from '@/components/ui/toast';
import { useAction } from '@/components/use-action';
import { createTask } from '@/core/base/work';
import { contentsOf, type BookContents } from '@/core/books/contents';
import { exportBook } from '@/core/books/export';
import type { ExportedFile } from '@/core/books/write-book';
import { isPro } from '@/core/pro/limits';
import type { Snapshot } from '@/core/storage/snapshot';
import { useIsPro, usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

/** The latest export's files, and what they were made from. */
interface Finished {
  files: ExportedFile[];
  contents: BookContents | undefined;
  pro: boolean;
  /** Deleting anything also deletes the files. */
  deleted: Snapshot['deleted'];
}

/** An export goes on when the user leaves the screen. */
const exporting = createTask();
const useExports = create<{ bookId: string | null; finished: Finished | null }>(() => ({
  bookId: null,
  finished: null,
}));

export const cancelExport = exporting.cancel;

export const useIsExporting = (): boolean => useExports(({ bookId }) => bookId !== null);

/** From 0 to 1, or null unless this book is being exported. */
export function useExportProgress(id: string): number | null {
  const isThisBook = useExports(({ bookId }) => bookId === id);
  return useStore(exporting.progress, (now) => (isThisBook ? (now?.percent ?? 0) / 100 : null));
}

/** The book's exported files, for as long as they hold the book as it is. */
export function useFinishedExport(contents: BookContents | undefined): ExportedFile[] | undefined {
  const finished = useExports((exports) => exports.finished);
  const areKept = useRecords(({ deleted }) => deleted === finished?.deleted);
  const pro = useIsPro();
  return finished && areKept && finished.contents === contents && finished.pro === pro
    ? finished.files
    : undefined;
}

/** Exports a book. A user who is still with it goes on to the ready screen, and any other is told. */
export function useStartExport(id: string): () => void {
  const pegline = usePegline();
  const navigation = useNavigation();
  const { share } = useServices();
  const { run } = useAction();

  const open = (): void => navigation.navigate('BookReady', { id });
  const isWithTheBook = (): boolean => {
    const params: object = navigation.getState()?.routes.at(-1)?.params ?? {};
    return 'id' in params && params.id === id;
  };
  const exportAndShare = async (): Promise<void> => {
    if (useExports.getState().bookId) return;
    useExports.setState({ bookId: id, finished: null });
    const files = await exporting
      .run((options) => exportBook(pegline, id, options))
      .finally(() => useExports.setState({ bookId: null }));
    const records = pegline.store.getState();
    useExports.setState({
      finished: { files, contents: contentsOf(records, id), pro: isPro(pegline), deleted: records.deleted },
    });

    if (!isWithTheBook()) return toast('Your book is ready', { action: { label: 'Open', onPress: open } });
    open();
    if (files.length === 1) await share(files[0].path, 'application/pdf');
  };
  return () => run(exportAndShare);
}
