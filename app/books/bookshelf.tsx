import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { askForName } from '@/components/rename-sheet';
import { IconButton } from '@/components/ui/button';
import { choose, confirm } from '@/components/ui/dialogs';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAction } from '@/components/use-action';
import { useUndo, type OfferUndo } from '@/components/use-undo';
import { SHADOW } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { bookRule, updateBook } from '@/core/books/books';
import { pagesIn } from '@/core/books/contents';
import { PAPER_NAMES, PAPER_SIZES } from '@/core/books/paper';
import { BOOK, deleteCollection } from '@/core/library/collections';
import type { Pegline } from '@/core/pegline';
import type { Book } from '@/core/storage/records';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { BookCover } from './book-cover';
import { useBook } from './use-book';

/** The room on each side of a book. */
export const SHELF_SPACING = 10;

/** The height of the tallest book that fits a place of this width. */
const headroomFor = (width: number): number =>
  ((width - 2 * SHELF_SPACING) * PAPER_SIZES.a4.height) / PAPER_SIZES.a4.width;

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

function ShelvedBook({ id, width }: { id: string; width: number }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const pegline = usePegline();
  const offerUndo = useUndo();
  const contents = useBook(id);
  const { run } = useAction();
  if (!contents) return null;

  const { book, pieces } = contents;
  const length =
    pieces.length > 0 ? `${counted(pagesIn(contents), 'page')} · ${PAPER_NAMES[book.paper]}` : 'Empty';
  const exported = book.lastExportAt
    ? `Exported ${format(book.lastExportAt, 'd MMM yyyy')}`
    : 'Not exported yet';
  return (
    <View testID="book" style={[styles.place, { width }]}>
      <Touchable
        aria-label={`Open ${book.title}`}
        onPress={() => navigation.navigate('BookEditor', { id })}
        style={[styles.stand, { height: headroomFor(width) }]}
      >
        <BookCover contents={contents} width={width - 2 * SHELF_SPACING} />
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
            {exported}
          </Text>
          <View style={styles.menu}>
            <IconButton
              icon="ellipsis-horizontal"
              label={`Rename or delete ${book.title}`}
              onPress={() => run(() => openMenu(pegline, book, offerUndo))}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

/** One row of books, each in a place of the given width. */
export function Bookshelf({ ids, width }: { ids: string[]; width: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.shelf}>
      <View style={[styles.plank, { top: headroomFor(width) }]} />
      {ids.map((id) => (
        <ShelvedBook key={id} id={id} width={width} />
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
  besideMenu: { marginRight: 32 },
  menu: { position: 'absolute', top: 0, right: 0 },
}));
