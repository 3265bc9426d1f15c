import type { ReactNode } from 'react';

import { Chip } from '../ui/chip';
import type { IconName } from '../ui/icon';
import { useAction } from '../use-action';

export interface PickerProps<Value> {
  value: Value;
  /** If it returns a promise that rejects, the user is told why. */
  onChange(value: Value): unknown;
}

interface Props<Value> extends Pick<PickerProps<Value>, 'onChange'> {
  name: string;
  label: string;
  icon: IconName;
  dot?: string;
  pick(): Promise<Value | undefined>;
}

/** Shows a current value, and opens the sheet that changes it. */
export function PickerChip<Value>({ name, pick, onChange, ...chip }: Props<Value>): ReactNode {
  const { run } = useAction();
  const change = async (): Promise<void> => {
    const value = await pick();
    if (value !== undefined) await onChange(value);
  };
  return (
    <Chip
      {...chip}
      spokenLabel={`${name}: ${chip.label}`}
      trailingIcon="chevron-down"
      onPress={() => run(change)}
    />
  );
}
