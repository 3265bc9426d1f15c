import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useReportError } from '@/components/use-action';
import { updateBook, type BookEdit } from '@/core/books/books';
import { contentsOf, type BookContents } from '@/core/books/contents';
import type { BookPlan } from '@/core/books/plan';
import { preparePictures } from '@/core/books/prepare';
import { useIsPro, usePegline, useRecords } from '@/hooks/pegline';

/** Work on the pictures waits this long for further edits. */
const REST_MS = 1500;

export const useBook = (id: string): BookContents | undefined =>
  useRecords((records) => contentsOf(records, id));

/** Saves a change to a book, and tells the user if that fails. */
export function useChangeBook(id: string): (edit: BookEdit) => void {
  const pegline = usePegline();
  const reportError = useReportError();
  return (edit) => void updateBook(pegline, id, edit).catch(reportError);
}

/** Gets a book's pictures ready for print while it is being edited. What fails here, its export will report. */
export function usePreparedPictures(plan: BookPlan): void {
  const pegline = usePegline();
  const isPro = useIsPro();
  useEffect(() => {
    const preparing = new AbortController();
    const timer = setTimeout(() => preparePictures(pegline, plan, preparing.signal).catch(noop), REST_MS);
    return () => {
      clearTimeout(timer);
      preparing.abort();
    };
  }, [pegline, plan, isPro]);
}
