import { useEffect, useId, type ReactNode } from 'react';

import { Button, ButtonRow } from './button';
import type { IconName } from './icon';
import { present } from './overlays';
import { Row } from './row';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export async function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
}: Question): Promise<boolean> {
  const answer = await present<boolean>((close) => (
    <Sheet
      dialog
      title={title}
      onClose={close}
      footer={
        <ButtonRow
          buttons={[
            { label: cancelLabel, kind: 'quiet', onPress: () => close(false) },
            { label: confirmLabel, kind: danger ? 'danger' : 'main', onPress: () => close(true) },
          ]}
        />
      }
    >
      <Text>{message}</Text>
    </Sheet>
  ));
  return answer ?? false;
}

/** A message that waits until it has been read. */
export const inform = (title: string, message: string): Promise<unknown> =>
  present((close) => (
    <Sheet dialog title={title} onClose={close} footer={<Button label="OK" onPress={close} />}>
      <Text>{message}</Text>
    </Sheet>
  ));

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  dot?: string;
  danger?: boolean;
  /** Set it, true or false, on options of which one is the current choice. Leave it out on commands. */
  selected?: boolean;
}

/** A menu, or a list to choose one from. Resolves with undefined if the user backs out. */
export function choose<const Value>(title: string, options: Option<Value>[]): Promise<Value | undefined> {
  return present<Value>((close) => (
    <Sheet title={title} onClose={close}>
      {options.map(({ value, selected, ...row }, index) => (
        <Row
          key={index}
          {...row}
          role={selected === undefined ? 'button' : 'radio'}
          checked={selected}
          onPress={() => close(value)}
        />
      ))}
    </Sheet>
  ));
}

const unsavedForms = new Set<string>();

export const hasUnsavedForm = (): boolean => unsavedForms.size > 0;

interface FormSheetProps {
  title: string;
  submitLabel: string;
  /** Something was typed, so closing asks first. */
  dirty: boolean;
  busy: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({
  title,
  submitLabel,
  dirty,
  busy,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const id = useId();
  useEffect(() => {
    if (dirty) unsavedForms.add(id);
    return () => void unsavedForms.delete(id);
  }, [id, dirty]);
  const leave = async (): Promise<void> => {
    const question = {
      title: 'Discard changes?',
      message: 'What you entered here isn’t saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    };
    if (!dirty || (await confirm(question))) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={
        <ButtonRow
          buttons={[
            { label: 'Cancel', kind: 'quiet', onPress: leave },
            { label: submitLabel, busy, onPress: onSubmit },
          ]}
        />
      }
    >
      {children}
    </Sheet>
  );
}
