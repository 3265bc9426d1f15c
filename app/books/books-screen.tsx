import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { CollectionTab } from '@/components/collection-tab';
import { useAction } from '@/components/use-action';
import { ADD_BUTTON_CLEARANCE, GUTTER } from '@/constants/theme';
import { listBooks } from '@/core/books/books';
import { requireRoom } from '@/core/pro/limits';
import { usePegline, useRecords } from '@/hooks/pegline';

import { Bookshelf, SHELF_SPACING } from './bookshelf';
import { pickSource } from './pick-source';
import { useMakeBook } from './use-make-book';

function Shelves({ ids }: { ids: string[] }): ReactNode {
  const room = useContentWidth() + 2 * SHELF_SPACING;
  const largeText = useWindowDimensions().fontScale > 1.4;
  const columns = Math.max(2, Math.floor(room / 190)) - (largeText ? 1 : 0);
  return (
    <FlatList
      data={chunk(ids, columns)}
      initialNumToRender={3}
      windowSize={5}
      keyExtractor={([first]) => first}
      contentContainerStyle={styles.shelves}
      renderItem={({ item }) => <Bookshelf ids={item} width={Math.floor(room / columns)} />}
    />
  );
}

export function BooksScreen(): ReactNode {
  const pegline = usePegline();
  const ids = useRecords((records) => listBooks(records).map(({ id }) => id));
  const makeBook = useMakeBook();
  const { run } = useAction();
  const create = (): void =>
    run(async () => {
      requireRoom(pegline, 'books');
      const source = await pickSource(pegline, 'What goes in the book?');
      if (source) await makeBook(source.title, source.artworkIds);
    });
  return (
    <CollectionTab
      noun="book"
      count={ids.length}
      invitation="Turn a box of drawings into a book to print, keep or give."
      onCreate={create}
    >
      <Shelves ids={ids} />
    </CollectionTab>
  );
}

const styles = StyleSheet.create({
  shelves: { paddingHorizontal: GUTTER - SHELF_SPACING, paddingBottom: ADD_BUTTON_CLEARANCE },
});
