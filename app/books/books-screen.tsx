import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { pickArtworks } from '@/components/pickers/library-picker';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/components/use-action';
import { listBooks } from '@/core/books/books';
import { requireRoom } from '@/core/pro/limits';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useMakeBook } from './use-make-book';

export function BooksScreen(): ReactNode {
  const navigation = useNavigation();
  const pegline = usePegline();
  const books = useRecords(listBooks);
  const makeBook = useMakeBook();
  const { run } = useAction();
  const create = async (): Promise<void> => {
    requireRoom(pegline, 'books');
    const ids = await pickArtworks({ title: 'Choose pieces' });
    if (ids) await makeBook('Our art book', ids);
  };
  return (
    <Screen
      tab
      title="Books"
      actions={<IconButton icon="add" ground="inset" label="New book" onPress={() => run(create)} />}
    >
      {books.map(({ id, title }) => (
        <Row
          key={id}
          icon="book-outline"
          label={title}
          onPress={() => navigation.navigate('BookEditor', { id })}
        />
      ))}
    </Screen>
  );
}
