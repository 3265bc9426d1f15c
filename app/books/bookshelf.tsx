import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { askForName } from '@/components/rename-sheet';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { choose, confirm } from '@/components/ui/dialogs';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAction } from '@/components/use-action';
import { useUndo, type OfferUndo } from '@/components/use-undo';
import { SHADOW } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { bookRule, updateBook } from '@/core/books/books';
import { pageSizeOf, PAPER_NAMES } from '@/core/books/paper';
import { planOf } from '@/core/books/plan';
import { BOOK, deleteCollection } from '@/core/library/collections';
import type { Pegline } from '@/core/pegline';
import type { Book } from '@/core/storage/records';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { BookCover } from './book-cover';
import { useBook } from './use-book';
import { useExportProgress, useFinishedExport } from './use-export';

/** The room on each side of a book. */
export const SHELF_SPACING = 10;

/** The height of the tallest of these books, each in a place of this width. */
const headroomFor = (books: Book[], width: number): number =>
  Math.max(...books.map(pageSizeOf).map((size) => ((width - 2 * SHELF_SPACING) * size.height) / size.width));

async function openMenu(pegline: Pegline, { id, title }: Book, offerUndo: OfferUndo): Promise<void> {
  const choice = await choose(title, [
    { value: 'rename', label: 'Rename', icon: 'pencil-outline' },
    { value: 'delete', label: 'Delete book', icon: 'trash-outline', danger: true },
  ]);
  if (choice === 'rename') {
    const save = (name: string): Promise<void> => updateBook(pegline, id, { title: name });
    await askForName({
      title: 'Rename book',
      label: 'Title',
      rule: bookRule.shape.title,
      initial: title,
      save,
    });
  }
  if (choice !== 'delete') return;
  const message = `“${title}” will be deleted. Its pieces stay in your Library.`;
  if (await confirm({ title: 'Delete this book?', message, confirmLabel: 'Delete', danger: true })) {
    offerUndo('Book deleted', await deleteCollection(pegline, BOOK, id));
  }
}

function ShelvedBook({ id, width, headroom }: { id: string; width: number; headroom: number }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const pegline = usePegline();
  const offerUndo = useUndo();
  const contents = useBook(id);
  const { run } = useAction();
  const progress = useExportProgress(id);
  const files = useFinishedExport(contents);
  if (!contents) return null;

  const { book, pieces } = contents;
  const length =
    pieces.length > 0
      ? `${counted(planOf(contents).pages.length, 'page')} · ${PAPER_NAMES[book.paper]}`
      : 'Empty';
  const exported = book.lastExportAt
    ? `Exported ${format(book.lastExportAt, 'd MMM yyyy')}`
    : 'Not exported yet';
  return (
    <View testID="book" style={[styles.place, { width }]}>
      <Touchable
        aria-label={`Open ${book.title}`}
        onPress={() => navigation.navigate('BookEditor', { id })}
        style={[styles.stand, { height: headroom }]}
      >
        <BookCover contents={contents} room={{ width: width - 2 * SHELF_SPACING, height: headroom }} />
      </Touchable>
      <View style={styles.label}>
        <Text variant="cardTitle" numberOfLines={2}>
          {book.title}
        </Text>
        <View style={styles.facts}>
          <Text variant="meta" color="secondary" style={styles.besideMenu}>
            {length}
          </Text>
          <Text variant="meta" color="secondary">
            {progress === null ? exported : `Being made… ${Math.round(progress * 100)}%`}
          </Text>
          <View style={styles.menu}>
            <IconButton
              icon="ellipsis-horizontal"
              label={`Rename or delete ${book.title}`}
              onPress={() => run(() => openMenu(pegline, book, offerUndo))}
            />
          </View>
        </View>
        {files && (
          <View style={styles.share}>
            <Chip
              icon="share-outline"
              label="Share"
              spokenLabel={`Share ${book.title}`}
              onPress={() => navigation.navigate('BookReady', { id })}
            />
          </View>
        )}
      </View>
    </View>
  );
}

/** One row of books, each in a place of the given width. */
export function Bookshelf({ books, width }: { books: Book[]; width: number }): ReactNode {
  const styles = useStyles();
  const headroom = headroomFor(books, width);
  return (
    <View style={styles.shelf}>
      <View style={[styles.plank, { top: headroom }]} />
      {books.map(({ id }) => (
        <ShelvedBook key={id} id={id} width={width} headroom={headroom} />
      ))}
    </View>
  );
}

const PLANK = 7;

const useStyles = themedStyles((colors) => ({
  shelf: { flexDirection: 'row' },
  plank: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLANK,
    borderRadius: 3,
    backgroundColor: colors.rose,
    boxShadow: SHADOW.button,
  },
  place: { paddingBottom: 24 },
  stand: { alignItems: 'center', justifyContent: 'flex-end' },
  label: { paddingLeft: SHELF_SPACING, paddingTop: PLANK + 12 },
  // Reaches up to hold the whole of the menu's touch area.
  facts: { marginTop: -11, paddingTop: 13 },
  share: { alignItems: 'flex-start', marginTop: 8 },
  besideMenu: { marginRight: 32 },
  menu: { position: 'absolute', top: 0, right: 0 },
}));
