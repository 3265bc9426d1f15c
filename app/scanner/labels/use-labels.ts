import compact from 'lodash/compact';

import { briefMadeOn } from '@/core/base/made-on';
import { childOf, makerOf } from '@/core/library/captions';
import { choicesOf, type BatchDetails } from '@/core/scanning/choices';
import { labelsById, type ChildAndDate, type Labels } from '@/core/scanning/labels';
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

/** "Name, about 4 · Mar 2024", short enough for one line, and the child's colour. */
export function useBriefByline(labels: ChildAndDate): { byline: string; dot?: string } {
  const child = useRecords((records) => childOf(records, labels));
  const byline = compact([child && makerOf(labels, child), briefMadeOn(labels.madeOn)]).join(' · ');
  return { byline, dot: child?.colour };
}
