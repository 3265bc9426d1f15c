import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pickArtworks } from '@/components/pickers/library-picker';
import { SavingField } from '@/components/saving-field';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAction, useReportError } from '@/components/use-action';
import { useUnsavedGuard } from '@/components/use-unsaved-guard';
import { GAP } from '@/constants/theme';
import { bookRule, setBookCover, updateBook, type BookInput } from '@/core/books/books';
import type { BookContents } from '@/core/books/contents';
import { PAPER_NAMES } from '@/core/books/paper';
import { usePegline } from '@/hooks/pegline';

import { BookCover } from './book-cover';
import { TemplateCards } from './template-cards';

/** The editor's choices for the book as a whole: its cover, template, paper and captions. */
export function BookDesign({ contents }: { contents: BookContents }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const { run } = useAction();
  const { onUnsaved } = useUnsavedGuard();
  const { book, pieces } = contents;

  const save = (edit: Partial<BookInput>): Promise<void> => updateBook(pegline, book.id, edit);
  const change = (edit: Partial<BookInput>): void => void save(edit).catch(reportError);
  const pickCover = async (): Promise<void> => {
    const among = pieces.map(({ artwork }) => artwork.id);
    const picked = await pickArtworks({ title: 'Choose the cover', among, single: true });
    if (picked) await setBookCover(pegline, book.id, picked[0]);
  };

  return (
    <>
      <View style={styles.front}>
        <Touchable
          aria-label="Change cover"
          disabled={pieces.length === 0}
          onPress={() => run(pickCover)}
          style={styles.cover}
        >
          <BookCover contents={contents} width={108} />
          {pieces.length > 0 && (
            <Text variant="smallLabel" color="accent">
              Change cover
            </Text>
          )}
        </Touchable>
        <View style={styles.fields}>
          <SavingField
            label="Title"
            value={book.title}
            rule={bookRule.shape.title}
            enterKeyHint="done"
            onUnsaved={onUnsaved}
            onSave={(title) => save({ title })}
          />
          <SavingField
            label="Subtitle"
            value={book.subtitle}
            rule={bookRule.shape.subtitle}
            enterKeyHint="done"
            onUnsaved={onUnsaved}
            onSave={(subtitle) => save({ subtitle })}
          />
        </View>
      </View>
      <Section title="Template">
        <TemplateCards contents={contents} onChange={(template) => change({ template })} />
      </Section>
      <Section title="Paper">
        <Segments
          label="Paper"
          options={PAPER_NAMES}
          value={book.paper}
          onChange={(paper) => change({ paper })}
        />
      </Section>
      <Row
        role="switch"
        label="Captions"
        detail="Title, child and date"
        checked={book.showCaptions}
        onPress={() => change({ showCaptions: !book.showCaptions })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  front: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center', gap: 18 },
  cover: { alignItems: 'center', gap: 8 },
  fields: { flex: 1, minWidth: 180, gap: GAP },
});
