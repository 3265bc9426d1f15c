import type { ReactNode } from 'react';

import { openChildForm } from '@/components/pickers/child-form';
import { DatePicker } from '@/components/pickers/date-picker';
import { AgeChips, YearChips } from '@/components/pickers/year-chips';
import { Chip, Chips } from '@/components/ui/chip';
import { useAction } from '@/components/use-action';
import { listChildren } from '@/core/library/children';
import type { ChildAndDate } from '@/core/scanning/labels';
import { usePegline, useRecords } from '@/hooks/pegline';

interface Props {
  value: ChildAndDate;
  onChange(change: Partial<ChildAndDate>): void;
  /** More chips, beside the date's. */
  children?: ReactNode;
}

/** Every child and every age laid out, so that each is one tap. */
export function ChildAndDateChoices({ value: { childId, madeOn }, onChange, children }: Props): ReactNode {
  const pegline = usePegline();
  const { run } = useAction();
  const family = useRecords(listChildren);
  const child = family.find(({ id }) => id === childId);
  const addChild = async (): Promise<void> => {
    const added = await openChildForm(pegline);
    if (added) onChange({ childId: added });
  };
  return (
    <>
      <Chips>
        {family.map(({ id, name, colour }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            dot={colour}
            selected={id === childId}
            onPress={() => onChange({ childId: id })}
          />
        ))}
        <Chip role="radio" label="No child" selected={!child} onPress={() => onChange({ childId: null })} />
        {(!child || family.length === 1) && (
          <Chip label="Add child" icon="add" onPress={() => run(addChild)} />
        )}
      </Chips>
      {child && <AgeChips child={child} madeOn={madeOn} onChoose={(year) => onChange({ madeOn: year })} />}
      {!child?.birthYear && (
        <YearChips year={Number(madeOn)} onChoose={(year) => onChange({ madeOn: String(year) })} />
      )}
      <Chips>
        <DatePicker value={madeOn} onChange={(date) => onChange({ madeOn: date })} />
        {children}
      </Chips>
    </>
  );
}
