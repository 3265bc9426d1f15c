import type { ReactNode } from 'react';

import { childOf } from '@/core/library/captions';
import { listChildren } from '@/core/library/children';
import type { Pegline } from '@/core/pegline';
import { usePegline, useRecords } from '@/hooks/pegline';

import { choose } from '../ui/dialogs';
import { openChildForm } from './child-form';
import { PickerChip, type PickerProps } from './picker-chip';

const ADD = 'add';

/** Resolves with a child's id, null for "No child", or undefined if the user backs out. */
export async function pickChild(
  pegline: Pegline,
  current?: string | null,
): Promise<string | null | undefined> {
  const choice = await choose<string | null>('Whose is it?', [
    ...listChildren(pegline.store.getState()).map(({ id, name, colour }) => ({
      value: id,
      label: name,
      dot: colour,
      selected: id === current,
    })),
    { value: null, label: 'No child', selected: current === null },
    { value: ADD, label: 'Add child', icon: 'person-add-outline' },
  ]);
  return choice === ADD ? openChildForm(pegline) : choice;
}

export function ChildPicker({ value, onChange }: PickerProps<string | null>): ReactNode {
  const pegline = usePegline();
  const child = useRecords((records) => childOf(records, { childId: value }));
  return (
    <PickerChip
      name="Child"
      label={child?.name ?? 'No child'}
      icon="person-outline"
      dot={child?.colour}
      pick={() => pickChild(pegline, value)}
      onChange={onChange}
    />
  );
}
