import upperFirst from 'lodash/upperFirst';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { pickArtworks } from '@/components/pickers/library-picker';
import { SavingField } from '@/components/saving-field';
import { Button } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import { useAction } from '@/components/use-action';
import { TOUCH } from '@/constants/theme';
import { bookRule, setBookCover, updateBook } from '@/core/books/books';
import { redesigned, type BookContents } from '@/core/books/contents';
import { paletteOf } from '@/core/books/cover/colours';
import { layOutCover } from '@/core/books/cover/cover';
import { UNMARKED } from '@/core/books/layout/pages';
import { subtitleOf, suggestedSubtitle } from '@/core/books/wording';
import { coverColourSchema } from '@/core/storage/records';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { editInSheet, type FieldsProps } from './book-sheet';
import { MiniatureCards } from './miniature-cards';
import { COVER_DESIGNS } from './names';
import { useChangeBook } from './use-book';

function Swatches({ contents: { book, coverPiece } }: { contents: BookContents }): ReactNode {
  const styles = useStyles();
  const change = useChangeBook(book.id);
  return (
    <View role="radiogroup" aria-label="Cover colour" style={styles.swatches}>
      {[null, ...coverColourSchema.options].map((coverColour) => (
        <View key={coverColour} style={styles.place}>
          <Touchable
            role="radio"
            aria-checked={coverColour === book.coverColour}
            aria-label={coverColour ? upperFirst(coverColour) : 'The child’s colour'}
            onPress={() => change({ coverColour })}
            style={[styles.ring, coverColour === book.coverColour && styles.chosen]}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: paletteOf({ book: { ...book, coverColour }, coverPiece }).ground },
              ]}
            />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

/** The cover's design, colour and piece. */
function CoverLook({ contents }: { contents: BookContents }): ReactNode {
  const { book, pieces } = contents;
  const pegline = usePegline();
  const change = useChangeBook(book.id);
  const { run } = useAction();
  const pickCover = async (): Promise<void> => {
    const picked = await pickArtworks({
      title: 'Choose the cover',
      among: pieces.map(({ id }) => id),
      single: true,
    });
    if (picked) await setBookCover(pegline, book.id, picked[0]);
  };
  return (
    <>
      <MiniatureCards
        label="Cover design"
        options={COVER_DESIGNS}
        value={book.coverDesign}
        pageOf={(coverDesign) =>
          contents.coverPiece && layOutCover(redesigned(contents, { coverDesign }), UNMARKED)
        }
        onChange={(coverDesign) => change({ coverDesign })}
      />
      <Swatches contents={contents} />
      {pieces.length > 1 && (
        <Button kind="quiet" icon="image-outline" label="Change cover" onPress={() => run(pickCover)} />
      )}
    </>
  );
}

export function CoverDesign({ contents, onUnsaved }: FieldsProps): ReactNode {
  const { book } = contents;
  const pegline = usePegline();
  const change = useChangeBook(book.id);
  const titleBeforeTyping = useRef(book.title);
  return (
    <>
      <SavingField
        label="Title"
        value={book.title}
        placeholder={book.title}
        rule={bookRule.shape.title}
        enterKeyHint="done"
        onFocus={() => (titleBeforeTyping.current = book.title)}
        onUnsaved={(unsaved) => {
          // Each keystroke is saved, so clearing the field would otherwise leave its first letter as the title.
          if (unsaved) change({ title: titleBeforeTyping.current });
          onUnsaved(unsaved);
        }}
        onSave={(title) => updateBook(pegline, book.id, { title })}
      />
      <SavingField
        label="Subtitle"
        value={subtitleOf(contents)}
        rule={bookRule.shape.subtitle.unwrap()}
        enterKeyHint="done"
        onUnsaved={onUnsaved}
        onSave={(subtitle) => updateBook(pegline, book.id, { subtitle })}
      />
      {book.subtitle !== null && !!suggestedSubtitle(contents) && (
        <Button kind="plain" label="Use the names and years" onPress={() => change({ subtitle: null })} />
      )}
      <CoverLook contents={contents} />
    </>
  );
}

export const editCover = (bookId: string): Promise<void> =>
  editInSheet({ bookId, title: 'The cover', renderFields: (props) => <CoverDesign {...props} /> });

const useStyles = themedStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  place: { width: '20%', alignItems: 'center' },
  ring: {
    width: TOUCH + 4,
    height: TOUCH + 4,
    padding: 3,
    borderRadius: TOUCH,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
  swatch: { flex: 1, borderRadius: TOUCH, borderWidth: 1, borderColor: colors.outline },
}));
