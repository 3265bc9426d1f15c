import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/dialogs';
import { FormField } from '@/components/ui/field';
import { present, type Close } from '@/components/ui/overlays';
import { useAction } from '@/components/use-action';
import { addTextPage, editTextPage, textPageRule, type TextPageInput } from '@/core/books/order';
import type { TextPage } from '@/core/storage/records';
import type { Storage } from '@/core/storage/storage';

interface Props {
  initial?: TextPageInput;
  save(input: TextPageInput): Promise<unknown>;
  close: Close<void>;
}

function TextPageSheet({ initial, save, close }: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(textPageRule),
    defaultValues: { heading: initial?.heading ?? '', body: initial?.body ?? '' },
  });
  const { run, busy } = useAction();
  return (
    <FormSheet
      title="Text page"
      submitLabel={initial ? 'Save' : 'Add page'}
      dirty={formState.isDirty}
      busy={busy}
      onSubmit={() => run(handleSubmit((input) => save(input).then(() => close())))}
      onClose={close}
    >
      <FormField control={control} name="heading" label="Heading" placeholder="The summer of boats" />
      <FormField
        multiline
        control={control}
        name="body"
        label="Words"
        placeholder="What was life like just then?"
      />
    </FormSheet>
  );
}

/** Asks for a new text page's words. It goes before the entry with that id, or else at the end. */
export const writeTextPage = (storage: Storage, bookId: string, beforeId?: string): Promise<void> =>
  present<void>((close) => (
    <TextPageSheet save={(input) => addTextPage(storage, bookId, input, beforeId)} close={close} />
  ));

export const rewriteTextPage = (storage: Storage, text: TextPage): Promise<void> =>
  present<void>((close) => (
    <TextPageSheet initial={text} save={(input) => editTextPage(storage, text.id, input)} close={close} />
  ));
