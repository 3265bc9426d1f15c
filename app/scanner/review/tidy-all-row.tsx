import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { listDrafts } from '@/core/scanning/batch';
import { isCropOffered, isUntidy, tidyImports } from '@/core/scanning/tidy';
import { usePegline, useRecords } from '@/hooks/pegline';

/** One tap crops and corrects every import, also those that are still being searched. */
export function TidyAllRow({ ids }: { ids: string[] }): ReactNode {
  const pegline = usePegline();
  const { run } = useAction();
  const { offered, sheets } = useRecords((records) => ({
    offered: listDrafts(records).some(isUntidy),
    sheets: sumBy(listDrafts(records).filter(isCropOffered), ({ foundPieces }) => foundPieces.length || 1),
  }));
  if (!offered) return null;
  return (
    <Row
      icon="sparkles-outline"
      label="Tidy all"
      detail={sheets > 0 ? `Crop ${counted(sheets, 'sheet')} and fix the light` : 'Fix the light'}
      onPress={() => run(() => tidyImports(pegline, ids))}
    />
  );
}
