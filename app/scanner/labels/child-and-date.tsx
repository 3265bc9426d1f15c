import { useState, type ReactNode } from 'react';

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
  /** Resolves once `value` has followed, or the failure has been reported. */
  onChange(change: Partial<ChildAndDate>): Promise<unknown>;
  /** More chips, beside the date's. */
  children?: ReactNode;
}

/** Every child and every age laid out, so that each is one tap. */
export function ChildAndDateChoices({ value, onChange, children }: Props): ReactNode {
  const pegline = usePegline();
  const { run } = useAction();
  const family = useRecords(listChildren);
  // On a slow disk, the ages must not be the last child's when the next tap comes.
  const [tapped, setTapped] = useState<Pick<ChildAndDate, 'childId'>>();
  const { childId, madeOn } = { ...value, ...tapped };
  const chooseChild = async (id: string | null): Promise<void> => {
    const choice = { childId: id };
    setTapped(choice);
    await onChange(choice);
    setTapped((latest) => (latest === choice ? undefined : latest));
  };
  const child = family.find(({ id }) => id === childId);
  const addChild = async (): Promise<void> => {
    const added = await openChildForm(pegline);
    if (added) await chooseChild(added);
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
            onPress={() => chooseChild(id)}
          />
        ))}
        <Chip role="radio" label="No child" selected={!child} onPress={() => chooseChild(null)} />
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
