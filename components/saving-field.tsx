import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { messageOf } from '@/core/base/errors';

import { Field, type FieldProps } from './ui/field';
import { useTellUnsaved } from './use-unsaved-guard';

interface Props extends Omit<FieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  /** The stored text. Give the field a `key` if it can come to show another record. */
  value: string;
  rule: z.ZodType<string, string>;
  /** Resolves once `value` has become this text. */
  onSave(text: string): Promise<unknown>;
  /** Told whether the field holds text that broke the rule or failed to save. */
  onUnsaved?: (unsaved: boolean) => void;
}

/** A text field that saves every keystroke, with no delay in which leaving or a kill could lose one. */
export function SavingField({ value, rule, onSave, onUnsaved, ...input }: Props): ReactNode {
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(z.object({ text: rule })),
    defaultValues: { text: value },
    reValidateMode: 'onSubmit',
  });
  const {
    field: { value: typed, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name: 'text' });

  // A change from elsewhere, such as sync, shows here unless it would overwrite what is being typed.
  const [saves, setSaves] = useState(0);
  const follow = useEffectEvent((text: string) => {
    if (!invalid && rule.safeParse(typed).data !== text) reset({ text });
  });
  useEffect(() => {
    if (saves === 0) follow(value);
  }, [value, saves]);

  useTellUnsaved(invalid, onUnsaved);

  const save = async (): Promise<void> => {
    setSaves((count) => count + 1);
    await handleSubmit(({ text }) => onSave(text))().catch((failure: unknown) =>
      setError('text', { message: messageOf(failure) }),
    );
    setSaves((count) => count - 1);
  };

  return (
    <Field
      {...input}
      value={typed}
      error={error?.message}
      onChangeText={(text) => {
        onChange(text);
        void save();
      }}
      onBlur={() => invalid && void save()}
    />
  );
}
