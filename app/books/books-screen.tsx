import { useIsFocused } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { CollectionTab } from '@/components/collection-tab';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { ADD_BUTTON_CLEARANCE, GAP, GUTTER } from '@/constants/theme';
import { listBooks } from '@/core/books/books';
import { listReadyMade, type ReadyMade } from '@/core/books/ready-made';
import { requireRoom } from '@/core/pro/limits';
import type { Book } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';

import { Bookshelf, SHELF_SPACING } from './bookshelf';
import { pickSource } from './pick-source';
import { ReadyMadeRow } from './ready-made';
import { useMakeBook } from './use-make-book';

const INVITATION = 'Turn a box of drawings into a book to print, keep or give.';

interface Props {
  books: Book[];
  offers: ReadyMade[];
  header?: ReactElement;
}

function Shelves({ books, offers, header }: Props): ReactNode {
  const room = useContentWidth();
  const largeText = useWindowDimensions().fontScale > 1.4;
  const columns = Math.max(2, Math.floor(room / 185)) - (largeText ? 1 : 0);
  const shelves = chunk(books, columns).map((row) => (
    <View key={row[0].id} style={styles.shelf}>
      <Bookshelf books={row} width={Math.floor((room + 2 * SHELF_SPACING) / columns)} />
    </View>
  ));
  const offered = chunk(offers, columns).map((row, index) => (
    <View key={index}>
      {index === 0 && (
        <View style={styles.heading}>
          <Text role="heading" variant="sheetTitle">
            Ready-made
          </Text>
          <Text variant="small" color="secondary">
            Tap one to look inside.
          </Text>
        </View>
      )}
      <ReadyMadeRow offers={row} width={Math.floor((room + GAP) / columns - GAP)} />
    </View>
  ));
  return (
    <FlatList
      data={[...shelves, ...offered]}
      initialNumToRender={3}
      windowSize={5}
      contentContainerStyle={styles.shelves}
      ListHeaderComponent={header}
      renderItem={({ item }) => item}
    />
  );
}

/** The offers take the whole library to work out, so they stand still while another screen is in front. */
function useOffers(): ReadyMade[] {
  const isFocused = useIsFocused();
  const [last, setLast] = useState<ReadyMade[]>([]);
  const offers = useRecords((records) => (isFocused ? listReadyMade(records) : last));
  if (offers !== last) setLast(offers);
  return offers;
}

export function BooksScreen(): ReactNode {
  const pegline = usePegline();
  const books = useRecords(listBooks);
  const offers = useOffers();
  const makeBook = useMakeBook();
  const { run } = useAction();
  const create = (): void =>
    run(async () => {
      requireRoom(pegline, 'books');
      const source = await pickSource(pegline, 'What goes in the book?');
      if (source) await makeBook(source.title, source.artworkIds);
    });

  if (books.length > 0 || offers.length === 0) {
    return (
      <CollectionTab noun="book" count={books.length} invitation={INVITATION} onCreate={create}>
        <Shelves books={books} offers={offers} />
      </CollectionTab>
    );
  }
  const invitation = (
    <Card style={styles.invitation}>
      <View>
        <Text role="heading" variant="cardTitle">
          No books yet
        </Text>
        <Text variant="small" color="secondary">
          {INVITATION}
        </Text>
      </View>
      <Button icon="add" label="New book" onPress={create} />
    </Card>
  );
  return (
    <Screen tab fill title="Books">
      <Shelves books={books} offers={offers} header={invitation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelves: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: ADD_BUTTON_CLEARANCE },
  shelf: { marginHorizontal: -SHELF_SPACING },
  heading: { paddingBottom: GAP },
  invitation: { marginBottom: 20 },
});
