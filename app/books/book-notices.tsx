import { useDeferredValue, type ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { listed } from '@/core/base/words';
import { nameOf, type BookPlan } from '@/core/books/plan';
import { softPieces } from '@/core/books/resolution';

const MOST_NAMED = 3;

export function SoftPrintNotice({ plan: latest }: { plan: BookPlan }): ReactNode {
  const plan = useDeferredValue(latest);
  const named = softPieces(plan).map((piece) => nameOf(plan, piece));
  if (named.length === 0) return null;
  const advice = plan.contents.book.template === 'grid' ? 'A closer photo' : 'The grid, or a closer photo,';
  return (
    <Notice
      icon="eye-outline"
      message={`${listed(named, MOST_NAMED)} may print soft. ${advice} is sharper.`}
    />
  );
}
