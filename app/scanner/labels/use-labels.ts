import { choicesOf, type BatchDetails } from '@/core/scanning/choices';
import { labelsById, type Labels } from '@/core/scanning/labels';
import { usePegline, useRecords } from '@/hooks/pegline';

export function useBatchDetails(): BatchDetails {
  const pegline = usePegline();
  return useRecords((records) => choicesOf(pegline, records));
}

/** Undefined once the piece has gone. */
export function useLabels(id: string): Labels | undefined {
  const pegline = usePegline();
  return useRecords((records) => labelsById(pegline, records, id));
}
