import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { Turning } from '@/components/art/turning';
import { chooseColour } from '@/components/colour/colour-sheet';
import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { SavingField } from '@/components/saving-field';
import { Chips } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { Toolbar } from '@/components/ui/tools';
import { useReportError } from '@/components/use-action';
import { RADIUS } from '@/constants/theme';
import { setBookCover, togglePieceChoice } from '@/core/books/books';
import type { BookPiece, PieceChoices } from '@/core/books/contents';
import { artworkRule, editArtworks, rotatePieces, type ArtworkEdit } from '@/core/library/artworks';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { editInSheet, type FieldsProps } from './book-sheet';

const PICTURE = { width: 150, height: 150 };

function PieceFields({
  contents: { book, coverPiece },
  piece,
  onUnsaved,
}: FieldsProps & { piece: BookPiece }): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const reportError = useReportError();
  const { id, artwork } = piece;
  const edit = (change: ArtworkEdit): Promise<void> => editArtworks(pegline, [id], change);
  const text = (field: 'title' | 'note'): Omit<ComponentProps<typeof SavingField>, 'label'> => ({
    value: artwork[field],
    rule: artworkRule.shape[field],
    onSave: (typed: string) => edit({ [field]: typed }),
    onUnsaved,
  });
  const toggle = (choice: keyof PieceChoices, label: string): ReactNode => (
    <Row
      role="switch"
      label={label}
      checked={piece[choice]}
      onPress={() => togglePieceChoice(pegline, book.id, id, choice).catch(reportError)}
    />
  );

  return (
    <>
      <View style={styles.mount}>
        <Turning id={id} rotation={artwork.rotation}>
          <ArtPicture id={id} box={PICTURE} />
        </Turning>
      </View>
      <Toolbar
        tools={[
          {
            label: 'Rotate',
            icon: 'refresh-outline',
            instant: true,
            onPress: () => rotatePieces(pegline, 'artworks', [id]).catch(reportError),
          },
          { label: 'Colour', icon: 'color-wand-outline', onPress: () => chooseColour([id]) },
          {
            label: 'On the cover',
            icon: 'book-outline',
            role: 'radio',
            checked: piece === coverPiece,
            onPress: () => setBookCover(pegline, book.id, id).catch(reportError),
          },
        ]}
      />
      <SavingField label="Title" placeholder="What is it called?" enterKeyHint="done" {...text('title')} />
      <Chips>
        <DatePicker
          value={artwork.madeOn}
          childId={artwork.childId}
          onChange={(madeOn) => edit({ madeOn })}
        />
        <ChildPicker value={artwork.childId} onChange={(childId) => edit({ childId })} />
      </Chips>
      <SavingField multiline label="Story" placeholder="What did they say about it?" {...text('note')} />
      {!!artwork.note && toggle('showStory', 'Print its story')}
      {toggle('showCaption', 'Print its caption')}
      {book.template === 'gallery' && toggle('ownPage', 'A page of its own')}
    </>
  );
}

/** Edits a piece without leaving its book. Its title, date, turn and colour change in the Library too. */
export const editPiece = (bookId: string, id: string): Promise<void> =>
  editInSheet({
    bookId,
    title: 'This piece',
    renderFields(props) {
      const piece = props.contents.pieces.find((each) => each.id === id);
      return piece && <PieceFields {...props} piece={piece} />;
    },
  });

const useStyles = themedStyles((colors) => ({
  mount: { alignItems: 'center', padding: 10, borderRadius: RADIUS.button, backgroundColor: colors.inset },
}));
