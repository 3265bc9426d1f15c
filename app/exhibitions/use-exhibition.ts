import { EXHIBITION } from '@/core/library/collections';
import type { Exhibition } from '@/core/storage/records';
import { useRecords } from '@/hooks/pegline';

/** An exhibition, unless it has been deleted, and its pieces' ids in order. */
export function useExhibition(id: string): { exhibition: Exhibition | undefined; ids: string[] } {
  const exhibition = useRecords((records) => records.exhibitions.get(id));
  const ids = useRecords((records) => EXHIBITION.items(records, id).map((item) => item.artworkId));
  return { exhibition, ids };
}
