import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { present } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useReportError } from '@/components/use-action';
import { startPile, type ChildAndDate } from '@/core/scanning/labels';
import { usePegline } from '@/hooks/pegline';

import { ChildAndDateChoices } from './child-and-date';
import { useBatchDetails, useBriefByline } from './use-labels';

function PileSheet({ close }: { close(): void }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const details = useBatchDetails();
  const change = (next: Partial<ChildAndDate>): Promise<void> => {
    if (next.madeOn) close();
    return startPile(pegline, next).catch(reportError);
  };
  return (
    <Sheet title="The next pieces" onClose={close} footer={<Button label="Carry on" onPress={close} />}>
      <Text variant="small" color="secondary">
        Say whose this pile is and when it was made. Change it as you reach the next pile.
      </Text>
      <ChildAndDateChoices value={details} onChange={change} />
    </Sheet>
  );
}

/** In the scanner: the child and date that the next pieces get. */
export function PileChip(): ReactNode {
  const details = useBatchDetails();
  const { byline, dot } = useBriefByline(details);
  return (
    <Chip
      label={`Next: ${byline}`}
      icon="pricetag-outline"
      dot={dot}
      trailingIcon="chevron-down"
      onPress={() => present((close) => <PileSheet close={close} />)}
    />
  );
}
