import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from './ui/dialogs';
import { FormField } from './ui/field';
import { present, type Close } from './ui/overlays';
import { useAction } from './use-action';

interface NameQuestion {
  title: string;
  /** The field's label. */
  label: string;
  rule: z.ZodType<string, string>;
  initial?: string;
  placeholder?: string;
  inputMode?: 'text' | 'decimal';
  submitLabel?: string;
  /** The sheet stays open if this fails, so that what was typed isn't lost. */
  save(name: string): Promise<unknown>;
}

function RenameSheet({
  title,
  label,
  rule,
  initial = '',
  placeholder,
  inputMode,
  submitLabel = 'Save',
  save,
  close,
}: NameQuestion & { close: Close<void> }): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: rule })),
    defaultValues: { name: initial },
  });
  const { run, busy } = useAction();
  const submit = (): void => run(handleSubmit(({ name }) => save(name).then(() => close())));
  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      dirty={formState.isDirty}
      busy={busy}
      onSubmit={submit}
      onClose={close}
    >
      <FormField
        control={control}
        name="name"
        label={label}
        placeholder={placeholder}
        inputMode={inputMode}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

/** Asks for a name and saves it. Resolves when the sheet closes. */
export const askForName = (question: NameQuestion): Promise<void> =>
  present<void>((close) => <RenameSheet {...question} close={close} />);
