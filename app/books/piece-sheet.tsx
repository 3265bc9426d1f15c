import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { Turning } from '@/components/art/turning';
import { chooseColour } from '@/components/colour/colour-sheet';
import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { SavingField } from '@/components/saving-field';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chip';
import { present } from '@/components/ui/overlays';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Toolbar } from '@/components/ui/tools';
import { useReportError } from '@/components/use-action';
import { useUnsavedFields } from '@/components/use-unsaved-guard';
import { RADIUS } from '@/constants/theme';
import { setBookCover, togglePieceChoice } from '@/core/books/books';
import type { BookPiece, PieceChoices } from '@/core/books/contents';
import { artworkRule, editArtworks, rotatePieces, type ArtworkEdit } from '@/core/library/artworks';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import type { FieldsProps } from './cover-design';
import { useBook } from './use-book';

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
  const text = (field: 'title' | 'note') => ({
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

function PieceSheet({ bookId, id, close }: { bookId: string; id: string; close(): void }): ReactNode {
  const contents = useBook(bookId);
  const { onUnsaved, mayLeave } = useUnsavedFields();
  const piece = contents?.pieces.find((each) => each.id === id);
  const leave = async (): Promise<void> => {
    if (await mayLeave()) close();
  };
  return (
    <Sheet title="This piece" onClose={leave} footer={<Button label="Done" onPress={leave} />}>
      {contents && piece && <PieceFields contents={contents} piece={piece} onUnsaved={onUnsaved} />}
    </Sheet>
  );
}

/** Edits a piece without leaving its book. Its title, date, turn and colour change in the Library too. */
export const editPiece = (bookId: string, id: string): Promise<void> =>
  present<void>((close) => <PieceSheet bookId={bookId} id={id} close={close} />);

const useStyles = themedStyles((colors) => ({
  mount: { alignItems: 'center', padding: 10, borderRadius: RADIUS.button, backgroundColor: colors.inset },
}));
