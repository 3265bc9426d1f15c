import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { present } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/sheet';
import { useUnsavedFields } from '@/components/use-unsaved-guard';
import type { BookContents } from '@/core/books/contents';

import { useBook } from './use-book';

export interface FieldsProps {
  contents: BookContents;
  onUnsaved(unsaved: boolean): void;
}

interface Props {
  bookId: string;
  title: string;
  renderFields(props: FieldsProps): ReactNode;
}

function BookSheet({ bookId, title, renderFields, close }: Props & { close(): void }): ReactNode {
  const contents = useBook(bookId);
  const { onUnsaved, mayLeave } = useUnsavedFields();
  const leave = async (): Promise<void> => {
    if (await mayLeave()) close();
  };
  return (
    <Sheet title={title} onClose={leave} footer={<Button label="Done" onPress={leave} />}>
      {contents && renderFields({ contents, onUnsaved })}
    </Sheet>
  );
}

/** Shows fields that save as they change, over a book's editor. */
export const editInSheet = (props: Props): Promise<void> =>
  present<void>((close) => <BookSheet {...props} close={close} />);
