import { contentsOf, type BookContents } from '@/core/books/contents';
import { useRecords } from '@/hooks/pegline';

export const useBook = (id: string): BookContents | undefined =>
  useRecords((records) => contentsOf(records, id));
